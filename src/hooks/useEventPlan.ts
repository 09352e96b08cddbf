import { useNavigation } from '@react-navigation/native';
import {
  getEventTitle,
  getLinkedPlan,
  type Plan,
  type PlanType,
} from '../domain/calendar/planLinks';
import type { CalendarEvent } from '../domain/documents/types';
import { toDateKey } from '../domain/time';
import type {
  PlanRouteName,
  RootParameters,
} from '../navigators/routeParameters';
import { useDocument } from './useDocument';

export type PlanRouteParameters = RootParameters['SessionBuilder'] &
  RootParameters['MatchDay'];

/** The plan that `event` links. It is undefined when there is no link, or when `isDeleted`. */
export function useEventPlan(event: CalendarEvent | undefined) {
  const reference = event && getLinkedPlan(event);
  const plan = useDocument(reference?.documentType ?? 'session', reference?.id);
  return { plan, isDeleted: reference !== undefined && plan === undefined };
}

export function useEventTitle(event: CalendarEvent | undefined): string {
  const { plan } = useEventPlan(event);
  return event ? getEventTitle(event, plan) : '';
}

/** Returns the route that shows the plan `planId` of `event`, or starts one when it is undefined. */
export function getPlanRoute(
  event: CalendarEvent,
  planType: PlanType,
  planId?: string,
): [name: PlanRouteName, params: PlanRouteParameters] {
  const context = planId
    ? { eventId: event.id }
    : { eventId: event.id, date: toDateKey(event.start), teamId: event.teamId };
  return planType === 'session'
    ? ['SessionBuilder', { ...context, sessionId: planId }]
    : ['MatchDay', { ...context, matchSetupId: planId }];
}

/** Returns a function that opens an event's plan, or its details when it has none. */
export function useOpenEvent() {
  const navigation = useNavigation();
  return (event: CalendarEvent, plan: Plan | undefined) =>
    plan
      ? navigation.navigate(...getPlanRoute(event, plan.documentType, plan.id))
      : navigation.navigate('EventDetails', { eventId: event.id });
}
