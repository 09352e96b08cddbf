import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { DayEvent } from '../../domain/calendar/schedule';
import { useEventRow } from '../../hooks/useEventRow';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Card, Icon, Row, Text, Touchable } from '../ui';
import { DayHeading } from './DayHeading';
import { EVENT_TYPE_ICONS, EVENT_TYPE_TONES } from './eventTypeStyles';
import type { WeekDaysProps } from './WeekAgenda';

/** The week on a tablet: a column for each day, with its events stacked. */
export function WeekColumns({ days, today, onAddEvent }: WeekDaysProps) {
  const styles = useStyles();
  const { formatDate } = useLocale();
  return (
    <Card isFlush style={styles.week}>
      {days.map(({ date, events }, index) => (
        <View key={date} style={[styles.day, index > 0 && styles.divided]}>
          <DayHeading date={date} isToday={date === today} />
          {events.map(dayEvent => (
            <EventBlock key={dayEvent.event.id} dayEvent={dayEvent} />
          ))}
          {onAddEvent && (
            <Touchable
              label={`Add an event on ${formatDate(date, 'long')}`}
              onPress={() => onAddEvent(date)}
              style={styles.add}
            >
              <Icon icon={Plus} size={18} color="textSecondary" />
            </Touchable>
          )}
        </View>
      ))}
    </Card>
  );
}

function EventBlock({ dayEvent }: { dayEvent: DayEvent }) {
  const styles = useStyles();
  const { event } = dayEvent;
  const row = useEventRow(dayEvent);
  const { background, text } = useTheme().tones[EVENT_TYPE_TONES[event.type]];
  const Glyph = EVENT_TYPE_ICONS[event.type];
  const textStyle = { color: text };
  const details = [
    row.teamName,
    event.location,
    row.planWarning,
    event.conflictSourceId && 'Conflict copy',
  ];
  return (
    <Touchable
      label={row.label}
      onPress={row.openEvent}
      style={[styles.block, { backgroundColor: background }]}
    >
      <Row gap="xs" isWrapping>
        <Glyph size={13} color={text} />
        <Text variant="caption" style={textStyle}>
          {row.timeText}
        </Text>
      </Row>
      <Text variant="captionBold" numberOfLines={3} style={textStyle}>
        {row.title}
      </Text>
      <Text variant="caption" numberOfLines={3} style={textStyle}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { minHeight: 320, flexDirection: 'row' },
  day: { flex: 1, gap: 6, padding: 6, paddingTop: spacing.md },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  block: { gap: 2, padding: spacing.sm, borderRadius: radii.input },
  add: {
    flexGrow: 1,
    minHeight: 44,
    alignItems: 'center',
    paddingTop: spacing.md,
  },
}));
