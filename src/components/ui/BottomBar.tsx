import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CONTENT_WIDTH, spacing } from '../../theme';

/** The main buttons of a stack screen, sharing its bottom edge. */
export function BottomBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.buttons}>
        {buttons.map(button => (
          <View key={button.key} style={styles.button}>
            {button}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
