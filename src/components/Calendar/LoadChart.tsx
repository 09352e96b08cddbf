import { View } from 'react-native';
import type { DayLoad } from '../../domain/calendar/weekLoad';
import type { DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { Icon, Text } from '../ui';
import { EVENT_TYPE_ICONS } from './eventTypeStyles';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 6;

interface LoadChartProps {
  days: DayLoad[];
  /** The load of a full-height bar. Teams share it, so their charts can be compared. */
  maxLoad: number;
  today: DateKey;
}

export function LoadChart({ days, maxLoad, today }: LoadChartProps) {
  const styles = useStyles();
  const { formatDate } = useLocale();
  const label = days
    .filter(day => day.plannedLoad > 0 || day.hasGame)
    .map(({ date, plannedLoad, hasGame }) =>
      [formatDate(date, 'weekday'), plannedLoad, hasGame && 'game']
        .filter(Boolean)
        .join(' '),
    )
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Planned load by day: ${label || 'none'}`}
      style={styles.chart}
    >
      {days.map(({ date, plannedLoad, hasGame }) => (
        <View key={date} style={styles.day}>
          {hasGame && (
            <Icon icon={EVENT_TYPE_ICONS.game} size={18} color="game" />
          )}
          {plannedLoad > 0 && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {plannedLoad}
            </Text>
          )}
          <View
            style={[
              styles.baseline,
              plannedLoad > 0 && styles.bar,
              plannedLoad > 0 && {
                height: Math.max(
                  (plannedLoad / maxLoad) * MAX_BAR_HEIGHT,
                  MIN_BAR_HEIGHT,
                ),
              },
            ]}
          />
          <Text
            variant={date === today ? 'captionBold' : 'caption'}
            color={date === today ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: {
    minHeight: MAX_BAR_HEIGHT + 44,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  baseline: {
    width: '76%',
    maxWidth: 44,
    height: 4,
    borderRadius: 6,
    backgroundColor: colors.border,
  },
  bar: { backgroundColor: colors.primary },
}));
