import { StyleSheet, View } from 'react-native';
import { MAX_INTENSITY } from '../../domain/exercise/intensity';
import type { ResolvedEntry } from '../../domain/session/resolveSession';
import { useTheme } from '../../theme';
import { getIntensityColor } from '../Exercise/getIntensityColor';

/** The share of the chart's height for a break, or an exercise with no intensity. */
const MIN_BAR_RATIO = 0.16;

interface LoadChartProps {
  entries: readonly ResolvedEntry[];
  height: number;
}

/** One bar for each entry, as wide as its minutes and as tall as its intensity, so its area is its planned load. */
export function LoadChart({ entries, height }: LoadChartProps) {
  const { colors } = useTheme();
  const timedEntries = entries.filter(({ durationMin }) => durationMin > 0);
  const loads = timedEntries.flatMap(({ title, plannedLoad }) =>
    plannedLoad > 0 ? `${title} ${plannedLoad}` : [],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Planned load: ${loads.join(', ') || 'none'}`}
      style={[styles.chart, { height, gap: timedEntries.length > 16 ? 1 : 3 }]}
    >
      {timedEntries.map(({ entry, exercise, durationMin }) => {
        const ratio = (exercise?.intensity ?? 0) / MAX_INTENSITY;
        return (
          <View
            key={entry.id}
            style={{
              flex: durationMin,
              height: height * Math.max(MIN_BAR_RATIO, ratio),
              borderRadius: height / 9,
              backgroundColor: colors[getIntensityColor(exercise?.intensity)],
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
});
