import {
  createTwoPlayerBoard,
  getItem,
  listLines,
  OPEN_SPACE,
  PASSER,
  RECEIVER,
  withLine,
  withToken,
} from '../../../test/boards';
import { addToken } from '../board/itemEdits';
import { getCurvePoint, getLineCurve } from '../board/lines';
import { getSurfaceGeometry } from '../surfaces/geometry';
import { createViewport, projectPoint } from '../surfaces/viewport';
import { applyDrag } from './applyDrag';
import { applyCamera, moveCamera, UNZOOMED_CAMERA } from './camera';
import { createDragContext, startDrag, TOKEN_LIFT, updateDrag } from './drag';
import { interpretTap } from './interpretTap';

const viewport = createViewport(getSurfaceGeometry('football'), {
  width: 390,
  height: 530,
});

/** The screen point `right` and `down` points from the normalized `point`. */
function getTouch(point, right = 0, down = 0) {
  const { x, y } = projectPoint(viewport, point);
  return { x: x + right, y: y + down };
}

const closeTo = ({ x, y }) => ({
  x: expect.closeTo(x, 0),
  y: expect.closeTo(y, 0),
});

function tap(board, tool, touch, selectedItem?) {
  return interpretTap(
    { board, frameIndex: 0, viewport, tool },
    touch,
    selectedItem,
  );
}

function drag(board, tool, [first, ...touches], selectedItem?) {
  const context = createDragContext(
    viewport,
    board.frames[0],
    tool,
    selectedItem,
  );
  const lastDrag = touches.reduce(
    (current, touch) => updateDrag(context, current, touch),
    startDrag(context, first),
  );
  return applyDrag({ board, frameIndex: 0, viewport, tool }, lastDrag).board;
}

describe('a tap', () => {
  it('selects a token within 22 points', () => {
    expect(
      tap(createTwoPlayerBoard(), 'playerA', getTouch(PASSER, 21)),
    ).toEqual({ kind: 'select', itemId: 'passer' });
  });

  it('adds a token beyond 22 points', () => {
    expect(
      tap(createTwoPlayerBoard(), 'cone', getTouch(PASSER, 23)).result.board
        .frames[0].items,
    ).toHaveLength(3);
  });

  it('selects the nearest of two tokens', () => {
    const board = withToken(
      createTwoPlayerBoard(),
      'cone',
      { x: 0.5, y: 0.37 },
      'cone',
    );
    expect(tap(board, 'move', getTouch(PASSER, 15)).itemId).toBe('cone');
  });

  it('selects the player rather than the line that starts under them', () => {
    const board = withLine(createTwoPlayerBoard(), 'run', PASSER, {
      x: 0.5,
      y: 0.6,
    });
    expect(tap(board, 'move', getTouch(PASSER, 12)).itemId).toBe('passer');
  });

  it('selects a line beside its middle', () => {
    const board = withLine(createTwoPlayerBoard(), 'run', PASSER, {
      x: 0.5,
      y: 0.6,
    });
    expect(tap(board, 'run', getTouch(PASSER, 55, 20)).itemId).toBe(
      listLines(board, 0)[0].id,
    );
  });

  it('adds a token inside a zone', () => {
    const { board } = addToken(createTwoPlayerBoard(), 0, {
      type: 'zone',
      x: 0.1,
      y: 0.1,
      x2: 0.3,
      y2: 0.9,
    });
    expect(tap(board, 'cone', getTouch(OPEN_SPACE)).kind).toBe('edit');
  });

  it('only clears the selection when there is one', () => {
    const board = createTwoPlayerBoard();
    expect(
      tap(board, 'cone', getTouch(OPEN_SPACE), getItem(board, 0, 'passer')),
    ).toEqual({ kind: 'select' });
  });

  it.each([
    [{ x: 0.1, y: 0.5 }, 0],
    [{ x: 0.9, y: 0.5 }, 180],
    [{ x: 0.6, y: 0.05 }, 270],
    [{ x: 0.6, y: 0.95 }, 90],
  ])('turns a goal at %j to face the middle', (point, expectedDegrees) => {
    const { board, itemId } = tap(
      createTwoPlayerBoard(),
      'miniGoal',
      getTouch(point),
    ).result;
    expect(getItem(board, 0, itemId).rotationDegrees).toBe(expectedDegrees);
  });

  it('gives a player the ball with the ball tool', () => {
    const { board, itemId } = tap(
      createTwoPlayerBoard(),
      'ball',
      getTouch(PASSER, 10),
    ).result;
    expect(getItem(board, 0, itemId).carrierItemId).toBe('passer');
  });
});

describe('a drag', () => {
  it('keeps the token above the finger', () => {
    const board = drag(createTwoPlayerBoard(), 'move', [
      getTouch(PASSER),
      getTouch(PASSER, 150),
    ]);
    expect(getTouch(getItem(board, 0, 'passer'))).toEqual(
      closeTo(getTouch(PASSER, 150, -TOKEN_LIFT)),
    );
  });

  it('nudges a token exactly', () => {
    const board = drag(createTwoPlayerBoard(), 'move', [
      getTouch(PASSER, 5, 5),
      getTouch(PASSER, 20, 5),
    ]);
    expect(getTouch(getItem(board, 0, 'passer'))).toEqual(
      closeTo(getTouch(PASSER, 15)),
    );
  });

  it('gives the ball to the player under the finger', () => {
    const board = withToken(createTwoPlayerBoard(), 'ball', OPEN_SPACE, 'ball');
    expect(
      getItem(
        drag(board, 'move', [getTouch(OPEN_SPACE), getTouch(RECEIVER)]),
        0,
        'ball',
      ).carrierItemId,
    ).toBe('receiver');
  });

  it('draws a straight line with a slightly arced stroke', () => {
    const board = drag(createTwoPlayerBoard(), 'run', [
      getTouch(PASSER),
      getTouch(PASSER, 70, 10),
      getTouch(PASSER, 140),
    ]);
    expect(listLines(board, 0)[0]).not.toHaveProperty('controlX');
  });

  it.each([60, -60])(
    'bends a line toward a stroke that curves by %d points',
    offset => {
      const board = drag(createTwoPlayerBoard(), 'run', [
        getTouch(PASSER),
        getTouch(PASSER, 70, offset),
        getTouch(PASSER, 140),
      ]);
      const apex = getCurvePoint(getLineCurve(listLines(board, 0)[0]), 0.5);
      expect(getTouch(apex)).toEqual(
        closeTo(getTouch(PASSER, 70, offset * 0.75)),
      );
    },
  );

  it('bends a selected line by its handle', () => {
    const straight = drag(createTwoPlayerBoard(), 'run', [
      getTouch(PASSER),
      getTouch(PASSER, 140),
    ]);
    const board = drag(
      straight,
      'run',
      [getTouch(PASSER, 70), getTouch(PASSER, 70, 50)],
      listLines(straight, 0)[0],
    );
    const apex = getCurvePoint(getLineCurve(listLines(board, 0)[0]), 0.5);
    expect(getTouch(apex)).toEqual(closeTo(getTouch(PASSER, 70, 50)));
  });

  it('moves the arrowhead of a line that is not selected', () => {
    const drawn = drag(createTwoPlayerBoard(), 'run', [
      getTouch(PASSER),
      getTouch(PASSER, 140),
    ]);
    const board = drag(drawn, 'move', [
      getTouch(PASSER, 140),
      getTouch(PASSER, 140, 90),
    ]);
    const { end } = getLineCurve(listLines(board, 0)[0]);
    expect(getTouch(end)).toEqual(closeTo(getTouch(PASSER, 140, 90)));
  });

  it('draws nothing when it returns to its start', () => {
    const board = createTwoPlayerBoard();
    expect(
      drag(board, 'run', [
        getTouch(PASSER),
        getTouch(OPEN_SPACE),
        getTouch(PASSER),
      ]),
    ).toBe(board);
  });
});

describe('the camera', () => {
  it('keeps the point between the fingers in place', () => {
    const focus = getTouch(PASSER);
    const camera = moveCamera(UNZOOMED_CAMERA, viewport, focus, focus, 2);
    expect(projectPoint(applyCamera(viewport, camera), PASSER)).toEqual(
      closeTo(focus),
    );
  });

  it('does not pan an unzoomed board', () => {
    expect(
      moveCamera(
        UNZOOMED_CAMERA,
        viewport,
        { x: 0, y: 0 },
        { x: 80, y: 80 },
        0.5,
      ),
    ).toEqual(UNZOOMED_CAMERA);
  });
});
