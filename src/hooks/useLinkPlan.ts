import { useCallback, useRef } from 'react';
import { attachPlan, type Plan } from '../domain/calendar/planLinks';
import { useDocument } from './useDocument';
import { useDocumentActions } from './useDocumentActions';
import { useEventPlan } from './useEventPlan';

/**
 * Returns a function for a plan's screen to call after each save. It links the plan to
 * the event `eventId`, once, if that event had no live plan when the screen opened.
 */
export function useLinkPlan(eventId: string | undefined): (plan: Plan) => void {
  const { save } = useDocumentActions();
  const event = useDocument('event', eventId);
  const linkedPlan = useEventPlan(event).plan;
  const isLinkedRef = useRef(linkedPlan !== undefined);
  return useCallback(
    plan => {
      if (event && !isLinkedRef.current) {
        isLinkedRef.current = save(event, current => attachPlan(current, plan));
      }
    },
    [event, save],
  );
}
