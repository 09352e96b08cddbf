import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 640;

/**
 * The library reports a close before its native modal is gone, and has no event for that.
 * Until then iOS refuses another modal, and dismisses a share sheet in the modal's place.
 */
const IOS_DISMISSAL_DELAY_MS = 100;

export interface SheetProps {
  isOpen: boolean;
  /**
   * Runs once the sheet has left the screen, whether the user or `isOpen` closed it.
   * iOS presents one modal at a time, so open a following sheet from here.
   */
  onClose: () => void;
  title: string;
  children?: ReactNode;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
  /** Removes the content's side padding, for `ListRow`s. */
  isFlush?: boolean;
  /** Gives the children a tall, fixed area and no scroll view, for a list of their own. */
  isTall?: boolean;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet(props: SheetProps) {
  // A screen has several sheets, and the library's is slow to render even while it is closed.
  const [wasOpened, setWasOpened] = useState(false);
  if (props.isOpen && !wasOpened) {
    setWasOpened(true);
  }
  return wasOpened ? <MountedSheet {...props} /> : null;
}

function MountedSheet({
  isOpen,
  onClose,
  title,
  children,
  footer,
  isFlush,
  isTall,
}: SheetProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ActionSheetRef>(null);
  // The library repositions the sheet only when the sheet's own size changes, and by then may
  // not have the window's new size. So each window resize also changes the height by a point.
  const [isHeaderPadded, setIsHeaderPadded] = useState(false);
  const isPresentedRef = useRef(false);
  const onCloseRef = useRef(onClose);

  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      sheetRef.current?.show();
    } else if (isPresentedRef.current) {
      sheetRef.current?.hide();
    }
  }, [isOpen]);

  useEffect(
    () => () => {
      isPresentedRef.current = false;
    },
    [],
  );

  // A link or a notification can open another screen, which the sheet would cover.
  const navigation = useContext(NavigationContext);
  useEffect(
    () =>
      navigation?.addListener('blur', () => {
        if (isPresentedRef.current) {
          sheetRef.current?.hide();
        }
      }),
    [navigation],
  );

  function handleClose() {
    // The library's closing timer also fires after an unmount.
    if (!isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = false;
    if (Platform.OS === 'ios') {
      setTimeout(() => onCloseRef.current(), IOS_DISMISSAL_DELAY_MS);
    } else {
      onCloseRef.current();
    }
  }

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={handleClose}
      animated={!isMotionReduced}
      gestureEnabled={!isTall}
      disableElevation
      overlayColor={colors.overlay}
      defaultOverlayOpacity={0.55}
      backdropProps={{ 'aria-hidden': true }}
      indicatorStyle={styles.indicator}
      containerStyle={isTall ? styles.tallSheet : styles.sheet}
      ExtraOverlayComponent={
        <View
          onLayout={() => setIsHeaderPadded(isPadded => !isPadded)}
          style={styles.windowSensor}
        />
      }
    >
      <View style={[styles.header, isHeaderPadded && styles.paddedHeader]}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton
          label="Close"
          icon={X}
          color="textSecondary"
          onPress={() => sheetRef.current?.hide()}
        />
      </View>
      {isTall ? (
        <View style={styles.tallContent}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={isFlush ? styles.flushContent : styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const sheet = {
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  };
  return {
    sheet,
    tallSheet: { ...sheet, height: '90%', paddingTop: spacing.sm },
    indicator: {
      width: 40,
      height: 4,
      marginTop: spacing.sm,
      marginBottom: 0,
      backgroundColor: colors.borderStrong,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      paddingBottom: spacing.xs,
    },
    paddedHeader: { paddingTop: 1 },
    windowSensor: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    title: { flex: 1 },
    content: {
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
    flushContent: { paddingBottom: spacing.sm },
    tallContent: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
  };
});
