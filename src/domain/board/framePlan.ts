import type { BoardItem, Frame } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import {
  findItem,
  getEndPoint,
  isBall,
  isKeyframed,
  isLine,
  isSamePoint,
  translateItem,
} from './items';
import {
  isBallLine,
  isMovementLine,
  listMovementLines,
  requiresBall,
  setLineEnds,
} from './lines';

/** What a frame's lines do. Lines take effect in the order of `Frame.items`. */
export interface FramePlan {
  /** The lines, with their ends on the items that they are attached to. */
  lines: BoardItem[];
  /** For each ball, the lines that pass, carry or collect it, in order. */
  linesByBallId: Map<string, BoardItem[]>;
  /** Where each token is after the lines. */
  positions: Map<string, Point>;
  /** Who has each ball after the lines, in the order of acquisition. A loose ball has no entry. */
  carrierIdsByBallId: Map<string, string>;
}

/** Where `receiver` meets the pass at `passIndex`: after every movement that precedes their next use of the ball. */
function findReceptionPoint(
  lines: readonly BoardItem[],
  passIndex: number,
  receiver: BoardItem,
): Point {
  const nextUseIndex = lines.findIndex(
    (line, index) =>
      index > passIndex &&
      line.sourceItemId === receiver.id &&
      requiresBall(line),
  );
  const earlierLines = nextUseIndex < 0 ? lines : lines.slice(0, nextUseIndex);
  const lastMovement = listMovementLines(earlierLines, receiver.id).at(-1);
  return getEndPoint(lastMovement ?? receiver);
}

function listCarriedBallIds(plan: FramePlan, playerId?: string): string[] {
  return [...plan.carrierIdsByBallId]
    .filter(([, carrierId]) => carrierId === playerId)
    .map(([ballId]) => ballId);
}

function isLooseBall(plan: FramePlan, itemId: string): boolean {
  return plan.linesByBallId.has(itemId) && !plan.carrierIdsByBallId.has(itemId);
}

function recordBallLine(
  plan: FramePlan,
  ballId: string,
  line: BoardItem,
  carrierId?: string,
): void {
  plan.linesByBallId.get(ballId)?.push(line);
  plan.positions.set(ballId, getEndPoint(line));
  plan.carrierIdsByBallId.delete(ballId);
  if (carrierId !== undefined) {
    plan.carrierIdsByBallId.set(ballId, carrierId);
  }
}

function createInitialPlan(tokens: readonly BoardItem[]): FramePlan {
  const balls = tokens.filter(isBall);
  return {
    lines: [],
    linesByBallId: new Map(balls.map(ball => [ball.id, []])),
    positions: new Map(tokens.map(({ id, x, y }) => [id, { x, y }])),
    carrierIdsByBallId: new Map(
      balls.flatMap(({ id, carrierItemId }) =>
        carrierItemId === undefined ? [] : [[id, carrierItemId]],
      ),
    ),
  };
}

/** Plays `lines` on the tokens of `frame`. A pass from a player without a ball moves nothing. */
export function planLines(
  frame: Frame,
  lines: readonly BoardItem[],
): FramePlan {
  const plan = createInitialPlan(frame.items.filter(item => !isLine(item)));
  // A receiver's runs lead to the reception point, so they do not carry a ball that is still on its way.
  const arrivingBallIds = new Set<string>();

  lines.forEach((storedLine, index) => {
    const source = findItem(frame, storedLine.sourceItemId);
    const target = findItem(frame, storedLine.targetItemId);
    const targetPoint =
      target &&
      (isBallLine(storedLine)
        ? findReceptionPoint(lines, index, target)
        : target);
    const line = setLineEnds(
      storedLine,
      (source && plan.positions.get(source.id)) ?? storedLine,
      targetPoint ?? getEndPoint(storedLine),
    );
    plan.lines.push(line);
    if (!source) {
      return;
    }
    const carriedBallIds = listCarriedBallIds(plan, source.id);
    if (requiresBall(line)) {
      carriedBallIds.forEach(id => arrivingBallIds.delete(id));
    }

    if (isMovementLine(line)) {
      plan.positions.set(source.id, getEndPoint(line));
      const movedBallIds = carriedBallIds.filter(
        id => !arrivingBallIds.has(id),
      );
      if (target && isLooseBall(plan, target.id)) {
        movedBallIds.push(target.id);
      }
      movedBallIds.forEach(id => recordBallLine(plan, id, line, source.id));
      return;
    }
    const ballId = isLooseBall(plan, source.id) ? source.id : carriedBallIds[0];
    if (ballId !== undefined) {
      recordBallLine(plan, ballId, line, target?.id);
      if (target) {
        arrivingBallIds.add(ballId);
      }
    }
  });
  return plan;
}

/** Plays every line of `frame`. */
export function planFrame(frame: Frame): FramePlan {
  return planLines(frame, frame.items.filter(isLine));
}

/** The lines that play on the way to `nextFrame`. A line that is still there in `nextFrame` plays later. */
export function listPlayedLines(frame: Frame, nextFrame?: Frame): BoardItem[] {
  return frame.items.filter(
    item => isLine(item) && !findItem(nextFrame, item.id),
  );
}

/** A straight run for each token, other than a ball, that `nextFrame` keyframes away from where `lines` leave it. */
function createImplicitRuns(
  frame: Frame,
  nextFrame: Frame,
  lines: readonly BoardItem[],
): BoardItem[] {
  return nextFrame.items
    .filter(item => !isLine(item) && !isBall(item) && isKeyframed(item))
    .flatMap(({ id, x, y }) => {
      const token = findItem(frame, id);
      const lastMovement = listMovementLines(lines, id).at(-1);
      const start = lastMovement ? getEndPoint(lastMovement) : token;
      if (!start || isSamePoint(start, { x, y })) {
        return [];
      }
      return {
        id: `implicit:${id}`,
        type: 'line',
        lineStyle: 'run',
        label: '',
        sourceItemId: id,
        x: start.x,
        y: start.y,
        x2: x,
        y2: y,
      };
    });
}

/** Plans the transition from `frame` to `nextFrame`, or the lines of the last frame when there is none. */
export function planTransition(frame: Frame, nextFrame?: Frame): FramePlan {
  const lines = listPlayedLines(frame, nextFrame);
  const implicitRuns = nextFrame
    ? createImplicitRuns(frame, nextFrame, lines)
    : [];
  return planLines(frame, [...lines, ...implicitRuns]);
}

/** The id of the ball that the line with `lineId` moves, if any. */
export function findMovedBallId(
  plan: FramePlan,
  lineId: string,
): string | undefined {
  return [...plan.linesByBallId].find(([, lines]) =>
    lines.some(line => line.id === lineId),
  )?.[0];
}

/** `token` as `plan` leaves it. A token that the plan does not know is returned unchanged. */
export function applyPlan(plan: FramePlan, token: BoardItem): BoardItem {
  const position = plan.positions.get(token.id);
  if (!position) {
    return token;
  }
  return isBall(token)
    ? {
        ...token,
        ...position,
        carrierItemId: plan.carrierIdsByBallId.get(token.id),
      }
    : translateItem(token, position);
}
