import { useNavigation } from '@react-navigation/native';
import { listDayEvents, type Schedule } from '../../domain/calendar/schedule';
import type { DateKey } from '../../domain/time';
import { useAddEvent } from '../../hooks/useAddEvent';
import { EmptyDayCard } from '../Calendar/EmptyDayCard';
import { EventList } from '../Calendar/EventRow';
import { Section } from '../ui';

interface TodaySectionProps {
  schedule: Schedule;
  today: DateKey;
}

export function TodaySection({ schedule, today }: TodaySectionProps) {
  const navigation = useNavigation();
  const addEvent = useAddEvent();
  const events = listDayEvents(schedule, today);
  const openCalendar = () =>
    navigation.navigate('Tabs', {
      screen: 'Calendar',
      params: { date: today },
    });

  return (
    <Section
      title="Today"
      action={{ label: 'Calendar', onPress: openCalendar }}
    >
      {events.length > 0 ? (
        <EventList events={events} />
      ) : (
        <EmptyDayCard
          title="Nothing planned today"
          onAddEvent={addEvent && (() => addEvent(today))}
        />
      )}
    </Section>
  );
}
