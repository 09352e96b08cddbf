import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { RecurrenceScope } from '../../domain/calendar/recurrence';
import { formatCount } from '../../domain/text';
import { MenuSheet, type SheetProps } from '../ui';

interface RecurrenceScopeSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  followingCount: number;
  isDestructive?: boolean;
  onChoose: (scope: RecurrenceScope) => void;
}

export function RecurrenceScopeSheet({
  followingCount,
  isDestructive,
  onChoose,
  ...sheetProps
}: RecurrenceScopeSheetProps) {
  return (
    <MenuSheet
      {...sheetProps}
      items={[
        {
          label: 'This event only',
          icon: Calendar,
          isDestructive,
          onPress: () => onChoose('single'),
        },
        {
          label: 'This and the following',
          description: `${formatCount(followingCount + 1, 'event')} in all`,
          icon: CalendarRange,
          isDestructive,
          onPress: () => onChoose('following'),
        },
      ]}
    />
  );
}
