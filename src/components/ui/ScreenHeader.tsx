import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Buttons at the end of the bar. */
  actions?: ReactNode;
  /** Shows a cross in place of the back arrow, for editors. */
  isModal?: boolean;
  /** Replaces going back. */
  onBack?: () => void;
  /** Content under the bar, on the header's background. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  actions,
  isModal,
  onBack,
  children,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <IconButton
          label={isModal ? 'Close' : 'Back'}
          icon={isModal ? X : ChevronLeft}
          onPress={onBack ?? navigation.goBack}
        />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
