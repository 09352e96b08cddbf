import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateRange } from '../../domain/calendar/eventText';
import type { CalendarDay } from '../../domain/calendar/schedule';
import { describeTeamLoad, getLoadTitle } from '../../domain/calendar/weekLoad';
import type { DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { useTeamLoads } from '../../hooks/useTeamLoads';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { Card, Column, Text } from '../ui';
import { LoadBars } from './LoadBars';

const SINGLE_TEAM_BAR_HEIGHT = 56;
const BAR_HEIGHT = 30;
const NAME_WIDTH = '27%';

interface WeekLoadCardProps {
  days: CalendarDay[];
  today: DateKey;
}

/** The week's planned load, a row for each team. It is absent in a week with no training or game. */
export const WeekLoadCard = memo(function WeekLoadCard({
  days,
  today,
}: WeekLoadCardProps) {
  const locale = useLocale();
  const { hasLargeText } = useWindowLayout();
  const loads = useTeamLoads(days);
  if (loads.length === 0) {
    return null;
  }

  const dates = days.map(day => day.date);
  const maxLoad = Math.max(
    ...loads.flatMap(load => load.days.map(day => day.plannedLoad)),
  );
  const isSingleTeam = loads.length === 1;
  const hasNameColumn = !isSingleTeam && !hasLargeText;
  return (
    <Card>
      <Text role="heading" variant="subheading">
        Planned load{' '}
        {dates.includes(today) ? 'this week' : formatDateRange(dates, locale)}
      </Text>
      <Column>
        {loads.map(load => (
          <View
            key={load.team.key}
            accessible
            role="img"
            aria-label={describeTeamLoad(load, isSingleTeam, locale)}
            style={hasNameColumn && styles.team}
          >
            <View style={hasNameColumn ? styles.nameColumn : styles.nameLine}>
              <Text variant="captionBold" numberOfLines={2} style={styles.name}>
                {getLoadTitle(load, isSingleTeam)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {load.totalLoad}
              </Text>
            </View>
            <LoadBars
              days={load.days}
              maxLoad={maxLoad}
              maxHeight={isSingleTeam ? SINGLE_TEAM_BAR_HEIGHT : BAR_HEIGHT}
            />
          </View>
        ))}
        <View aria-hidden style={[styles.axis, hasNameColumn && styles.indent]}>
          {dates.map((date, index) => (
            <Text
              key={index}
              variant={date === today ? 'captionBold' : 'caption'}
              color={date === today ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.weekday}
            >
              {locale.formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </View>
      </Column>
      {maxLoad === 0 && (
        <Text variant="caption" color="textSecondary">
          Load is intensity × minutes. It shows once a training has a session
          whose exercises have an intensity.
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  team: { minHeight: 46, flexDirection: 'row' },
  nameColumn: { width: NAME_WIDTH, justifyContent: 'flex-end' },
  nameLine: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  name: { flexShrink: 1 },
  axis: { flexDirection: 'row', marginTop: -spacing.xs },
  indent: { marginLeft: NAME_WIDTH },
  weekday: { flex: 1 },
});
