import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Hero, MAX_FORM_WIDTH, type HeroProps } from './Hero';

/** Room under a focused input for the next field or the submit button. */
const KEYBOARD_CLEARANCE = 96;

/** A screen with a board above its form, or beside it in a wide landscape window. */
export function HeroLayout({
  children,
  ...heroProps
}: HeroProps & { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isLandscape, isWide } = useWindowLayout();
  const isSideBySide = isLandscape && isWide;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isFocused && <SystemBars style={{ statusBar: 'light' }} />}
      {isSideBySide && (
        <View style={[styles.half, { paddingBottom: bottom }]}>
          <Hero {...heroProps} />
        </View>
      )}
      <View style={styles.half}>
        <KeyboardAwareScrollView
          bounces={false}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {!isSideBySide && <Hero {...heroProps} />}
          <View
            style={[
              styles.panel,
              isSideBySide && styles.sidePanel,
              { paddingBottom: bottom },
            ]}
          >
            <View style={styles.form}>{children}</View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.navy },
  half: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  panel: {
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  sidePanel: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: spacing.lg,
    marginBottom: 0,
  },
  form: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    gap: spacing.lg,
    padding: 20,
  },
}));
