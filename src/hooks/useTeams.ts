import { useMemo } from 'react';
import type { Team } from '../domain/documents/types';
import {
  createTeamFilter,
  type TeamReference,
} from '../domain/team/teamFilter';
import { useDocumentSummaries } from './useDocumentSummaries';
import { usePreference } from './usePreference';

/** The active club's teams, by name. */
export function useTeams(): Team[] {
  const teams = useDocumentSummaries('team');
  return useMemo(
    () =>
      [...teams].sort((first, second) =>
        first.name.localeCompare(second.name, undefined, { numeric: true }),
      ),
    [teams],
  );
}

interface TeamFilter {
  /** The active club's teams that the coach chose. Empty means all. */
  myTeams: Team[];
  /** False only for what belongs to another of the active club's teams. */
  isMyTeam: (reference: TeamReference) => boolean;
}

/** The "My teams" preference, as a test for sessions, match days and events. */
export function useTeamFilter(): TeamFilter {
  const teams = useTeams();
  const [myTeamIds] = usePreference('myTeamIds');
  return useMemo(
    () => ({
      myTeams: teams.filter(team => myTeamIds.includes(team.id)),
      isMyTeam: createTeamFilter(teams, myTeamIds),
    }),
    [teams, myTeamIds],
  );
}

/** The team of a new event or plan: the only one in "My teams", or the club's only one. */
export function useDefaultTeam(): Team | undefined {
  const teams = useTeams();
  const { myTeams } = useTeamFilter();
  const candidates = myTeams.length > 0 ? myTeams : teams;
  return candidates.length === 1 ? candidates[0] : undefined;
}
