import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import Users from 'lucide-react-native/icons/users';
import { ListCard, ListRow, Section } from '../ui';

export function IncludedFeatures() {
  return (
    <Section title="What’s included">
      <ListCard>
        <ListRow
          icon={Play}
          title="Animated boards"
          subtitle="Exercises and set pieces for all five sports"
        />
        <ListRow
          icon={FileText}
          title="Sessions and match days"
          subtitle="Plan, run on the pitch, and export as PDF"
        />
        <ListRow
          icon={CalendarDays}
          title="Calendar and notes"
          subtitle="With reminders, and with no connection needed"
        />
        <ListRow
          icon={Users}
          title="Your whole staff"
          subtitle="One subscription covers every coach in the club"
        />
      </ListCard>
    </Section>
  );
}
