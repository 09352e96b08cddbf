import type { DateKey } from '../time';
import {
  addDays,
  countDaysBetween,
  countMonthsBetween,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekStart,
  listDates,
} from './dates';

export type CalendarView = 'month' | 'week';

/** The date that page 0 of each view contains. */
const ORIGIN_DATE = '2000-01-01';

/** Numbers months or weeks consecutively. Returns the number of the one that contains `date`. */
export function getPageIndex(
  view: CalendarView,
  date: DateKey,
  firstDayOfWeek: number,
): number {
  if (view === 'month') {
    return countMonthsBetween(ORIGIN_DATE, date);
  }
  const origin = getWeekStart(ORIGIN_DATE, firstDayOfWeek);
  return Math.floor(countDaysBetween(origin, date) / DAYS_PER_WEEK);
}

/** The inverse of `getPageIndex`: returns the first date of the month or the week. */
export function getPageStart(
  view: CalendarView,
  pageIndex: number,
  firstDayOfWeek: number,
): DateKey {
  if (view === 'month') {
    return getMonthStart(ORIGIN_DATE, pageIndex);
  }
  const origin = getWeekStart(ORIGIN_DATE, firstDayOfWeek);
  return addDays(origin, pageIndex * DAYS_PER_WEEK);
}

/** Returns the dates of the whole weeks that cover the month of `monthStart`. */
export function listMonthGridDates(
  monthStart: DateKey,
  firstDayOfWeek: number,
): DateKey[] {
  const gridStart = getWeekStart(monthStart, firstDayOfWeek);
  const dayCount = countDaysBetween(gridStart, getMonthStart(monthStart, 1));
  return listDates(
    gridStart,
    Math.ceil(dayCount / DAYS_PER_WEEK) * DAYS_PER_WEEK,
  );
}

export function isSameMonth(first: DateKey, second: DateKey): boolean {
  const prefixLength = 'YYYY-MM'.length;
  return first.slice(0, prefixLength) === second.slice(0, prefixLength);
}
