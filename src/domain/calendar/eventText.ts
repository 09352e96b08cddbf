import type { DateFormatter } from '../dateFormatter';
import type { CalendarEvent } from '../documents/types';
import { formatCount } from '../text';
import { toDateKey, type DateKey } from '../time';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from './dates';
import type { DayEvent } from './schedule';

type EventTimes = Pick<CalendarEvent, 'start' | 'end'>;

/** Formats an event's times on one day: as two lines for a narrow column, and as one. */
export function formatDayTimes(
  { event, startsEarlier, endsLater }: DayEvent,
  { formatDate, formatTime }: DateFormatter,
): { timeLines: [string, string]; timeText: string } {
  const start = formatTime(event.start);
  const end = formatTime(event.end);
  if (startsEarlier && endsLater) {
    return { timeLines: ['All', 'day'], timeText: 'All day' };
  }
  if (startsEarlier) {
    return { timeLines: ['Until', end], timeText: `Until ${end}` };
  }
  if (endsLater) {
    const endDay = formatDate(new Date(event.end), 'weekday');
    return {
      timeLines: [start, `to ${endDay}`],
      timeText: `${start} – ${endDay} ${end}`,
    };
  }
  return { timeLines: [start, end], timeText: `${start} – ${end}` };
}

/** Formats "18:00 – 19:30", with the end's date when it is not the start's. */
export function formatTimeRange(
  { start, end }: EventTimes,
  { formatDate, formatTime }: DateFormatter,
): string {
  const endDate = toDateKey(end);
  const endPrefix =
    endDate === toDateKey(start) ? '' : `${formatDate(endDate)}, `;
  return `${formatTime(start)} – ${endPrefix}${formatTime(end)}`;
}

/** Formats "18:00" today, then "Tomorrow 18:00", "Thu 18:00" and "26 Jan 18:00". */
export function formatUpcomingStart(
  start: string,
  today: DateKey,
  { formatDate, formatTime }: DateFormatter,
): string {
  const date = toDateKey(start);
  const dayCount = countDaysBetween(today, date);
  const time = formatTime(start);
  if (dayCount <= 1) {
    return dayCount === 1 ? `Tomorrow ${time}` : time;
  }
  const style = dayCount < DAYS_PER_WEEK ? 'weekday' : 'dayMonth';
  return `${formatDate(date, style)} ${time}`;
}

/** Formats ascending `dates` as "11 Jan – 17 Jan". */
export function formatDateRange(
  dates: readonly DateKey[],
  { formatDate }: DateFormatter,
): string {
  return dates
    .filter((_, index) => index === 0 || index === dates.length - 1)
    .map(date => formatDate(date, 'dayMonth'))
    .join(' – ');
}

/** Formats "45 min", "2 h", "1 h 30 min" or "3 days". */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const parts = [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ') || '0 min';
}
