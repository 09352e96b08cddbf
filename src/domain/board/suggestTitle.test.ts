import {
  createTwoPlayerBoard,
  FAR_SPACE,
  GOAL_MOUTH,
  PASSER,
  RECEIVER,
  withLine,
  withToken,
} from '../../../test/boards';
import { createEmptyBoard } from './frameEdits';
import { suggestTitle } from './suggestTitle';

it('names an empty board after its sport', () => {
  expect(suggestTitle(createEmptyBoard('futsal'))).toBe('Futsal drill');
});

it('counts the players of an unopposed drill', () => {
  expect(
    suggestTitle(withLine(createTwoPlayerBoard(), 'pass', PASSER, RECEIVER)),
  ).toBe('Passing for 2 players');
});

it('gives the sides of an opposed drill', () => {
  const board = withToken(
    createTwoPlayerBoard(),
    'rival',
    FAR_SPACE,
    'playerB',
  );
  expect(suggestTitle(withLine(board, 'shot', PASSER, GOAL_MOUTH))).toBe(
    'Finishing 2 v 1',
  );
});
