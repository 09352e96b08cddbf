import { useIsFocused } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Sport } from '../../domain/documents/types';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Text } from '../ui';
import { HeroBoard } from './HeroBoard';
import { Logo } from './Logo';

const MAX_FORM_WIDTH = 460;
const MIN_HERO_HEIGHT = 170;
/** Room under a focused input for the next field and the submit button. */
const KEYBOARD_CLEARANCE = 96;

/** Darkens the board's top edge for the status bar, and its bottom edge for the heading. */
function Scrim() {
  const { navy } = useTheme().colors;
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={navy} stopOpacity={0.75} />
          <Stop offset={0.18} stopColor={navy} stopOpacity={0.1} />
          <Stop offset={0.5} stopColor={navy} stopOpacity={0.15} />
          <Stop offset={0.78} stopColor={navy} stopOpacity={0.85} />
          <Stop offset={1} stopColor={navy} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface HeroLayoutProps {
  /** The sport of the board behind the title. */
  sport?: Sport;
  /** The logo is shown when it is omitted. */
  title?: string;
  subtitle: string;
  children: ReactNode;
}

/** A screen with a board above its form, or beside it in a landscape window. */
export function HeroLayout({
  sport = 'football',
  title,
  subtitle,
  children,
}: HeroLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isLandscape, isWide } = useWindowLayout();
  const isSideBySide = isLandscape && isWide;

  const hero = (
    <View
      style={[
        isSideBySide ? styles.sideHero : styles.topHero,
        { paddingTop: insets.top, paddingLeft: insets.left },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <HeroBoard sport={sport} />
      </View>
      <Scrim />
      <View style={[styles.heading, !isSideBySide && styles.centered]}>
        {title ? (
          <Text role="heading" variant="title" color="onNavy">
            {title}
          </Text>
        ) : (
          <Logo />
        )}
        <Text color="onNavySecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </View>
  );

  return (
    <View style={styles.screen}>
      {isFocused && <SystemBars style="light" />}
      {isSideBySide && hero}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        {!isSideBySide && hero}
        <View
          style={[
            isSideBySide ? styles.sidePanel : styles.bottomPanel,
            { paddingBottom: insets.bottom, paddingRight: insets.right },
          ]}
        >
          <View style={[styles.form, styles.centered]}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.navy },
  scroll: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  topHero: {
    flexGrow: 1,
    minHeight: MIN_HERO_HEIGHT,
    justifyContent: 'flex-end',
  },
  sideHero: { flex: 1, justifyContent: 'flex-end' },
  heading: { gap: spacing.sm, padding: 20, paddingBottom: spacing.xl },
  subtitle: { fontSize: 16 },
  centered: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  bottomPanel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  sidePanel: {
    flexGrow: 1,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  form: { gap: spacing.lg, padding: 20 },
}));
