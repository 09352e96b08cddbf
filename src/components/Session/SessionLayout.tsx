import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import { createThemedStyles, spacing } from '../../theme';
import { Columns } from '../ui';

const KEYBOARD_CLEARANCE = 56;

export type SessionScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

interface SessionLayoutProps {
  scrollRef: SessionScrollRef;
  /** Continues the header's background, and scrolls away. */
  heading: ReactNode;
  entries: ReactNode;
  details: ReactNode;
}

/** The scrolling body of a session. A wide window has the entries and the details side by side. */
export function SessionLayout({
  scrollRef,
  heading,
  entries,
  details,
}: SessionLayoutProps) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.heading}>{heading}</View>
      <View style={styles.body}>
        <Columns first={entries} second={details} />
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.surface,
  },
  body: { padding: spacing.lg },
}));
