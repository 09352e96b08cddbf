import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { ListCard, ListRow } from '../ui';

interface EmptyDayCardProps {
  title: string;
  /** Undefined for a viewer. */
  onAddEvent?: () => void;
}

export function EmptyDayCard({ title, onAddEvent }: EmptyDayCardProps) {
  return (
    <ListCard>
      <ListRow
        icon={onAddEvent ? CalendarPlus : CalendarOff}
        title={title}
        subtitle={onAddEvent && 'Add a training, a game or a meeting'}
        onPress={onAddEvent}
      />
    </ListCard>
  );
}
