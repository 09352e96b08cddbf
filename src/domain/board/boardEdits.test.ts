import {
  createCrowdedBoard,
  createTwoPlayerBoard,
  getItem,
  listLines,
  OPEN_SPACE,
  PASSER,
  withLine,
} from '../../../test/boards';
import { applyFormation, mirrorBoard } from './boardEdits';
import { addFrame } from './frameEdits';

const createSlot = (label, x, type = 'playerA') => ({ type, label, x, y: 0.5 });

it('mirrors tokens and lines across the long axis', () => {
  const board = mirrorBoard(
    withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE),
  );
  expect(listLines(board, 0)[0]).toMatchObject({
    x: 0.5,
    y: 0.7,
    x2: 0.2,
    y2: 0.6,
  });
});

describe('applyFormation', () => {
  it('moves the player with the label of a slot, so that the change animates', () => {
    const { board } = applyFormation(
      addFrame(createTwoPlayerBoard()).board,
      1,
      [createSlot('7', 0.4), createSlot('2', 0.9)],
    );
    expect(getItem(board, 1, 'receiver')).toMatchObject({ label: '2', x: 0.9 });
  });

  it('adds the missing players', () => {
    const slots = [
      createSlot('1', 0.1),
      createSlot('2', 0.2),
      createSlot('3', 0.3),
    ];
    expect(
      applyFormation(createTwoPlayerBoard(), 0, slots).board.frames[0].items,
    ).toHaveLength(3);
  });

  it('removes the surplus players of the team', () => {
    const { board } = applyFormation(createTwoPlayerBoard(), 0, [
      createSlot('1', 0.1),
    ]);
    expect(getItem(board, 0, 'receiver')).toBeUndefined();
  });

  it('leaves the other team alone', () => {
    const { board } = applyFormation(createTwoPlayerBoard(), 0, [
      createSlot('1', 0.1, 'playerB'),
    ]);
    expect(getItem(board, 0, 'passer')).toMatchObject(PASSER);
  });

  it('refuses a formation that exceeds the item limit', () => {
    const board = createCrowdedBoard(60);
    expect(
      applyFormation(board, 0, [createSlot('1', 0.1, 'goalkeeper')]),
    ).toEqual({ board, refusal: 'itemLimit' });
  });
});
