import type { CalendarDay } from '../domain/calendar/schedule';
import { calculateTeamLoads, type TeamLoad } from '../domain/calendar/weekLoad';
import { useDocumentSummaryMap } from './useDocumentSummaries';
import { useEventTeamResolver } from './useEventTeam';
import { useSessionResolver } from './useResolvedSession';

/** The planned load of each team on `days`, from the sessions that its trainings link. */
export function useTeamLoads(days: readonly CalendarDay[]): TeamLoad[] {
  const sessions = useDocumentSummaryMap('session');
  const resolveSession = useSessionResolver();
  const getTeam = useEventTeamResolver();
  return calculateTeamLoads(days, {
    getTeam,
    getPlannedLoad({ type, sessionId = '' }) {
      const session = type === 'training' && sessions.get(sessionId);
      return session ? resolveSession(session).plannedLoad : 0;
    },
  });
}
