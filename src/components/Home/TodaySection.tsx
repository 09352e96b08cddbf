import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { listDayEvents, type Schedule } from '../../domain/calendar/schedule';
import type { DateKey } from '../../domain/time';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useEditGuard } from '../../hooks/useEditGuard';
import { EventList } from '../Calendar/EventRow';
import { ListCard, ListRow, Section } from '../ui';

interface TodaySectionProps {
  schedule: Schedule;
  today: DateKey;
}

export function TodaySection({ schedule, today }: TodaySectionProps) {
  const navigation = useNavigation();
  const guardEdit = useEditGuard();
  const { isViewer } = useClubAccess();
  const events = listDayEvents(schedule, today);
  const openCalendar = () =>
    navigation.navigate('Tabs', {
      screen: 'Calendar',
      params: { date: today },
    });
  const addEvent = () =>
    guardEdit(() => navigation.navigate('EventEditor', { date: today }));

  return (
    <Section
      title="Today"
      action={{ label: 'Calendar', onPress: openCalendar }}
    >
      {events.length > 0 ? (
        <EventList events={events} />
      ) : (
        <ListCard>
          <ListRow
            icon={isViewer ? CalendarOff : CalendarPlus}
            title="Nothing planned today"
            subtitle={
              isViewer ? undefined : 'Add a training, a game or a meeting'
            }
            onPress={isViewer ? undefined : addEvent}
          />
        </ListCard>
      )}
    </Section>
  );
}
