import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { getLinkedPlan, type Plan } from '../domain/calendar/planLinks';
import {
  resolveTeamName,
  toEventTeam,
  type EventTeam,
} from '../domain/calendar/teams';
import type { CalendarEvent } from '../domain/documents/types';
import { useDocumentSummaryMap } from './useDocumentSummaries';

const toCachedEventTeam = weakMapMemoize(toEventTeam);

/** The name of the event's team, or else of its plan's. It is empty for no team. */
export function useEventTeamName(
  event: CalendarEvent,
  plan: Plan | undefined,
): string {
  const teams = useDocumentSummaryMap('team');
  return resolveTeamName([event, plan], id => teams.get(id)?.name);
}

/** `useEventTeamName` for many events. It reads the summaries of all plans. */
export function useEventTeamResolver(): (event: CalendarEvent) => EventTeam {
  const teams = useDocumentSummaryMap('team');
  const sessions = useDocumentSummaryMap('session');
  const matchSetups = useDocumentSummaryMap('matchSetup');
  return useCallback(
    event => {
      const planId = getLinkedPlan(event)?.id ?? '';
      const plan = sessions.get(planId) ?? matchSetups.get(planId);
      return toCachedEventTeam(
        resolveTeamName([event, plan], id => teams.get(id)?.name),
      );
    },
    [teams, sessions, matchSetups],
  );
}
