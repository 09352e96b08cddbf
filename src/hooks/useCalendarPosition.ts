import { useState } from 'react';
import {
  getPageIndex,
  getPageStart,
  type CalendarView,
} from '../domain/calendar/pages';
import type { DateKey } from '../domain/time';
import { useLocale } from './useLocale';
import { useToday } from './useToday';

/**
 * The selected date and its page. It follows today until another date is chosen,
 * and jumps to `request.date` each time `request` is a new object.
 */
export function useCalendarPosition(
  view: CalendarView,
  request: { date?: DateKey } | undefined,
) {
  const { firstDayOfWeek } = useLocale();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState(request?.date);
  const [handledRequest, setHandledRequest] = useState(request);
  if (request !== handledRequest) {
    setHandledRequest(request);
    setChosenDate(request?.date ?? chosenDate);
  }

  const selectedDate = chosenDate ?? today;
  return {
    today,
    selectedDate,
    pageIndex: getPageIndex(view, selectedDate, firstDayOfWeek),
    selectDate: setChosenDate,
    goToToday: () => setChosenDate(undefined),
    goToPage(pageIndex: number) {
      const hasToday = pageIndex === getPageIndex(view, today, firstDayOfWeek);
      setChosenDate(
        hasToday ? undefined : getPageStart(view, pageIndex, firstDayOfWeek),
      );
    },
  };
}
