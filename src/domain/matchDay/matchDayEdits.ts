import { createEmptyFrame } from '../board/frameEdits';
import { resolveBoard } from '../board/resolveBoard';
import type { Board, Frame, Player, Surface, Team } from '../documents/types';
import type { Formation } from '../formations/types';
import { isSameName } from '../team/roster';
import { carryOverMembers } from './carryOverMembers';
import {
  isPositionToken,
  buildPositionTokens,
  getMatchTeamSize,
  listMatchFormations,
} from './matchFormat';
import {
  listMembers,
  listStarters,
  readSquad,
  type Squad,
  type MatchDay,
} from './squad';
import { moveToGroup } from './squadEdits';
import { writeSquad } from './writeSquad';

export const MAX_SET_PIECE_COUNT = 20;
export const MAX_NOTES_LENGTH = 5000;

const HOCKEY_VARIANTS_BY_TEAM_SIZE: Record<number, Surface['variant']> = {
  5: 'rink',
  6: 'ice',
};

export type MatchDetails = Pick<
  MatchDay,
  'sport' | 'surface' | 'opponent' | 'date' | 'team' | 'teamId' | 'teamSize'
>;

export function getMatchTitle({
  opponent,
}: Pick<MatchDay, 'opponent'>): string {
  return `vs ${opponent}`;
}

export function getFormationBoard(matchDay: MatchDay): Board {
  const { sport, surface, formationFrame } = matchDay;
  return { sport, surface, frames: [formationFrame] };
}

/** The details that choosing `team` settles. A hockey team's size tells its surface. */
export function getTeamDetails({
  id,
  name,
  sport,
  size,
}: Team): Omit<MatchDetails, 'opponent' | 'date'> {
  const variant = HOCKEY_VARIANTS_BY_TEAM_SIZE[size] ?? 'field';
  return {
    sport,
    surface: sport === 'hockey' ? { variant } : undefined,
    team: name,
    teamId: id,
    teamSize: size,
  };
}

/** Rearranges the starters in `formation`. Those that it has no position for join the bench. */
export function setFormation<Stored extends MatchDay>(
  matchDay: Stored,
  players: readonly Player[],
  formation: Formation,
): Stored {
  const squad = readSquad(matchDay, players);
  const positions = carryOverMembers(
    squad.positions,
    buildPositionTokens(matchDay, formation).map(token => ({ token })),
  );
  const benched = listStarters(squad).filter(
    starter => !positions.some(({ member }) => member === starter),
  );
  const rearranged = writeSquad(
    { ...matchDay, formationName: formation.name },
    { ...squad, positions, subs: [...squad.subs, ...benched] },
  );
  // Lines and a carried ball follow the tokens that they are attached to.
  const [formationFrame = rearranged.formationFrame] = resolveBoard(
    getFormationBoard(rearranged),
  ).frames;
  return { ...rearranged, formationFrame };
}

/** A match day in the default formation for its sport and team size, with nobody selected. */
export function createMatchDay(details: MatchDetails): MatchDay {
  const matchDay = {
    ...details,
    formationFrame: createEmptyFrame(),
    starters: [],
    subs: [],
    notes: '',
  };
  return setFormation<MatchDay>(matchDay, [], listMatchFormations(details)[0]);
}

/** Applies `details`. A new team size or surface starts from its default formation. */
export function updateMatchDetails<Stored extends MatchDay>(
  matchDay: Stored,
  players: readonly Player[],
  details: MatchDetails,
): Stored {
  const updated = { ...matchDay, ...details };
  const hasSameShape =
    getMatchTeamSize(updated) === getMatchTeamSize(matchDay) &&
    updated.surface?.variant === matchDay.surface?.variant;
  return hasSameShape
    ? updated
    : setFormation(updated, players, listMatchFormations(updated)[0]);
}

/** Takes the frame from the board editor. A starter whose token was deleted joins the bench. */
export function setFormationFrame<Stored extends MatchDay>(
  matchDay: Stored,
  formationFrame: Frame,
): Stored {
  const listNames = ({ items }: Frame) =>
    items.filter(isPositionToken).flatMap(token => token.playerName ?? []);
  const formerNames = listNames(matchDay.formationFrame);
  const unplacedStarters = matchDay.starters.filter(
    name => !formerNames.includes(name),
  );
  const starters = [...listNames(formationFrame), ...unplacedStarters];
  const subs = [...matchDay.subs, ...matchDay.starters].filter(
    name => !starters.includes(name),
  );
  return { ...matchDay, formationFrame, starters, subs };
}

type MatchSummary = MatchDetails & { id: string; starters: string[] };

/** The same team's latest match day with a line-up, on or before the date of `current`. */
export function findPreviousMatchDay<Summary extends MatchSummary>(
  summaries: readonly Summary[],
  current: Omit<MatchSummary, 'starters'>,
): Summary | undefined {
  const isSameTeam = ({ teamId, team = '' }: Summary) =>
    teamId && current.teamId
      ? teamId === current.teamId
      : isSameName(team, current.team ?? '');
  return summaries
    .filter(
      summary =>
        summary.id !== current.id &&
        summary.sport === current.sport &&
        summary.date <= current.date &&
        summary.starters.length > 0 &&
        isSameTeam(summary),
    )
    .sort((first, second) => second.date.localeCompare(first.date))[0];
}

/** The fields that say who plays where. */
export function getLineUpFields(matchDay: MatchDay): Partial<MatchDay> {
  const { surface, teamSize, formationName, formationFrame } = matchDay;
  const { starters, subs, playerIdsByName, unavailablePlayerIds } = matchDay;
  return {
    surface,
    teamSize,
    formationName,
    formationFrame,
    starters,
    subs,
    playerIdsByName,
    unavailablePlayerIds,
  };
}

/** Takes the formation and line-up of `previous`, without those who are unavailable for this match. */
export function copyLineUp<Stored extends MatchDay>(
  matchDay: Stored,
  players: readonly Player[],
  previous: MatchDay,
): Stored {
  let squad: Squad = { ...readSquad(previous, players), unavailable: [] };
  for (const absentee of readSquad(matchDay, players).unavailable) {
    // The previous match day may list a rostered player under an earlier name.
    const isRostered = players.some(({ id }) => id === absentee.id);
    const listed = listMembers(squad).find(
      ({ id }) => isRostered && id === absentee.id,
    );
    squad = moveToGroup(squad, listed ?? absentee, 'unavailable');
  }
  return writeSquad({ ...matchDay, ...getLineUpFields(previous) }, squad);
}
