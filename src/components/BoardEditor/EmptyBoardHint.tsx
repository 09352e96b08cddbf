import { View } from 'react-native';
import { getToolHint, type Tool } from '../../domain/boardInput/tools';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../ui';

/** Says how to start. It shows only while there is no item to cover, and lets touches through. */
export function EmptyBoardHint({ tool }: { tool: Tool }) {
  const styles = useStyles();
  const isPlayerTool = tool === 'playerA' || tool === 'playerB';
  return (
    <View style={styles.anchor}>
      <Text
        variant="label"
        color="onNavy"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.hint}
      >
        {isPlayerTool
          ? 'Tap to add players, then draw their moves'
          : getToolHint(tool)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    top: '30%',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.navy,
    opacity: 0.9,
  },
}));
