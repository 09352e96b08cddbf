import type { CalendarEvent, DocumentContent } from '../documents/types';
import { toDateKey, type DateKey } from '../time';
import {
  addDays,
  countDaysBetween,
  getWeekday,
  listDates,
  moveRangeToDate,
  parseRange,
  serializeRange,
} from './dates';
import { EVENT_TYPE_LABELS } from './eventTypes';
import { getLinkedPlan, setLinkedPlan } from './planLinks';

/** The most days between the first date of a series and its `untilDate`. */
export const MAX_RECURRENCE_DAYS = 366;

export interface WeeklyRule {
  /** 0 is Sunday. */
  weekdays: number[];
  /** Inclusive. */
  untilDate: DateKey;
}

export type RecurrenceScope = 'single' | 'following';

export function listOccurrenceDates(
  firstDate: DateKey,
  { weekdays, untilDate }: WeeklyRule,
): DateKey[] {
  const dayCount = countDaysBetween(firstDate, untilDate);
  if (dayCount > MAX_RECURRENCE_DAYS) {
    throw new RangeError(
      `day count ${dayCount} exceeds MAX_RECURRENCE_DAYS ${MAX_RECURRENCE_DAYS}`,
    );
  }
  return listDates(firstDate, Math.max(dayCount + 1, 0)).filter(date =>
    weekdays.includes(getWeekday(date)),
  );
}

/**
 * Returns the content of one event for each date of `rule`, at the wall-clock times
 * of `event`. Only the first keeps the plan.
 */
export function expandRecurrence(
  event: DocumentContent<'event'>,
  rule: WeeklyRule,
  recurrenceId: string,
): DocumentContent<'event'>[] {
  const range = parseRange(event);
  return listOccurrenceDates(toDateKey(event.start), rule).map(
    (date, index) => ({
      ...(index === 0 ? event : setLinkedPlan(event, undefined)),
      ...serializeRange(moveRangeToDate(range, date)),
      recurrenceId,
    }),
  );
}

/** Returns the later events of the series of `event`. Conflict copies are in no series. */
export function findFollowingEvents(
  events: readonly CalendarEvent[],
  event: CalendarEvent,
): CalendarEvent[] {
  if (!event.recurrenceId || event.conflictSourceId) {
    return [];
  }
  const startMs = Date.parse(event.start);
  return events.filter(
    other =>
      other.recurrenceId === event.recurrenceId &&
      other.id !== event.id &&
      !other.conflictSourceId &&
      Date.parse(other.start) >= startMs,
  );
}

/**
 * Applies the difference between `original` and `edited` to a later `occurrence`.
 * Fields that the edit left alone keep the occurrence's own values, as does its plan.
 */
export function applySeriesEdit(
  occurrence: CalendarEvent,
  original: CalendarEvent,
  edited: CalendarEvent,
): CalendarEvent {
  function pickValue<Key extends keyof CalendarEvent>(key: Key) {
    const isEdited = (edited[key] ?? '') !== (original[key] ?? '');
    return isEdited ? edited[key] : occurrence[key];
  }
  const type = pickValue('type');
  // A cleared title must not erase the different titles of later events.
  const isTitleShared =
    edited.title !== EVENT_TYPE_LABELS[edited.type] ||
    occurrence.title === original.title;
  const isTeamEdited =
    edited.teamId !== original.teamId ||
    (!edited.teamId && (edited.team ?? '') !== (original.team ?? ''));
  const { team, teamId } = isTeamEdited ? edited : occurrence;
  return setLinkedPlan(
    {
      ...occurrence,
      ...getOccurrenceTimes(occurrence, original, edited),
      type,
      team,
      teamId,
      title: isTitleShared ? pickValue('title') : occurrence.title,
      location: pickValue('location'),
      notes: pickValue('notes'),
    },
    type === occurrence.type ? getLinkedPlan(occurrence)?.id : undefined,
  );
}

function getOccurrenceTimes(
  occurrence: CalendarEvent,
  original: CalendarEvent,
  edited: CalendarEvent,
) {
  const isMoved =
    Date.parse(edited.start) !== Date.parse(original.start) ||
    Date.parse(edited.end) !== Date.parse(original.end);
  if (!isMoved) {
    return { start: occurrence.start, end: occurrence.end };
  }
  const dayOffset = countDaysBetween(
    toDateKey(original.start),
    toDateKey(edited.start),
  );
  const date = addDays(toDateKey(occurrence.start), dayOffset);
  return serializeRange(moveRangeToDate(parseRange(edited), date));
}
