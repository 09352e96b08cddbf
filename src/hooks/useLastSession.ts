import { useMemo } from 'react';
import { findLastSession } from '../domain/calendar/suggestions';
import type { TrainingSession } from '../domain/documents/types';
import { findTeam, type TeamReference } from '../domain/team/teamFilter';
import type { DateKey } from '../domain/time';
import { useDocumentSummaries } from './useDocumentSummaries';

/** The session that "Copy last session" copies for a training on `date`. */
export function useLastSession(
  date: DateKey,
  { team, teamId }: TeamReference,
): TrainingSession | undefined {
  const sessions = useDocumentSummaries('session');
  const sport = findTeam(useDocumentSummaries('team'), { team, teamId })?.sport;
  return useMemo(
    () => findLastSession(sessions, date, { team, teamId, sport }),
    [sessions, date, team, teamId, sport],
  );
}
