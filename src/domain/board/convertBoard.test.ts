import {
  createTwoPlayerBoard,
  FAR_SPACE,
  getItem,
  GOAL_MOUTH,
  listLines,
  PASSER,
  withLine,
  withToken,
} from '../../../test/boards';
import { convertToMeters, getSurfaceGeometry } from '../surfaces/geometry';
import { findGoalAt } from '../surfaces/goals';
import { getViewBounds } from '../surfaces/viewport';
import { adaptSurface, convertBoard } from './convertBoard';
import { getEndPoint } from './items';

it.each([
  ['basketball', {}],
  ['handball', {}],
  ['hockey', { variant: 'ice' }],
])('keeps a shot in the goal in %s', (sport, surface) => {
  const board = convertBoard(
    withLine(createTwoPlayerBoard(), 'shot', PASSER, GOAL_MOUTH),
    sport,
    surface,
  );
  expect(
    findGoalAt(
      getSurfaceGeometry(sport, surface),
      getEndPoint(listLines(board, 0)[0]),
    ),
  ).toBeDefined();
});

it('moves nothing when the half view already holds every item', () => {
  const board = createTwoPlayerBoard();
  expect(convertBoard(board, 'football', { view: 'half' }).frames).toEqual(
    board.frames,
  );
});

it('brings an item of the far half into the half view', () => {
  const geometry = getSurfaceGeometry('football', { view: 'half' });
  const board = convertBoard(
    withToken(createTwoPlayerBoard(), 'cone', FAR_SPACE, 'cone'),
    'football',
    { view: 'half' },
  );
  expect(convertToMeters(geometry, getItem(board, 0, 'cone')).x).toBeLessThan(
    getViewBounds(geometry).maxX,
  );
});

it('drops the hockey variant for another sport', () => {
  expect(
    adaptSurface({ view: 'half', variant: 'ice' }, 'futsal', 'rink'),
  ).toEqual({ view: 'half' });
});
