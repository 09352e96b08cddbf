import {
  createCrowdedBoard,
  createTwoPlayerBoard,
  FAR_SPACE,
  getItem,
  listBalls,
  listLines,
  OPEN_SPACE,
  PASSER,
  RECEIVER,
  withLine,
  withToken,
} from '../../../test/boards';
import { addFrame, createEmptyBoard } from './frameEdits';
import {
  addToken,
  duplicateItem,
  moveItem,
  removeItem,
  resizeZone,
  updateItemAppearance,
} from './itemEdits';

const addFrames = (board, count) =>
  count === 0 ? board : addFrames(addFrame(board).board, count - 1);

describe('addToken', () => {
  it('numbers each team from 1', () => {
    const board = withToken(
      createTwoPlayerBoard(),
      'rival',
      FAR_SPACE,
      'playerB',
    );
    expect(board.frames[0].items.map(item => item.label)).toEqual([
      '1',
      '2',
      '1',
    ]);
  });

  it('reuses the number of a removed player', () => {
    const board = removeItem(createTwoPlayerBoard(), 0, 'passer');
    expect(getItem(withToken(board, 'new', FAR_SPACE), 0, 'new').label).toBe(
      '1',
    );
  });

  it('labels basketball defenders with an X', () => {
    const board = withToken(
      createEmptyBoard('basketball'),
      'rival',
      PASSER,
      'playerB',
    );
    expect(getItem(board, 0, 'rival').label).toBe('X1');
  });

  it('gives a ball to the player that it is dropped on', () => {
    const board = withToken(
      createTwoPlayerBoard(),
      'ball',
      { x: 0.51, y: 0.31 },
      'ball',
    );
    expect(getItem(board, 0, 'ball')).toMatchObject({
      ...PASSER,
      carrierItemId: 'passer',
    });
  });

  it('adds the token to later frames and not to earlier ones', () => {
    const { board } = addToken(addFrames(createTwoPlayerBoard(), 2), 1, {
      id: 'cone',
      type: 'cone',
      ...FAR_SPACE,
    });
    expect([0, 1, 2].map(index => getItem(board, index, 'cone')?.x)).toEqual([
      undefined,
      0.8,
      0.8,
    ]);
  });

  it('refuses the 61st item and changes nothing', () => {
    const board = createCrowdedBoard(60);
    expect(addToken(board, 0, { type: 'cone', ...FAR_SPACE })).toEqual({
      board,
      refusal: 'itemLimit',
    });
  });

  it('refuses a token that a later frame has no room for', () => {
    const board = withToken(
      addFrames(createCrowdedBoard(59), 1),
      'cone',
      FAR_SPACE,
      'cone',
    );
    expect(addToken(board, 0, { type: 'cone', ...OPEN_SPACE }).refusal).toBe(
      'itemLimit',
    );
  });
});

describe('moveItem', () => {
  it('carries the move into later frames', () => {
    const board = moveItem(
      addFrames(createTwoPlayerBoard(), 2),
      1,
      'passer',
      FAR_SPACE,
    );
    expect(getItem(board, 2, 'passer')).toMatchObject(FAR_SPACE);
  });

  it('leaves earlier frames alone', () => {
    const board = moveItem(
      addFrames(createTwoPlayerBoard(), 1),
      1,
      'passer',
      FAR_SPACE,
    );
    expect(getItem(board, 0, 'passer')).toMatchObject(PASSER);
  });

  it('stops carrying at a frame that keyframes the token', () => {
    const keyframed = moveItem(
      addFrames(createTwoPlayerBoard(), 2),
      2,
      'passer',
      FAR_SPACE,
    );
    const board = moveItem(keyframed, 0, 'passer', OPEN_SPACE);
    expect([1, 2].map(index => getItem(board, index, 'passer').x)).toEqual([
      0.2, 0.8,
    ]);
  });

  it('moves a carried ball with its carrier', () => {
    const board = withToken(createTwoPlayerBoard(), 'ball', PASSER, 'ball');
    expect(
      getItem(moveItem(board, 0, 'passer', FAR_SPACE), 0, 'ball'),
    ).toMatchObject(FAR_SPACE);
  });

  it('releases a ball that is dragged off its carrier', () => {
    const board = withToken(createTwoPlayerBoard(), 'ball', PASSER, 'ball');
    expect(
      getItem(moveItem(board, 0, 'ball', FAR_SPACE), 0, 'ball'),
    ).not.toHaveProperty('carrierItemId');
  });

  it('keeps attached lines on the token', () => {
    const board = withLine(createTwoPlayerBoard(), 'pass', PASSER, RECEIVER);
    expect(
      listLines(moveItem(board, 0, 'receiver', FAR_SPACE), 0)[0],
    ).toMatchObject({ x2: 0.8, y2: 0.8 });
  });

  it('moves the end of the run that brought the player', () => {
    const board = addFrames(
      withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE),
      1,
    );
    expect(
      listLines(moveItem(board, 1, 'passer', FAR_SPACE), 0)[0],
    ).toMatchObject({ x2: 0.8, y2: 0.8 });
  });

  it('redirects the pass that brought the ball', () => {
    const passed = addFrames(
      withLine(createTwoPlayerBoard(), 'pass', PASSER, OPEN_SPACE),
      1,
    );
    const board = moveItem(passed, 1, listBalls(passed, 1)[0].id, RECEIVER);
    expect(listLines(board, 0)[0].targetItemId).toBe('receiver');
  });
});

describe('removeItem', () => {
  it('removes the lines that start from the player', () => {
    const board = withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE);
    expect(listLines(removeItem(board, 0, 'passer'), 0)).toEqual([]);
  });

  it('keeps the token in earlier frames', () => {
    const board = removeItem(addFrames(createTwoPlayerBoard(), 2), 1, 'passer');
    expect([0, 1, 2].map(index => getItem(board, index, 'passer')?.id)).toEqual(
      ['passer', undefined, undefined],
    );
  });

  it('returns a player to their start in later frames when their run is removed', () => {
    const board = addFrames(
      withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE),
      1,
    );
    expect(
      getItem(removeItem(board, 0, listLines(board, 0)[0].id), 1, 'passer'),
    ).toMatchObject(PASSER);
  });
});

it('gives a duplicated player the next number', () => {
  const { board, itemId } = duplicateItem(createTwoPlayerBoard(), 0, 'passer');
  expect(getItem(board, 0, itemId).label).toBe('3');
});

it('relabels a token in every frame', () => {
  const board = updateItemAppearance(
    addFrames(createTwoPlayerBoard(), 1),
    'passer',
    { label: '9' },
  );
  expect([0, 1].map(index => getItem(board, index, 'passer').label)).toEqual([
    '9',
    '9',
  ]);
});

it('resizes a zone in later frames too', () => {
  const { board } = addToken(createEmptyBoard('football'), 0, {
    id: 'zone',
    type: 'zone',
    x: 0.1,
    y: 0.1,
    x2: 0.3,
    y2: 0.3,
  });
  expect(
    getItem(resizeZone(addFrames(board, 1), 0, 'zone', FAR_SPACE), 1, 'zone'),
  ).toMatchObject({ x: 0.1, x2: 0.8, y2: 0.8 });
});
