import { View } from 'react-native';
import { calculateExerciseSeconds } from '../../domain/exercise/timing';
import { getBlockRemainingMs, type RunState } from '../../domain/run/runState';
import { createThemedStyles, radii } from '../../theme';

/** One segment for each block, as wide as its planned time. */
export function RunProgress({ run, now }: { run: RunState; now: number }) {
  const styles = useStyles();
  const currentIndex = run.interval.blockIndex;
  return (
    <View aria-hidden style={styles.bar}>
      {run.blocks.map((block, index) => {
        const seconds = calculateExerciseSeconds(block);
        const fraction =
          index === currentIndex
            ? Math.max(0, 1 - getBlockRemainingMs(run, now) / (seconds * 1000))
            : Number(index < currentIndex);
        return (
          <View key={block.entryId} style={[styles.segment, { flex: seconds }]}>
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: 6, flexDirection: 'row', gap: 3 },
  segment: {
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
