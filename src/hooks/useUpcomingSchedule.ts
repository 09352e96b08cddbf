import { useMemo } from 'react';
import { createSchedule, type Schedule } from '../domain/calendar/schedule';
import { parseDateKey } from '../domain/time';
import { useEventsEndingAfter } from './useDocumentSummaries';
import { useToday } from './useToday';

/** The events of the coach's teams from the start of today. It reads no past season. */
export function useUpcomingSchedule(
  scope: 'activeClub' | 'allClubs',
): Schedule {
  const todayStartMs = parseDateKey(useToday()).getTime();
  const events = useEventsEndingAfter(todayStartMs, scope);
  return useMemo(() => createSchedule(events), [events]);
}
