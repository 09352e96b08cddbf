import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { DayEvent } from '../../domain/calendar/schedule';
import { formatCount } from '../../domain/text';
import type { DateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState, Section } from '../ui';
import { EmptyDayCard } from './EmptyDayCard';
import { EventList } from './EventRow';

/** Why a day would have nothing to show. `noEvents` means that the club has none at all. */
export type EmptyReason = 'noEvents' | 'filtered' | 'freeDay';

interface DayAgendaProps {
  date: DateKey;
  events: DayEvent[];
  emptyReason: EmptyReason;
  onAddEvent?: (date: DateKey) => void;
}

export function DayAgenda({
  date,
  events,
  emptyReason,
  onAddEvent,
}: DayAgendaProps) {
  const { formatDate } = useLocale();
  const title = formatDate(date, 'long');
  if (emptyReason === 'noEvents') {
    return (
      <EmptyState
        icon={CalendarDays}
        title="No events yet"
        message={
          onAddEvent
            ? 'Plan your trainings, games and meetings.'
            : 'Trainings, games and meetings show here once your staff add them.'
        }
        action={
          onAddEvent && {
            label: 'Add your first event',
            onPress: () => onAddEvent(date),
          }
        }
      />
    );
  }
  if (events.length > 0) {
    return (
      <Section title={title} detail={formatCount(events.length, 'event')}>
        <EventList events={events} />
      </Section>
    );
  }
  return (
    <Section title={title}>
      <EmptyDayCard
        title={
          emptyReason === 'filtered'
            ? 'Nothing matches the filter'
            : 'Nothing planned'
        }
        onAddEvent={onAddEvent && (() => onAddEvent(date))}
      />
    </Section>
  );
}
