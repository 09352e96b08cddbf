import type { Board, BoardItem, LineStyle } from '../documents/types';
import { SPORT_LABELS } from '../sports';
import { isPlayer } from './items';

/** The first style that a board uses names its theme. */
const THEMES: readonly (readonly [LineStyle, string])[] = [
  ['screen', 'Screening'],
  ['shot', 'Finishing'],
  ['pass', 'Passing'],
  ['handOff', 'Passing'],
  ['dribble', 'Dribbling'],
  ['run', 'Movement'],
];

function countItems(
  board: Board,
  isMatch: (item: BoardItem) => boolean,
): number {
  return Math.max(
    0,
    ...board.frames.map(frame => frame.items.filter(isMatch).length),
  );
}

/** The largest number of players in any frame. */
export function countPlayers(board: Board): number {
  return countItems(board, isPlayer);
}

/** A title from what is drawn, such as "Finishing 3 v 2" or "Passing for 4 players". */
export function suggestTitle(board: Board): string {
  const theme =
    THEMES.find(
      ([lineStyle]) =>
        countItems(board, item => item.lineStyle === lineStyle) > 0,
    )?.[1] ?? `${SPORT_LABELS[board.sport]} drill`;
  const teamACount = countItems(board, item => item.type === 'playerA');
  const teamBCount = countItems(board, item => item.type === 'playerB');
  if (teamACount > 0 && teamBCount > 0) {
    return `${theme} ${teamACount} v ${teamBCount}`;
  }
  const playerCount = teamACount + teamBCount;
  return playerCount > 1 ? `${theme} for ${playerCount} players` : theme;
}
