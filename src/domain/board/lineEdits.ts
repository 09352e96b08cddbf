import type { Board, BoardItem, Frame, LineStyle } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import { aimLine } from './aimLine';
import {
  finishEdit,
  getFrame,
  insertToken,
  patchItem,
  updateFrameItems,
  type EditResult,
} from './editResult';
import { findMovedBallId, planFrame } from './framePlan';
import { moveItem } from './itemEdits';
import {
  createItemId,
  findItem,
  getEndPoint,
  isBall,
  roundPoint,
} from './items';
import {
  isBallLine,
  isBallStyle,
  listMovementLines,
  requiresBall,
  setLineControl,
} from './lines';
import { resolveBoard } from './resolveBoard';
import {
  createSnapContext,
  findGoalPoint,
  findNearest,
  listLooseBalls,
  listPlayerAnchors,
  type Anchor,
  type SnapContext,
} from './snapping';

/** A player takes a loose ball that lies within this many snap radii. */
const LOOSE_BALL_RADII = 3;

export interface NewLine {
  lineStyle: LineStyle;
  start: Point;
  end: Point;
  /** The quadratic control point. Omitted for a straight line. */
  control?: Point;
}

/** Every point that a line of `lineStyle` can start from. A ball line can also start from a loose ball. */
export function listSourceAnchors(
  frame: Frame,
  lineStyle: LineStyle,
): Anchor[] {
  const plan = planFrame(frame);
  const ballAnchors = [...plan.positions]
    .filter(
      ([itemId]) =>
        isBallStyle(lineStyle) &&
        plan.linesByBallId.has(itemId) &&
        !plan.carrierIdsByBallId.has(itemId),
    )
    .map(([itemId, point]) => ({ itemId, ...point, isPathEnd: true }));
  return [...listPlayerAnchors(frame), ...ballAnchors];
}

/**
 * Lines play in array order, so a new one normally goes last. From the token itself, a
 * movement replaces the player's path, and a first pass precedes the passer's run
 * unless that run leads to the ball.
 */
function insertLine(
  items: BoardItem[],
  line: BoardItem,
  source: Anchor | undefined,
): BoardItem[] {
  const path = source ? listMovementLines(items, source.itemId) : [];
  if (!source || source.isPathEnd || !path[0]) {
    return [...items, line];
  }
  const pathIndex = items.indexOf(path[0]);
  const before = items.slice(0, pathIndex);
  const after = items.slice(pathIndex);
  if (!isBallLine(line)) {
    return [...before, line, ...after.filter(item => !path.includes(item))];
  }
  const isReceiver = items.some(item => item.targetItemId === source.itemId);
  const hasUsedBall = items.some(
    item => item.sourceItemId === source.itemId && requiresBall(item),
  );
  return !isReceiver && !hasUsedBall
    ? [...before, line, ...after]
    : [...items, line];
}

/**
 * Gives a ball to a line that needs one and moves none: a loose ball near its player, or a
 * new ball when every other one is in a goal. While another ball is in play, adds nothing.
 */
function supplyBall(
  context: SnapContext,
  board: Board,
  frameIndex: number,
  line: BoardItem,
): Board {
  const frame = getFrame(board, frameIndex);
  const plan = planFrame(frame);
  const player = findItem(frame, line.sourceItemId);
  const isCarrier = frame.items.some(
    item => player && item.carrierItemId === player.id,
  );
  if (!requiresBall(line) || findMovedBallId(plan, line.id) || isCarrier) {
    return board;
  }
  const isInPlay = (ball: BoardItem) =>
    plan.carrierIdsByBallId.has(ball.id) ||
    !findGoalPoint(context, frame, plan.positions.get(ball.id) ?? ball);

  if (!frame.items.some(item => isBall(item) && isInPlay(item))) {
    if (!player && !isBallLine(line)) {
      return board;
    }
    const ballId = createItemId(board);
    const boardWithBall = insertToken(board, frameIndex, {
      id: ballId,
      type: 'ball',
      label: '',
      ...roundPoint(player ?? line),
      carrierItemId: player?.id,
    });
    return patchItem(boardWithBall, frameIndex, line.id, {
      sourceItemId: player?.id ?? ballId,
    });
  }
  const restingBalls = listLooseBalls(frame).filter(
    ball => isInPlay(ball) && plan.linesByBallId.get(ball.id)?.length === 0,
  );
  const wideContext = {
    ...context,
    radiusMeters: context.radiusMeters * LOOSE_BALL_RADII,
  };
  const ball = player && findNearest(wideContext, restingBalls, player);
  return ball ? moveItem(board, frameIndex, ball.id, player) : board;
}

/** Adds a line, attached to what lies at its ends, and updates the later frames from it. */
export function addLine(
  board: Board,
  frameIndex: number,
  { lineStyle, start, end, control }: NewLine,
  snapRadiusMeters?: number,
): EditResult {
  const context = createSnapContext(board, snapRadiusMeters);
  const anchors = listSourceAnchors(getFrame(board, frameIndex), lineStyle);
  const source = findNearest(context, anchors, start);
  const { x: x2, y: y2 } = roundPoint(end);
  const line = setLineControl(
    {
      id: createItemId(board),
      type: 'line',
      label: '',
      lineStyle,
      ...roundPoint(source ?? start),
      x2,
      y2,
      sourceItemId: source?.itemId,
    },
    control,
  );
  const boardWithLine = updateFrameItems(
    board,
    [frameIndex, frameIndex],
    items => insertLine(items, line, source),
  );
  const boardWithBall = supplyBall(context, boardWithLine, frameIndex, line);
  const suppliedLine = findItem(boardWithBall.frames[frameIndex], line.id);
  const editedBoard = aimLine(
    context,
    boardWithBall,
    frameIndex,
    suppliedLine ?? line,
    getEndPoint(line),
  );
  return finishEdit(board, editedBoard, line.id);
}

/** Moves a line's end, attaching it to what lies at `point`. */
export function moveLineEnd(
  board: Board,
  frameIndex: number,
  lineId: string,
  point: Point,
  snapRadiusMeters?: number,
): Board {
  const line = findItem(getFrame(board, frameIndex), lineId);
  const context = createSnapContext(board, snapRadiusMeters);
  return line
    ? resolveBoard(aimLine(context, board, frameIndex, line, point))
    : board;
}

/** Sets a line's control point, or straightens it when `control` is undefined. */
export function bendLine(
  board: Board,
  frameIndex: number,
  lineId: string,
  control?: Point,
): Board {
  const line = findItem(getFrame(board, frameIndex), lineId);
  return line
    ? resolveBoard(
        patchItem(board, frameIndex, lineId, setLineControl(line, control)),
      )
    : board;
}

/** True for a pass, hand-off or shot that starts from a player who has no ball at that moment. */
export function isLineMissingBall(frame: Frame, lineId: string): boolean {
  const line = findItem(frame, lineId);
  return (
    line?.sourceItemId !== undefined &&
    isBallLine(line) &&
    findMovedBallId(planFrame(frame), lineId) === undefined
  );
}
