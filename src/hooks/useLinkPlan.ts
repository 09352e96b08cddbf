import { useCallback } from 'react';
import {
  attachPlan,
  getLinkedPlan,
  type Plan,
} from '../domain/calendar/planLinks';
import { useDocumentActions } from './useDocumentActions';

/**
 * Returns a function for a plan's screen to call after each save. It links the plan to
 * the event `eventId`, unless that event is deleted or already links a live plan.
 */
export function useLinkPlan(eventId: string | undefined): (plan: Plan) => void {
  const { getDocument, save } = useDocumentActions();
  return useCallback(
    plan => {
      const event = eventId ? getDocument('event', eventId) : undefined;
      const link = event && getLinkedPlan(event);
      if (event && !(link && getDocument(link.documentType, link.id))) {
        save(event, current => attachPlan(current, plan));
      }
    },
    [eventId, getDocument, save],
  );
}
