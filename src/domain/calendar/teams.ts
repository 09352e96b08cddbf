import { foldText } from '../text';

/** The team of an event or a plan: a club team, a typed name, or neither. */
export interface TeamAssignment {
  team?: string;
  teamId?: string;
}

export interface EventTeam {
  /** Equal for the same team. It is empty for no team. */
  key: string;
  name: string;
}

export const NO_TEAM: EventTeam = { key: '', name: '' };

/** Returns the first of `assignments` that names a team, under that team's current name. */
export function resolveTeam(
  assignments: (TeamAssignment | undefined)[],
  findTeamName: (teamId: string) => string | undefined,
): EventTeam {
  for (const assignment of assignments) {
    const name =
      (assignment?.teamId && findTeamName(assignment.teamId)) ||
      assignment?.team;
    if (name) {
      return { key: foldText(name), name };
    }
  }
  return NO_TEAM;
}
