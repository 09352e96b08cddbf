import type { Team } from '../documents/types';
import { isSameName } from './roster';

/** How a session, a match day or an event names its team: by id, or by a typed name. */
export interface TeamReference {
  teamId?: string;
  team?: string;
}

type NamedTeam = Pick<Team, 'id' | 'name'>;

/** The team with the reference's id, else the one with its typed name. */
export function findTeam<Found extends NamedTeam>(
  teams: readonly Found[],
  { teamId, team }: TeamReference,
): Found | undefined {
  return (
    teams.find(({ id }) => id === teamId) ??
    (team ? teams.find(({ name }) => isSameName(name, team)) : undefined)
  );
}

/** The team's current name, else the name stored with the reference, else ''. */
export function getTeamName(
  teams: readonly NamedTeam[],
  reference: TeamReference,
): string {
  return findTeam(teams, reference)?.name ?? reference.team ?? '';
}

/**
 * The "My teams" test. It hides only what belongs to another of the club's `teams`, so
 * club-wide items stay. With none of `teams` chosen, everything passes.
 */
export function createTeamFilter(
  teams: readonly NamedTeam[],
  myTeamIds: readonly string[],
): (reference: TeamReference) => boolean {
  if (!teams.some(({ id }) => myTeamIds.includes(id))) {
    return () => true;
  }
  return reference => {
    const team = findTeam(teams, reference);
    return !team || myTeamIds.includes(team.id);
  };
}
