import type { Board, BoardItem, Frame } from '../documents/types';
import { measureDistanceMeters, type Point } from '../surfaces/geometry';
import { getFrame, patchItem } from './editResult';
import { findMovedBallId, planFrame } from './framePlan';
import { findItem, getEndPoint, roundPoint } from './items';
import { isBallLine, setLineEnds } from './lines';
import {
  findGoalPoint,
  findNearest,
  listLooseBalls,
  listPlayerAnchors,
  type SnapContext,
} from './snapping';

/** Ends a pass, hand-off or shot on the player or in the goal at `point`. A pass into a goal becomes a shot. */
function aimBallLine(
  context: SnapContext,
  frame: Frame,
  line: BoardItem,
  point: Point,
): BoardItem {
  const anchors = listPlayerAnchors(frame).filter(
    anchor => line.lineStyle !== 'shot' && anchor.itemId !== line.sourceItemId,
  );
  const receiver = findNearest(context, anchors, point);
  const goalPoint = findGoalPoint(context, frame, point);
  const measure = (other: Point) =>
    measureDistanceMeters(context.geometry, point, other);
  const isShot =
    goalPoint !== undefined &&
    line.lineStyle !== 'handOff' &&
    (!receiver ||
      findItem(frame, receiver.itemId)?.type === 'goalkeeper' ||
      measure(goalPoint) < measure(receiver));
  return isShot
    ? {
        ...setLineEnds(line, line, goalPoint),
        lineStyle: 'shot',
        targetItemId: undefined,
      }
    : {
        ...setLineEnds(line, line, receiver ?? point),
        targetItemId: receiver?.itemId,
      };
}

/** Ends a run, dribble or screen at `point`. One that ends on a resting loose ball collects it. */
function aimMovementLine(
  context: SnapContext,
  frame: Frame,
  line: BoardItem,
  point: Point,
): BoardItem {
  const restingBalls = listLooseBalls(frame).filter(
    ball => !frame.items.some(item => item.sourceItemId === ball.id),
  );
  const ball = findNearest(context, restingBalls, point);
  return { ...setLineEnds(line, line, ball ?? point), targetItemId: ball?.id };
}

/** The pass into space that ends at `point`, which the player with `runnerId` can run onto. */
function findOpenPassId(
  context: SnapContext,
  frame: Frame,
  runnerId: string,
  point: Point,
): string | undefined {
  const passEnds = frame.items
    .filter(
      item =>
        item.lineStyle === 'pass' &&
        item.targetItemId === undefined &&
        item.sourceItemId !== runnerId,
    )
    .map(pass => ({ id: pass.id, ...getEndPoint(pass) }));
  return findNearest(context, passEnds, point)?.id;
}

/** Clears the next frame's keyframes on what the line moves, so that the line decides where they arrive. */
function releaseMovedTokens(
  board: Board,
  frameIndex: number,
  line: BoardItem,
): Board {
  const plan = planFrame(getFrame(board, frameIndex));
  const movedIds = [
    findMovedBallId(plan, line.id),
    isBallLine(line) ? undefined : line.sourceItemId,
  ];
  return movedIds.reduce(
    (current, itemId) =>
      patchItem(current, frameIndex + 1, itemId, { isKeyframed: false }),
    board,
  );
}

/** Points the end of `line`, which the frame holds, at `point` or what lies there. The result is not resolved. */
export function aimLine(
  context: SnapContext,
  board: Board,
  frameIndex: number,
  line: BoardItem,
  point: Point,
): Board {
  const frame = getFrame(board, frameIndex);
  const aim = isBallLine(line) ? aimBallLine : aimMovementLine;
  const aimedLine = aim(context, frame, line, roundPoint(point));
  const runnerId = isBallLine(line) ? undefined : line.sourceItemId;
  const openPassId =
    runnerId && findOpenPassId(context, frame, runnerId, point);
  const aimedBoard = patchItem(
    patchItem(board, frameIndex, line.id, aimedLine),
    frameIndex,
    openPassId,
    { targetItemId: runnerId },
  );
  return releaseMovedTokens(aimedBoard, frameIndex, aimedLine);
}
