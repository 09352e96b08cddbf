import { StyleSheet, View } from 'react-native';
import type { ExerciseTiming } from '../../domain/exercise/timing';
import { useTheme } from '../../theme';

/** Past this many repetitions the blocks get too thin, and one block stands for a series. */
const MAX_BLOCK_COUNT = 24;

/** Work and rest periods in order, each as wide as its share of the time. */
export function IntervalBar({ timing }: { timing: ExerciseTiming }) {
  const { colors } = useTheme();
  const { series, reps, workSec, restSec } = timing;
  const workCount = series * reps <= MAX_BLOCK_COUNT ? series * reps : series;
  const blocks = Array.from({ length: 2 * workCount - 1 }, (_, index) =>
    index % 2 === 0
      ? { flex: workSec, backgroundColor: colors.primary }
      : { flex: restSec, backgroundColor: colors.borderStrong },
  );
  return (
    <View aria-hidden style={styles.bar}>
      {blocks.map(
        (block, index) =>
          block.flex > 0 && <View key={index} style={[styles.block, block]} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2 },
  block: { borderRadius: 3 },
});
