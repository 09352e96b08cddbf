import { addDays } from '../../domain/calendar/dates';
import { toDateKey } from '../../domain/time';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';

/** Returns a function that gives "today, 18:04" or "Tue 12 Jan 2027". */
export function useFormatInstant(): (instant: string | number) => string {
  const { formatDate, formatTime } = useLocale();
  const today = useToday();
  return instant => {
    const date = toDateKey(instant);
    if (date !== today && date !== addDays(today, -1)) {
      return formatDate(date, 'full');
    }
    const day = date === today ? 'today' : 'yesterday';
    return `${day}, ${formatTime(new Date(instant))}`;
  };
}
