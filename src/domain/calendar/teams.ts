import { foldText } from '../text';

/** The team of an event or a plan: a club team, a typed name, or neither. */
export interface TeamAssignment {
  team?: string;
  teamId?: string;
}

export interface EventTeam {
  /** The folded name, so that a typed name matches the club team. It is empty for no team. */
  key: string;
  name: string;
}

/** Returns the first of `assignments` that names a team, under that team's current name. */
export function resolveTeamName(
  assignments: (TeamAssignment | undefined)[],
  findTeamName: (teamId: string) => string | undefined,
): string {
  for (const assignment of assignments) {
    const name =
      (assignment?.teamId && findTeamName(assignment.teamId)) ||
      assignment?.team;
    if (name) {
      return name;
    }
  }
  return '';
}

export function toEventTeam(name: string): EventTeam {
  return { key: foldText(name), name };
}

/** Returns each of `teams` once, by name, with no team last. */
export function listDistinctTeams(teams: readonly EventTeam[]): EventTeam[] {
  return [...new Map(teams.map(team => [team.key, team])).values()].sort(
    (first, second) =>
      Number(!first.key) - Number(!second.key) ||
      first.key.localeCompare(second.key, undefined, { numeric: true }),
  );
}
