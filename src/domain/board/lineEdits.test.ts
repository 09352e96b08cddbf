import {
  createCrowdedBoard,
  createTwoPlayerBoard,
  FAR_SPACE,
  getItem,
  GOAL_MOUTH,
  listBalls,
  listLines,
  OPEN_SPACE,
  PASSER,
  RECEIVER,
  withLine,
  withToken,
} from '../../../test/boards';
import { addFrame } from './frameEdits';
import { moveItem } from './itemEdits';
import { addLine, bendLine, isLineMissingBall, moveLineEnd } from './lineEdits';

const getNextBall = board =>
  listBalls(addFrame(board).board, board.frames.length)[0];
const getNextItem = (board, id) =>
  getItem(addFrame(board).board, board.frames.length, id);

describe('a player line', () => {
  it.each(['run', 'dribble', 'screen'])(
    'moves the player to the end of a %s',
    lineStyle => {
      const board = withLine(
        createTwoPlayerBoard(),
        lineStyle,
        PASSER,
        OPEN_SPACE,
      );
      expect(getNextItem(board, 'passer')).toMatchObject(OPEN_SPACE);
    },
  );

  it('replaces the path when it is drawn from the token again', () => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE),
      'run',
      PASSER,
      FAR_SPACE,
    );
    expect(listLines(board, 0)).toMatchObject([{ x2: 0.8 }]);
  });

  it('continues the path when it is drawn from its end', () => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE),
      'run',
      OPEN_SPACE,
      FAR_SPACE,
    );
    expect(getNextItem(board, 'passer')).toMatchObject(FAR_SPACE);
  });

  it('takes the ball along with its carrier', () => {
    const board = withLine(
      withToken(createTwoPlayerBoard(), 'ball', PASSER, 'ball'),
      'run',
      PASSER,
      OPEN_SPACE,
    );
    expect(getNextBall(board)).toMatchObject({
      ...OPEN_SPACE,
      carrierItemId: 'passer',
    });
  });

  it('collects the loose ball that it ends on', () => {
    const board = withLine(
      withToken(createTwoPlayerBoard(), 'ball', OPEN_SPACE, 'ball'),
      'run',
      RECEIVER,
      OPEN_SPACE,
    );
    expect(getNextBall(board).carrierItemId).toBe('receiver');
  });

  it('overrides an earlier keyframe in the next frame', () => {
    const keyframed = moveItem(
      addFrame(createTwoPlayerBoard()).board,
      1,
      'passer',
      FAR_SPACE,
    );
    expect(
      getItem(withLine(keyframed, 'run', PASSER, OPEN_SPACE, 0), 1, 'passer'),
    ).toMatchObject(OPEN_SPACE);
  });
});

describe('a ball line', () => {
  it.each(['pass', 'handOff'])(
    'gives the ball to the target of a %s',
    lineStyle => {
      const board = withLine(
        createTwoPlayerBoard(),
        lineStyle,
        PASSER,
        RECEIVER,
      );
      expect(getNextBall(board)).toMatchObject({
        ...RECEIVER,
        carrierItemId: 'receiver',
      });
    },
  );

  it('becomes a shot when a pass ends in a goal', () => {
    expect(
      listLines(
        withLine(createTwoPlayerBoard(), 'pass', PASSER, GOAL_MOUTH),
        0,
      )[0].lineStyle,
    ).toBe('shot');
  });

  it('becomes a shot when a pass ends in a mini goal', () => {
    const board = withToken(
      createTwoPlayerBoard(),
      'goal',
      FAR_SPACE,
      'miniGoal',
    );
    expect(
      listLines(withLine(board, 'pass', PASSER, FAR_SPACE), 0)[0].lineStyle,
    ).toBe('shot');
  });

  it.each([
    ['token', RECEIVER],
    ['arrowhead', OPEN_SPACE],
  ])('arrives with a runner when aimed at their %s', (_, aim) => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'run', RECEIVER, OPEN_SPACE),
      'pass',
      PASSER,
      aim,
    );
    expect(getNextBall(board)).toMatchObject({
      ...OPEN_SPACE,
      carrierItemId: 'receiver',
    });
  });

  it('follows a run that is drawn after it', () => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'pass', PASSER, RECEIVER),
      'run',
      RECEIVER,
      OPEN_SPACE,
    );
    expect(listLines(board, 0)[0]).toMatchObject({ x2: 0.2, y2: 0.4 });
  });

  it('is received by the player who runs onto it', () => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'pass', PASSER, OPEN_SPACE),
      'run',
      RECEIVER,
      OPEN_SPACE,
    );
    expect(getNextBall(board).carrierItemId).toBe('receiver');
  });

  it('arrives before the receiver dribbles', () => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'pass', PASSER, RECEIVER),
      'dribble',
      RECEIVER,
      OPEN_SPACE,
    );
    expect(listLines(board, 0)[0]).toMatchObject({
      x2: RECEIVER.x,
      y2: RECEIVER.y,
    });
  });

  it('leaves before the passer runs when it is drawn from their token', () => {
    const running = withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE);
    const pass = listLines(withLine(running, 'pass', PASSER, RECEIVER), 0).find(
      line => line.lineStyle === 'pass',
    );
    expect(pass).toMatchObject(PASSER);
  });

  it('leaves from the end of the dribble before it', () => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'dribble', PASSER, OPEN_SPACE),
      'pass',
      PASSER,
      RECEIVER,
    );
    expect(listLines(board, 0)[1]).toMatchObject(OPEN_SPACE);
  });

  it('chains with the next one in the same frame', () => {
    const board = withLine(
      withLine(createTwoPlayerBoard(), 'pass', PASSER, RECEIVER),
      'pass',
      RECEIVER,
      FAR_SPACE,
    );
    expect(getNextBall(board)).toMatchObject(FAR_SPACE);
  });
});

describe('the ball for a line', () => {
  it.each(['pass', 'dribble'])(
    'is added by a %s on a board without one',
    lineStyle => {
      const board = withLine(
        createTwoPlayerBoard(),
        lineStyle,
        PASSER,
        OPEN_SPACE,
      );
      expect(listBalls(board, 0)).toMatchObject([{ carrierItemId: 'passer' }]);
    },
  );

  it('is not added by a run', () => {
    expect(
      listBalls(withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE), 0),
    ).toEqual([]);
  });

  it('is added when the last one is in the goal', () => {
    const scored = addFrame(
      withLine(createTwoPlayerBoard(), 'shot', PASSER, GOAL_MOUTH),
    ).board;
    expect(
      listBalls(withLine(scored, 'shot', RECEIVER, GOAL_MOUTH), 1),
    ).toHaveLength(2);
  });

  it('is the loose ball beside the passer', () => {
    const board = withToken(
      createTwoPlayerBoard(),
      'ball',
      { x: 0.55, y: 0.3 },
      'ball',
    );
    expect(
      listBalls(withLine(board, 'pass', PASSER, RECEIVER), 0),
    ).toMatchObject([{ id: 'ball', carrierItemId: 'passer' }]);
  });

  it('is reported missing while another player has it', () => {
    const board = withToken(createTwoPlayerBoard(), 'ball', PASSER, 'ball');
    const result = addLine(board, 0, {
      lineStyle: 'pass',
      start: RECEIVER,
      end: OPEN_SPACE,
    });
    expect(isLineMissingBall(result.board.frames[0], result.itemId)).toBe(true);
  });

  it('counts toward the item limit', () => {
    const board = createCrowdedBoard(59);
    expect(
      addLine(board, 0, {
        lineStyle: 'pass',
        start: board.frames[0].items[0],
        end: GOAL_MOUTH,
      }),
    ).toEqual({ board, refusal: 'itemLimit' });
  });
});

describe('editing a line of an earlier frame', () => {
  it('moves the start of the lines that follow it', () => {
    const first = addFrame(
      withLine(createTwoPlayerBoard(), 'dribble', PASSER, OPEN_SPACE),
    ).board;
    const board = withLine(first, 'shot', OPEN_SPACE, GOAL_MOUTH);
    const edited = moveLineEnd(board, 0, listLines(board, 0)[0].id, FAR_SPACE);
    expect(listLines(edited, 1)[0]).toMatchObject(FAR_SPACE);
  });

  it('keeps its bend when its end moves', () => {
    const straight = withLine(createTwoPlayerBoard(), 'run', PASSER, {
      x: 0.3,
      y: 0.3,
    });
    const { id } = listLines(straight, 0)[0];
    const bent = bendLine(straight, 0, id, { x: 0.4, y: 0.1 });
    expect(
      getItem(moveLineEnd(bent, 0, id, { x: 0.1, y: 0.3 }), 0, id),
    ).toMatchObject({ controlX: 0.3, controlY: 0.1 });
  });
});
