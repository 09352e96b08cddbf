import { parseDateKey, type DateKey } from './time';

const DATE_STYLES = {
  /** Tue 12 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 12 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue 12 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 12 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Tue */
  weekday: { weekday: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: Date | DateKey, style?: DateStyle): string;
  /** `instant` is a Date or an RFC 3339 string. */
  formatTime(instant: Date | string): string;
}

/** Formats dates in the time zone that the device has when each style is first used. */
export function createDateFormatter(
  languageTag: string,
  uses24HourClock: boolean,
): DateFormatter {
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  return {
    formatDate(date, style = 'short') {
      const dateFormat =
        dateFormats.get(style) ??
        new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]);
      dateFormats.set(style, dateFormat);
      return dateFormat.format(
        typeof date === 'string' ? parseDateKey(date) : date,
      );
    },
    formatTime: instant => timeFormat.format(new Date(instant)),
  };
}
