import type { Schedule } from '../../domain/calendar/schedule';
import type { DateKey } from '../../domain/time';

export interface CalendarViewProps {
  schedule: Schedule;
  today: DateKey;
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** Undefined for a viewer. */
  onAddEvent?: (date: DateKey) => void;
}
