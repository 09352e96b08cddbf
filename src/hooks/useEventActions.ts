import { v4 as createUuid } from 'uuid';
import {
  applyEventFormValues,
  type EventFormValues,
  type PlanChoice,
} from '../domain/calendar/eventForm';
import {
  attachPlan,
  findLinkedEvents,
  getLinkedPlan,
  getTimesOnDate,
  listPlanDateChanges,
  PLAN_TYPES,
  type Plan,
  type PlanType,
} from '../domain/calendar/planLinks';
import {
  applySeriesEdit,
  expandRecurrence,
  findFollowingEvents,
  type RecurrenceScope,
} from '../domain/calendar/recurrence';
import { getContent } from '../domain/documents/content';
import type { CalendarEvent } from '../domain/documents/types';
import { copySessionToDate } from '../domain/session/createSession';
import { formatCount } from '../domain/text';
import { toDateKey } from '../domain/time';
import { useDocumentActions } from './useDocumentActions';
import { useDocumentSummaries } from './useDocumentSummaries';
import type { DraftActions } from './useDraft';

export interface SavedEventForm {
  event: CalendarEvent;
  /** The number of events written, repeats and later events included. */
  eventCount: number;
  /** Set when the coach asked for a new plan, which its own screen creates. */
  newPlanType?: PlanType;
}

/** Writes to events that also reach their series and their plans. */
export function useEventActions() {
  const events = useDocumentSummaries('event');
  const actions = useDocumentActions();

  function listAffectedLaterEvents(
    event: CalendarEvent,
    scope: RecurrenceScope,
  ) {
    return scope === 'following' ? findFollowingEvents(events, event) : [];
  }

  function updatePlanDates(changedEvents: CalendarEvent[]) {
    for (const change of listPlanDateChanges(events, changedEvents)) {
      const plan = actions.getDocument(change.documentType, change.id);
      if (plan && plan.date !== change.date) {
        actions.save(plan, { date: change.date });
      }
    }
  }

  /** Saves a copy of the session `sessionId` for the date and the team of `event`. */
  function copySession(event: CalendarEvent, sessionId: string) {
    const source = actions.getDocument('session', sessionId);
    if (!source) {
      return undefined;
    }
    const copy = copySessionToDate(source, toDateKey(event.start));
    const { team = '', teamId } = event.team || event.teamId ? event : copy;
    return actions.create('session', { ...copy, team, teamId });
  }

  /** Links an existing plan, a copy of a session, or none. Returns the linked plan. */
  function choosePlan(event: CalendarEvent, choice: PlanChoice) {
    const planType = PLAN_TYPES[event.type];
    if (!planType || choice.kind === 'none' || choice.kind === 'new') {
      return undefined;
    }
    const plan =
      choice.kind === 'copy'
        ? copySession(event, choice.planId)
        : actions.getDocument(planType, choice.planId);
    if (!plan || !actions.save(event, current => attachPlan(current, plan))) {
      return undefined;
    }
    updatePlanDates([attachPlan(event, plan)]);
    return plan;
  }

  /** `original` is the event as the editor opened it. Returns undefined when storage fails. */
  function saveForm(
    draft: Pick<DraftActions<'event'>, 'save'>,
    original: CalendarEvent,
    values: EventFormValues,
    scope: RecurrenceScope,
  ): SavedEventForm | undefined {
    const edited = applyEventFormValues(original, values);
    const content = getContent(edited);
    const [first = content, ...repeats] = values.isRepeating
      ? expandRecurrence(content, values, createUuid())
      : [content];
    const link = getLinkedPlan(first);
    const plan = link && actions.getDocument(link.documentType, link.id);
    const event = draft.save(plan ? attachPlan(first, plan) : first);
    if (!event || (event.deleted && !actions.restore(event))) {
      return undefined;
    }

    const laterEvents = listAffectedLaterEvents(original, scope);
    const applyEdit = (later: CalendarEvent) =>
      applySeriesEdit(later, original, edited);
    if (
      !actions.createMany('event', repeats) ||
      !actions.saveMany(laterEvents, applyEdit)
    ) {
      return undefined;
    }
    updatePlanDates([event, ...laterEvents.map(applyEdit)]);
    if (values.plan.kind === 'copy') {
      choosePlan(event, values.plan);
    }
    return {
      event,
      eventCount: 1 + repeats.length + laterEvents.length,
      newPlanType:
        values.plan.kind === 'new' ? PLAN_TYPES[event.type] : undefined,
    };
  }

  /** Moves the event of `plan` to the plan's date, if it has exactly one. Returns whether it moved. */
  function moveEventToPlanDate(plan: Pick<Plan, 'id' | 'date'>): boolean {
    const [event, ...others] = findLinkedEvents(events, plan.id);
    if (!event || others.length > 0 || toDateKey(event.start) === plan.date) {
      return false;
    }
    return actions.save(event, getTimesOnDate(event, plan.date));
  }

  /** Deletes with one Undo. Linked plans stay. */
  function deleteEvent(event: CalendarEvent, scope: RecurrenceScope): boolean {
    const deleted = [event, ...listAffectedLaterEvents(event, scope)];
    const subject =
      deleted.length > 1 ? formatCount(deleted.length, 'event') : 'Event';
    return actions.remove(deleted, `${subject} deleted`);
  }

  return {
    saveForm,
    choosePlan,
    moveEventToPlanDate,
    deleteEvent,
    countFollowing: (event: CalendarEvent) =>
      findFollowingEvents(events, event).length,
  };
}
