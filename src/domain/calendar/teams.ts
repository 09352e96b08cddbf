import type { Team } from '../documents/types';
import { getTitleSortKey, sortByKey } from '../sorting';
import { getTeamName, type TeamReference } from '../team/teamFilter';
import { foldText } from '../text';

const LAST_SORT_KEY = '\uffff';

export interface EventTeam {
  /** The folded name, so that a typed name matches the club team. It is empty for no team. */
  key: string;
  name: string;
}

/** Returns the name of the event's team, or else of its plan's. It is empty for no team. */
export function getEventTeamName(
  teams: readonly Team[],
  event: TeamReference,
  plan: TeamReference = {},
): string {
  return getTeamName(teams, event) || getTeamName(teams, plan);
}

export function toEventTeam(name: string): EventTeam {
  return { key: foldText(name), name };
}

/** Returns each of `teams` once, by name, with no team last. */
export function listDistinctTeams(teams: readonly EventTeam[]): EventTeam[] {
  const teamsByKey = new Map(teams.map(team => [team.key, team]));
  return sortByKey([...teamsByKey.values()], ({ name }) =>
    name ? getTitleSortKey(name) : LAST_SORT_KEY,
  );
}
