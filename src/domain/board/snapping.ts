import type { Board, BoardItem, Frame } from '../documents/types';
import {
  convertToMeters,
  convertToNormalized,
  getSurfaceGeometry,
  measureDistanceMeters,
  type Point,
  type SurfaceGeometry,
} from '../surfaces/geometry';
import { findGoalAt, GOAL_DIMENSIONS } from '../surfaces/goals';
import { getEndPoint, isBall, isGoal, isPlayer, roundPoint } from './items';
import { listMovementLines } from './lines';

/** The default snap radius as a share of the surface width: about a token's radius on a phone. */
const DEFAULT_SNAP_RATIO = 0.04;
/** A shot ends within this share of the goal's half width, clear of the posts. */
const GOAL_MOUTH_RATIO = 0.7;

export interface SnapContext {
  geometry: SurfaceGeometry;
  radiusMeters: number;
}

/** A point that a line can attach to: a token, or the end of a player's last movement. */
export interface Anchor extends Point {
  itemId: string;
  isPathEnd: boolean;
}

export function createSnapContext(
  board: Board,
  radiusMeters?: number,
): SnapContext {
  const geometry = getSurfaceGeometry(board.sport, board.surface);
  return {
    geometry,
    radiusMeters: radiusMeters ?? geometry.width * DEFAULT_SNAP_RATIO,
  };
}

/** The candidate nearest to `point` within the snap radius. The first wins a tie. */
export function findNearest<Candidate extends Point>(
  { geometry, radiusMeters }: SnapContext,
  candidates: readonly Candidate[],
  point: Point,
): Candidate | undefined {
  return candidates
    .map(candidate => ({
      candidate,
      distance: measureDistanceMeters(geometry, candidate, point),
    }))
    .filter(({ distance }) => distance <= radiusMeters)
    .sort((first, second) => first.distance - second.distance)[0]?.candidate;
}

export function listPlayerAnchors(frame: Frame): Anchor[] {
  return frame.items.filter(isPlayer).flatMap(({ id, x, y }) => {
    const tokenAnchor = { itemId: id, x, y, isPathEnd: false };
    const lastMovement = listMovementLines(frame.items, id).at(-1);
    return lastMovement
      ? [
          tokenAnchor,
          { itemId: id, ...getEndPoint(lastMovement), isPathEnd: true },
        ]
      : [tokenAnchor];
  });
}

export function listLooseBalls(frame: Frame): BoardItem[] {
  return frame.items.filter(
    item => isBall(item) && item.carrierItemId === undefined,
  );
}

/** The player who takes the ball with `ballId` when it is dropped at `point`. A player takes one ball. */
export function findBallCarrier(
  context: SnapContext,
  frame: Frame,
  point: Point,
  ballId: string,
): BoardItem | undefined {
  const hasOtherBall = (player: BoardItem) =>
    frame.items.some(
      item => item.carrierItemId === player.id && item.id !== ballId,
    );
  const players = frame.items.filter(
    item => isPlayer(item) && !hasOtherBall(item),
  );
  return findNearest(context, players, point);
}

/** Where a ball aimed at `point` comes to rest in a goal of the surface or a goal item, if `point` is in one. */
export function findGoalPoint(
  context: SnapContext,
  frame: Frame,
  point: Point,
): Point | undefined {
  const goalItem = findNearest(context, frame.items.filter(isGoal), point);
  if (goalItem) {
    return { x: goalItem.x, y: goalItem.y };
  }
  const { geometry } = context;
  const center = findGoalAt(geometry, point);
  if (!center || geometry.kind === 'basketball') {
    return center && roundPoint(center);
  }
  const limit = (GOAL_DIMENSIONS[geometry.kind].width / 2) * GOAL_MOUTH_RATIO;
  const { y } = convertToMeters(geometry, point);
  return roundPoint(
    convertToNormalized(geometry, {
      x: convertToMeters(geometry, center).x,
      y: Math.min(limit, Math.max(-limit, y)),
    }),
  );
}
