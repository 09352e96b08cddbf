import moment from 'moment';
import {
  array,
  boolean,
  date,
  mixed,
  number,
  object,
  string,
  type ObjectSchema,
} from 'yup';
import type { CalendarEvent, DocumentContent } from '../documents/types';
import { collapseWhitespace, MAX_TITLE_LENGTH } from '../text';
import { parseDateKey, toDateKey, type DateKey } from '../time';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  parseRange,
  serializeRange,
  type TimeRange,
} from './dates';
import { EVENT_TYPE_LABELS, EVENT_TYPES, type EventType } from './eventTypes';
import { getLinkedPlan, hasOwnTitle, setLinkedPlan } from './planLinks';
import {
  listOccurrenceDates,
  MAX_RECURRENCE_DAYS,
  type WeeklyRule,
} from './recurrence';

const MAX_LOCATION_LENGTH = 120;
const MAX_EVENT_NOTES_LENGTH = 5000;

const DEFAULT_START_HOUR = 18;
const DEFAULT_DURATION_MIN = 90;
const DEFAULT_REPEAT_WEEKS = 12;

/** The plan that an event gets when it is saved. `copy` duplicates the session `planId`. */
export type PlanChoice =
  | { kind: 'none' }
  | { kind: 'new' }
  | { kind: 'existing' | 'copy'; planId: string };

export const NO_PLAN: PlanChoice = { kind: 'none' };

export interface EventFormValues extends TimeRange, WeeklyRule {
  type: EventType;
  /** Blank stands for the type's name. */
  title: string;
  location: string;
  notes: string;
  team: string;
  teamId?: string;
  plan: PlanChoice;
  isRepeating: boolean;
}

/** Returns the problem with a repeat that starts on `firstDate`, in the coach's words. */
export function findRepeatError(
  firstDate: DateKey,
  rule: WeeklyRule,
): { path: keyof WeeklyRule; message: string } | undefined {
  const dayCount = countDaysBetween(firstDate, rule.untilDate);
  if (rule.weekdays.length === 0) {
    return { path: 'weekdays', message: 'Choose at least one day.' };
  }
  if (dayCount <= 0) {
    return { path: 'untilDate', message: 'Choose a date after the start.' };
  }
  if (dayCount > MAX_RECURRENCE_DAYS) {
    return {
      path: 'untilDate',
      message: 'An event can repeat for up to a year.',
    };
  }
  if (listOccurrenceDates(firstDate, rule).length === 0) {
    return {
      path: 'untilDate',
      message: 'None of the chosen days comes before this date.',
    };
  }
  return undefined;
}

function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .max(maxLength, `Use up to ${maxLength} characters.`);
}

export const eventFormSchema: ObjectSchema<EventFormValues> = object({
  type: string().oneOf(EVENT_TYPES).required(),
  title: createTextSchema(MAX_TITLE_LENGTH).transform(collapseWhitespace),
  start: date().required(),
  end: date()
    .required()
    .test(
      'is-after-start',
      'The end must be after the start.',
      (end, { parent }) => end > parent.start,
    ),
  location: createTextSchema(MAX_LOCATION_LENGTH).transform(collapseWhitespace),
  notes: createTextSchema(MAX_EVENT_NOTES_LENGTH).trim(),
  team: createTextSchema(MAX_TITLE_LENGTH).transform(collapseWhitespace),
  teamId: string(),
  plan: mixed<PlanChoice>().required(),
  isRepeating: boolean().required(),
  weekdays: array(number().required()).required(),
  untilDate: string().required(),
}).test('is-valid-repeat', (values, { createError }) => {
  const error =
    values.isRepeating && findRepeatError(toDateKey(values.start), values);
  return error ? createError(error) : true;
});

/** 18:00 on `dateKey`, or the next full hour if that time has passed today. */
export function getDefaultRange(dateKey: DateKey, nowMs: number): TimeRange {
  const isToday = dateKey === toDateKey(nowMs);
  const nextHour = Math.min(moment(nowMs).hour() + 1, 23);
  const start = moment(parseDateKey(dateKey)).hour(
    isToday ? Math.max(nextHour, DEFAULT_START_HOUR) : DEFAULT_START_HOUR,
  );
  return {
    start: start.toDate(),
    end: start.clone().add(DEFAULT_DURATION_MIN, 'minutes').toDate(),
  };
}

/** Returns the content of a new training at the default time of `dateKey`. */
export function createEvent(
  dateKey: DateKey,
  nowMs: number,
): DocumentContent<'event'> {
  return {
    ...serializeRange(getDefaultRange(dateKey, nowMs)),
    type: 'training',
    title: EVENT_TYPE_LABELS.training,
    location: '',
  };
}

export function getDefaultRule(start: Date): WeeklyRule {
  const firstDate = toDateKey(start);
  return {
    weekdays: [getWeekday(firstDate)],
    untilDate: addDays(firstDate, DEFAULT_REPEAT_WEEKS * DAYS_PER_WEEK),
  };
}

export function toEventFormValues(
  event: DocumentContent<'event'>,
): EventFormValues {
  const range = parseRange(event);
  const planId = getLinkedPlan(event)?.id;
  return {
    ...range,
    ...getDefaultRule(range.start),
    type: event.type,
    title: hasOwnTitle(event) ? event.title : '',
    location: event.location,
    notes: event.notes ?? '',
    team: event.team ?? '',
    teamId: event.teamId,
    plan: planId ? { kind: 'existing', planId } : NO_PLAN,
    isRepeating: false,
  };
}

/** Returns `event` with the form's values. A plan that does not exist yet is not linked. */
export function applyEventFormValues(
  event: CalendarEvent,
  values: EventFormValues,
): CalendarEvent {
  const { type, title, location, notes, team, teamId, plan } = values;
  return setLinkedPlan(
    {
      ...event,
      ...serializeRange(values),
      type,
      title: title || EVENT_TYPE_LABELS[type],
      location,
      notes: notes || undefined,
      team: team || undefined,
      teamId,
    },
    plan.kind === 'existing' ? plan.planId : undefined,
  );
}
