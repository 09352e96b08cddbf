import type {
  BoardItem,
  DocumentContent,
  Player,
  Sport,
} from '../documents/types';
import { findByName, sortPlayers } from '../team/roster';
import {
  buildPositionTokens,
  getFormationLabel,
  isPositionToken,
} from './matchFormat';

export type MatchDay = DocumentContent<'matchSetup'>;

/** A rostered player, or a typed name with no `id`. */
export type Member = Omit<Player, 'id'> & { id?: string };

export interface Position {
  token: BoardItem;
  member?: Member;
}

/** Everyone that a match day knows, each in exactly one group. */
export interface Squad {
  sport: Sport;
  positions: Position[];
  subs: Member[];
  /** Rostered players who are available and not selected. */
  reserves: Member[];
  unavailable: Member[];
}

/** "Position 9: Kenji Sato", for a screen reader. */
export function describePosition({ token, member }: Position): string {
  const name =
    token.type === 'goalkeeper'
      ? 'Goalkeeper'
      : `Position ${getFormationLabel(token)}`;
  return `${name}: ${member?.name ?? 'vacant'}`;
}

export function listStarters({ positions }: Squad): Member[] {
  return positions.flatMap(position => position.member ?? []);
}

export function listMembers(squad: Squad): Member[] {
  const { subs, reserves, unavailable } = squad;
  return [...listStarters(squad), ...subs, ...reserves, ...unavailable];
}

/**
 * Joins the match day's names with the team's `players`. A listed name stays as it was
 * written, and follows its player by id through a rename. A starter whom no token names
 * takes a vacant position, else a seat on the bench.
 */
export function readSquad(
  matchDay: MatchDay,
  players: readonly Player[],
): Squad {
  const idsByName = new Map(Object.entries(matchDay.playerIdsByName ?? {}));
  const members: Member[] = [];
  /** The member for `name`, or none when they are already in a group. */
  const claimName = (name: string | undefined): Member[] => {
    if (!name) {
      return [];
    }
    const player =
      players.find(({ id }) => id === idsByName.get(name)) ??
      findByName(players, name);
    const member = { id: idsByName.get(name), ...player, name };
    if (
      findByName(members, name) ||
      members.some(({ id }) => id !== undefined && id === member.id)
    ) {
      return [];
    }
    members.push(member);
    return [member];
  };

  const storedTokens = matchDay.formationFrame.items.filter(isPositionToken);
  const tokens =
    storedTokens.length > 0 ? storedTokens : buildPositionTokens(matchDay);
  const namedPositions = tokens.map(token => ({
    token,
    member: claimName(token.playerName)[0],
  }));
  const unplacedStarters = matchDay.starters.flatMap(claimName);
  const positions = namedPositions.map(({ token, member }) => ({
    token,
    member: member ?? unplacedStarters.shift(),
  }));
  const subs = [...matchDay.subs.flatMap(claimName), ...unplacedStarters];
  const unavailable = (matchDay.unavailablePlayerIds ?? []).flatMap(playerId =>
    claimName(
      players.find(({ id }) => id === playerId)?.name ??
        [...idsByName].find(([, id]) => id === playerId)?.[0],
    ),
  );
  const reserves = sortPlayers(players).filter(
    player =>
      !members.some(({ id }) => id === player.id) &&
      !findByName(members, player.name),
  );
  return { sport: matchDay.sport, positions, subs, reserves, unavailable };
}
