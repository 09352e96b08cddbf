import type { Player } from '../documents/types';
import { foldText } from '../text';

export const MAX_PLAYER_COUNT = 60;
export const MAX_PLAYER_NAME_LENGTH = 80;
export const MAX_SHIRT_NUMBER = 999;
export const MAX_POSITION_LENGTH = 30;
export const MAX_TEAM_SIZE = 11;

export type PlayerFields = Omit<Player, 'id'>;

/** Ignores letter case and accents. */
export function isSameName(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}

export function findByName<Named extends { name: string }>(
  players: readonly Named[],
  name: string,
): Named | undefined {
  return players.find(player => isSameName(player.name, name));
}

/**
 * Adds `additions` to the roster. One whose name is already there updates that player and
 * keeps their id, so that pasting a newer list does not detach line-ups.
 */
export function mergePlayers(
  players: readonly Player[],
  additions: readonly PlayerFields[],
  createId: () => string,
): Player[] {
  const updatedPlayers = players.map(player => {
    const update = findByName(additions, player.name);
    return {
      ...player,
      number: update?.number ?? player.number,
      position: update?.position ?? player.position,
    };
  });
  const newPlayers = additions
    .filter(addition => !findByName(players, addition.name))
    .map(addition => ({ ...addition, id: createId() }));
  return [...updatedPlayers, ...newPlayers];
}

/** By shirt number, then those without one by name. */
export function sortPlayers<Sorted extends PlayerFields>(
  players: readonly Sorted[],
): Sorted[] {
  const getRank = (player: Sorted) => player.number ?? MAX_SHIRT_NUMBER + 1;
  return [...players].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.name.localeCompare(second.name),
  );
}
