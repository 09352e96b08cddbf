import { useMemo } from 'react';
import {
  groupEventsByDay,
  type CalendarDay,
  type Schedule,
} from '../domain/calendar/schedule';
import type { DateKey } from '../domain/time';
import { useLocale } from './useLocale';

/** The events of each of `dates`, grouped again when the device's time zone changes. */
export function useCalendarDays(
  schedule: Schedule,
  dates: readonly DateKey[],
): CalendarDay[] {
  const { timeZone } = useLocale();
  return useMemo(
    () => groupEventsByDay(schedule, dates),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- groupEventsByDay reads the time zone through Date.
    [schedule, dates, timeZone],
  );
}
