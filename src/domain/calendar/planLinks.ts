import type { MatchSetupSummary } from '../documents/summary';
import type {
  CalendarEvent,
  DocumentContent,
  TrainingSession,
} from '../documents/types';
import { getMatchTitle } from '../matchDay/matchDayEdits';
import { sortByKey } from '../sorting';
import { MAX_TITLE_LENGTH, truncateText } from '../text';
import { toDateKey, type DateKey } from '../time';
import { moveRangeToDate, parseRange, serializeRange } from './dates';
import { EVENT_TYPE_LABELS, type EventType } from './eventTypes';

/** What an event can link to. */
export type Plan = TrainingSession | MatchSetupSummary;
export type PlanType = Plan['documentType'];

export interface PlanReference {
  documentType: PlanType;
  id: string;
}

type LinkFields = Pick<CalendarEvent, 'type' | 'sessionId' | 'matchSetupId'>;

export const PLAN_TYPES: Record<EventType, PlanType | undefined> = {
  training: 'session',
  game: 'matchSetup',
  meeting: undefined,
};

export const PLAN_NOUNS: Record<PlanType, string> = {
  session: 'session',
  matchSetup: 'match day',
};

/** A link that does not suit the event's type is ignored. */
export function getLinkedPlan(event: LinkFields): PlanReference | undefined {
  const documentType = PLAN_TYPES[event.type];
  const id = documentType === 'session' ? event.sessionId : event.matchSetupId;
  return documentType && id ? { documentType, id } : undefined;
}

/** Returns `event` linked to the plan `planId` of its type, or to none. */
export function setLinkedPlan<Event extends LinkFields>(
  event: Event,
  planId: string | undefined,
): Event {
  return {
    ...event,
    sessionId: event.type === 'training' ? planId : undefined,
    matchSetupId: event.type === 'game' ? planId : undefined,
  };
}

export function getPlanTitle(plan: Plan): string {
  return plan.documentType === 'session'
    ? plan.title
    : truncateText(getMatchTitle(plan), MAX_TITLE_LENGTH);
}

/** An event with no title of its own stores its type's label, and shows its plan's title. */
export function getEventTitle(
  event: Pick<CalendarEvent, 'type' | 'title'>,
  plan: Plan | undefined,
): string {
  return plan && !hasOwnTitle(event) ? getPlanTitle(plan) : event.title;
}

export function hasOwnTitle(
  event: Pick<CalendarEvent, 'type' | 'title'>,
): boolean {
  return event.title !== EVENT_TYPE_LABELS[event.type];
}

/** Links `plan`. An event with no team takes the plan's. */
export function attachPlan<Event extends DocumentContent<'event'>>(
  event: Event,
  plan: Plan,
): Event {
  const type = plan.documentType === 'session' ? 'training' : 'game';
  const { team, teamId } = event.team || event.teamId ? event : plan;
  return setLinkedPlan(
    {
      ...event,
      type,
      title: hasOwnTitle(event) ? event.title : EVENT_TYPE_LABELS[type],
      team: team || undefined,
      teamId,
    },
    plan.id,
  );
}

/** Returns the events that link `planId`, earliest first. Conflict copies do not count. */
export function findLinkedEvents(
  events: readonly CalendarEvent[],
  planId: string,
): CalendarEvent[] {
  const linkedEvents = events.filter(
    event =>
      (event.sessionId === planId || event.matchSetupId === planId) &&
      !event.conflictSourceId,
  );
  return sortByKey(linkedEvents, event => Date.parse(event.start));
}

/** Returns the times that `event` has on `date`. */
export function getTimesOnDate(event: CalendarEvent, date: DateKey) {
  return serializeRange(moveRangeToDate(parseRange(event), date));
}

export interface PlanDateChange extends PlanReference {
  date: DateKey;
}

/**
 * Returns the plans that follow their event when `changedEvents` are saved over
 * `storedEvents`: those whose only event moved to another date or is newly linked.
 */
export function listPlanDateChanges(
  storedEvents: readonly CalendarEvent[],
  changedEvents: readonly CalendarEvent[],
): PlanDateChange[] {
  const storedById = new Map(storedEvents.map(event => [event.id, event]));
  const savedById = new Map(storedById);
  changedEvents.forEach(event => savedById.set(event.id, event));
  const savedEvents = [...savedById.values()];

  return changedEvents.flatMap(event => {
    const plan = getLinkedPlan(event);
    if (!plan) {
      return [];
    }
    const date = toDateKey(event.start);
    const stored = storedById.get(event.id);
    const isUnchanged =
      stored !== undefined &&
      getLinkedPlan(stored)?.id === plan.id &&
      toDateKey(stored.start) === date;
    const isShared = findLinkedEvents(savedEvents, plan.id).some(
      linkedEvent => linkedEvent.id !== event.id,
    );
    return isUnchanged || isShared ? [] : [{ ...plan, date }];
  });
}
