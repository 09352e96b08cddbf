import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { getLinkedPlan, type Plan } from '../domain/calendar/planLinks';
import {
  getEventTeamName,
  toEventTeam,
  type EventTeam,
} from '../domain/calendar/teams';
import type { CalendarEvent } from '../domain/documents/types';
import {
  useDocumentSummaries,
  useDocumentSummaryMap,
} from './useDocumentSummaries';

const toCachedEventTeam = weakMapMemoize(toEventTeam);

/** The name of the event's team, or else of its plan's. It is empty for no team. */
export function useEventTeamName(
  event: CalendarEvent,
  plan: Plan | undefined,
): string {
  const teams = useDocumentSummaries('team');
  return getEventTeamName(teams, event, plan);
}

/** `useEventTeamName` for many events. It reads the summaries of all plans. */
export function useEventTeamResolver(): (event: CalendarEvent) => EventTeam {
  const teams = useDocumentSummaries('team');
  const sessions = useDocumentSummaryMap('session');
  const matchSetups = useDocumentSummaryMap('matchSetup');
  return useCallback(
    event => {
      const planId = getLinkedPlan(event)?.id ?? '';
      const plan = sessions.get(planId) ?? matchSetups.get(planId);
      return toCachedEventTeam(getEventTeamName(teams, event, plan));
    },
    [teams, sessions, matchSetups],
  );
}
