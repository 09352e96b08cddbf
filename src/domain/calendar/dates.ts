import moment from 'moment';
import { DATE_KEY_FORMAT, toDateKey, type DateKey } from '../time';

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_MINUTE = 60_000;

const MONTHS_PER_YEAR = 12;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

// A DateKey has no time zone, so the arithmetic below runs in UTC, where all days
// are equally long. It runs for each cell of a grid, which is too often for moment.

function toUtcDateKey(date: Date): DateKey {
  return date.toISOString().slice(0, DATE_KEY_FORMAT.length);
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return toUtcDateKey(new Date(Date.parse(date) + dayCount * MS_PER_DAY));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: DateKey, to: DateKey): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** The first date of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: DateKey, monthOffset: number): DateKey {
  const start = new Date(date);
  start.setUTCMonth(start.getUTCMonth() + monthOffset, 1);
  return toUtcDateKey(start);
}

/** Counts the month boundaries from `from` to `to`. */
export function countMonthsBetween(from: DateKey, to: DateKey): number {
  const getMonthNumber = (date: Date) =>
    date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
  return getMonthNumber(new Date(to)) - getMonthNumber(new Date(from));
}

/** 0 is Sunday. */
export function getWeekday(date: DateKey): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: DateKey): number {
  return new Date(date).getUTCDate();
}

export function listDates(firstDate: DateKey, dayCount: number): DateKey[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Returns the seven dates of the week that contains `date`. */
export function listWeekDates(
  date: DateKey,
  firstDayOfWeek: number,
): DateKey[] {
  return listDates(getWeekStart(date, firstDayOfWeek), DAYS_PER_WEEK);
}

export function getWeekStart(date: DateKey, firstDayOfWeek: number): DateKey {
  const offset = getWeekday(date) - firstDayOfWeek + DAYS_PER_WEEK;
  return addDays(date, -(offset % DAYS_PER_WEEK));
}

/** Returns the instant on `date` that has the local wall-clock time of `time`. */
export function combineDateAndTime(date: DateKey, time: Date | string): Date {
  return moment(`${date}T${moment(time).format('HH:mm')}`).toDate();
}

export interface TimeRange {
  start: Date;
  end: Date;
}

/**
 * Moves `range` to start on `date`, keeping both local wall-clock times. When a
 * clock change would leave the range empty, it keeps its duration instead.
 */
export function moveRangeToDate(range: TimeRange, date: DateKey): TimeRange {
  const dayOffset = countDaysBetween(toDateKey(range.start), date);
  const start = combineDateAndTime(date, range.start);
  const end = combineDateAndTime(
    addDays(toDateKey(range.end), dayOffset),
    range.end,
  );
  return end > start ? { start, end } : moveRangeToStart(range, start);
}

/** Moves `range` to `start`, keeping its duration. */
export function moveRangeToStart(range: TimeRange, start: Date): TimeRange {
  const durationMs = range.end.getTime() - range.start.getTime();
  return { start, end: new Date(start.getTime() + durationMs) };
}

export function parseRange(range: { start: string; end: string }): TimeRange {
  return { start: new Date(range.start), end: new Date(range.end) };
}

export function serializeRange({ start, end }: TimeRange) {
  return { start: start.toISOString(), end: end.toISOString() };
}
