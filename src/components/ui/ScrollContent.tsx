import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';

/** Room under a focused input for its error text. */
const KEYBOARD_CLEARANCE = 56;

interface ScrollContentProps {
  children: ReactNode;
  /** Lifts the width limit, for screens that lay out `Columns`. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The padded, scrolling body of a screen. It keeps the focused input above the keyboard. */
export function ScrollContent({
  children,
  isFullWidth,
  style,
}: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.container,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View style={[styles.content, !isFullWidth && styles.limited, style]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, width: '100%', gap: spacing.lg, padding: spacing.lg },
  limited: { maxWidth: MAX_CONTENT_WIDTH },
});
