import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { CalendarDay } from '../../domain/calendar/schedule';
import type { DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Icon, Text, Touchable } from '../ui';
import { DayHeading } from './DayHeading';
import { EventList } from './EventRow';

export interface WeekDaysProps {
  days: CalendarDay[];
  today: DateKey;
  onAddEvent?: (date: DateKey) => void;
}

/** The week on a phone: a row for each day, with its events stacked. */
export function WeekAgenda({ days, today, onAddEvent }: WeekDaysProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {days.map(({ date, events }, index) => (
        <View key={index} style={styles.day}>
          <DayHeading date={date} isToday={date === today} />
          <View style={styles.events}>
            {events.length > 0 ? (
              <EventList events={events} isCompact />
            ) : (
              <FreeDay date={date} onAddEvent={onAddEvent} />
            )}
          </View>
        </View>
      ))}
    </Column>
  );
}

function FreeDay({
  date,
  onAddEvent,
}: { date: DateKey } & Pick<WeekDaysProps, 'onAddEvent'>) {
  const styles = useStyles();
  const { formatDate } = useLocale();
  const text = (
    <Text variant="caption" color="textSecondary">
      No events
    </Text>
  );
  if (!onAddEvent) {
    return <View style={styles.freeDay}>{text}</View>;
  }
  return (
    <Touchable
      label={`Add an event on ${formatDate(date, 'long')}`}
      onPress={() => onAddEvent(date)}
      style={styles.freeDay}
    >
      {text}
      <Icon icon={Plus} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flexDirection: 'row', gap: spacing.sm },
  events: { flex: 1 },
  freeDay: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
}));
