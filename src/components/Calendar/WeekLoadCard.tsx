import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDateRange } from '../../domain/calendar/eventText';
import type { CalendarDay } from '../../domain/calendar/schedule';
import { calculateTeamLoads } from '../../domain/calendar/weekLoad';
import type { DateKey } from '../../domain/time';
import { useDocumentSummaryMap } from '../../hooks/useDocumentSummaries';
import { useEventTeamResolver } from '../../hooks/useEventTeam';
import { useLocale } from '../../hooks/useLocale';
import { useSessionResolver } from '../../hooks/useResolvedSession';
import { Card, Chip, Row, Text } from '../ui';
import { LoadChart } from './LoadChart';

interface WeekLoadCardProps {
  days: CalendarDay[];
  today: DateKey;
}

/** The week's planned load, one team at a time. It is absent in a week with no training or game. */
export const WeekLoadCard = memo(function WeekLoadCard({
  days,
  today,
}: WeekLoadCardProps) {
  const locale = useLocale();
  const sessions = useDocumentSummaryMap('session');
  const resolveSession = useSessionResolver();
  const getTeam = useEventTeamResolver();
  const [selectedKey, setSelectedKey] = useState<string>();

  const loads = calculateTeamLoads(days, {
    getTeam,
    getPlannedLoad({ type, sessionId = '' }) {
      const session = type === 'training' && sessions.get(sessionId);
      return session ? resolveSession(session).plannedLoad : 0;
    },
  });
  const selected =
    loads.find(load => load.team.key === selectedKey) ??
    loads.find(load => load.totalLoad > 0) ??
    loads[0];
  if (!selected) {
    return null;
  }

  const dates = days.map(day => day.date);
  const period = dates.includes(today)
    ? 'this week'
    : formatDateRange(
        dates[0] ?? today,
        dates[dates.length - 1] ?? today,
        locale,
      );
  const maxLoad = Math.max(
    ...loads.flatMap(load => load.days.map(day => day.plannedLoad)),
  );
  return (
    <Card>
      <Row isWrapping style={styles.heading}>
        <Text role="heading" variant="subheading">
          Planned load {period}
        </Text>
        {loads.length === 1 && (
          <Text variant="caption" color="textSecondary">
            {selected.team.name || 'Total'} · {selected.totalLoad}
          </Text>
        )}
      </Row>
      {loads.length > 1 && (
        <Row isWrapping style={styles.teams}>
          {loads.map(({ team, totalLoad }) => (
            <Chip
              key={team.key}
              role="radio"
              label={`${team.name || 'No team'} · ${totalLoad}`}
              isSelected={team === selected.team}
              onPress={() => setSelectedKey(team.key)}
            />
          ))}
        </Row>
      )}
      <LoadChart days={selected.days} maxLoad={maxLoad} today={today} />
      {selected.totalLoad === 0 && (
        <Text variant="caption" color="textSecondary">
          Load is intensity × minutes. It shows once a training has a session
          whose exercises have an intensity.
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  teams: { rowGap: 0, marginVertical: -4 },
});
