import { View } from 'react-native';
import type { DayLoad } from '../../domain/calendar/weekLoad';
import { createThemedStyles, spacing } from '../../theme';
import { Icon, Text } from '../ui';
import { EVENT_TYPE_ICONS } from './eventTypeStyles';

const MIN_BAR_HEIGHT = 6;

interface LoadBarsProps {
  days: DayLoad[];
  /** The load of a bar of `maxHeight`. Teams share it, so their bars can be compared. */
  maxLoad: number;
  maxHeight: number;
}

/** One team's week: a bar for each day's planned load, and a trophy on a game day. */
export function LoadBars({ days, maxLoad, maxHeight }: LoadBarsProps) {
  const styles = useStyles();
  const getHeight = (load: number) =>
    Math.max((load / maxLoad) * maxHeight, MIN_BAR_HEIGHT);
  return (
    <View style={styles.days}>
      {days.map(({ plannedLoad, hasGame }, index) => (
        <View key={index} style={styles.day}>
          {hasGame && (
            <Icon icon={EVENT_TYPE_ICONS.game} size={18} color="game" />
          )}
          {plannedLoad > 0 && (
            <Text
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.value}
            >
              {plannedLoad}
            </Text>
          )}
          <View
            style={[
              styles.baseline,
              plannedLoad > 0 && [
                styles.bar,
                { height: getHeight(plannedLoad) },
              ],
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs / 2 },
  value: { fontSize: 11, lineHeight: 14 },
  baseline: {
    width: '76%',
    maxWidth: 44,
    height: 4,
    borderRadius: 5,
    backgroundColor: colors.border,
  },
  bar: { backgroundColor: colors.primary },
}));
