import moment from 'moment';

/** A calendar date as `YYYY-MM-DD`, with no time zone. */
export type DateKey = string;

export const DATE_KEY_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `instant` in the device's time zone. */
export function toDateKey(instant: Date | string | number): DateKey {
  return moment(instant).format(DATE_KEY_FORMAT);
}

/** Returns the start of `dateKey` in the device's time zone. */
export function parseDateKey(dateKey: DateKey): Date {
  // It runs for each cell of a month, which is too often for moment's format parser.
  const utcDate = new Date(dateKey);
  return new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
  );
}

/** Formats 165 as "2:45". It also turns minutes into hours and minutes. */
export function formatClock(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}
