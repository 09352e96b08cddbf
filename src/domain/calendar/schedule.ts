import type { CalendarEvent } from '../documents/types';
import { parseDateKey, type DateKey } from '../time';
import { addDays } from './dates';

/** An event with its instants parsed once, so that a query only compares numbers. */
export interface ScheduleEntry {
  event: CalendarEvent;
  startMs: number;
  endMs: number;
}

/** Events in no particular order. It does not depend on the time zone. */
export type Schedule = readonly ScheduleEntry[];

/** The part of an event that falls on one date. */
export interface DayEvent {
  event: CalendarEvent;
  startsEarlier: boolean;
  endsLater: boolean;
}

export interface CalendarDay {
  date: DateKey;
  events: DayEvent[];
}

export function createSchedule(events: readonly CalendarEvent[]): Schedule {
  return events.map(event => ({
    event,
    startMs: Date.parse(event.start),
    endMs: Date.parse(event.end),
  }));
}

function compareEntries(first: ScheduleEntry, second: ScheduleEntry): number {
  return (
    first.startMs - second.startMs ||
    first.endMs - second.endMs ||
    (first.event.id < second.event.id ? -1 : 1)
  );
}

/** Returns the entries that overlap the half-open interval, earliest first. */
export function findEntriesBetween(
  schedule: Schedule,
  fromMs: number,
  toMs: number,
): ScheduleEntry[] {
  return schedule
    .filter(entry => entry.startMs < toMs && entry.endMs > fromMs)
    .sort(compareEntries);
}

/**
 * Returns the events of each of `dates`, which must be ascending, in the device's
 * time zone. An event is on each date that it overlaps.
 */
export function groupEventsByDay(
  schedule: Schedule,
  dates: readonly DateKey[],
): CalendarDay[] {
  const bounds = dates.map(date => ({
    date,
    fromMs: parseDateKey(date).getTime(),
    toMs: parseDateKey(addDays(date, 1)).getTime(),
  }));
  const entries = findEntriesBetween(
    schedule,
    bounds[0]?.fromMs ?? 0,
    bounds[bounds.length - 1]?.toMs ?? 0,
  );
  return bounds.map(({ date, fromMs, toMs }) => ({
    date,
    events: findEntriesBetween(entries, fromMs, toMs).map(entry => ({
      event: entry.event,
      startsEarlier: entry.startMs < fromMs,
      endsLater: entry.endMs > toMs,
    })),
  }));
}

export function listDayEvents(schedule: Schedule, date: DateKey): DayEvent[] {
  return groupEventsByDay(schedule, [date]).flatMap(day => day.events);
}

const MAX_IN_PROGRESS_MS = 4 * 60 * 60 * 1000;

/**
 * Returns the event that is in progress or starts next. One that started more than
 * four hours ago, such as a camp, is returned only when no other event remains.
 */
export function findNextEvent(
  schedule: Schedule,
  nowMs: number,
): CalendarEvent | undefined {
  const entries = findEntriesBetween(schedule, nowMs, Infinity).filter(
    entry => !entry.event.conflictSourceId,
  );
  const next = entries.find(
    entry => nowMs - entry.startMs <= MAX_IN_PROGRESS_MS,
  );
  return (next ?? entries[0])?.event;
}
