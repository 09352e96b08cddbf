import { suggestDurationMs } from '../board/frameEdits';
import { applyPlan, planTransition, type FramePlan } from '../board/framePlan';
import {
  findItem,
  isBall,
  isKeyframed,
  isLine,
  isSamePoint,
} from '../board/items';
import {
  getLineCurve,
  getMidpoint,
  groupLinesBySource,
  isBallLine,
  isMovementLine,
  type Curve,
} from '../board/lines';
import type { BoardItem, Frame } from '../documents/types';
import type { Point } from '../surfaces/geometry';
import { scheduleLines, type Interval } from './scheduleLines';
import type { Move, TimeRange, Timeline, Track } from './types';

const MAX_FADE_DURATION_MS = 400;
/** The share of a transition left for a ball to reach a keyframe that its lines do not lead to. */
const BALL_CORRECTION_RATIO = 0.25;

interface Transition extends TimeRange {
  plan: FramePlan;
  intervals: Map<string, Interval>;
  linesBySourceId: Map<string, BoardItem[]>;
}

function getCarry(token: BoardItem): number {
  return token.carrierItemId === undefined ? 0 : 1;
}

function createStraightCurve(start: Point, end: Point): Curve {
  return {
    start: { x: start.x, y: start.y },
    control: getMidpoint(start, end),
    end: { x: end.x, y: end.y },
  };
}

function getTimeRange(transition: Transition, interval?: Interval): TimeRange {
  const { startMs, endMs } = transition;
  const { start = 0, end = 1 } = interval ?? {};
  return {
    startMs: startMs + start * (endMs - startMs),
    endMs: startMs + end * (endMs - startMs),
  };
}

function createPlayerMoves(transition: Transition, playerId: string): Move[] {
  const lines = transition.linesBySourceId.get(playerId) ?? [];
  return lines.filter(isMovementLine).map(line => ({
    ...getTimeRange(transition, transition.intervals.get(line.id)),
    ...getLineCurve(line),
    startCarry: 0,
    endCarry: 0,
  }));
}

function createBallLineMoves(transition: Transition, ball: BoardItem): Move[] {
  let carry = getCarry(ball);
  return (transition.plan.linesByBallId.get(ball.id) ?? []).map(line => {
    const curve = getLineCurve(line);
    const isCollected = line.targetItemId === ball.id;
    const startCarry = carry;
    carry = isBallLine(line) && line.targetItemId === undefined ? 0 : 1;
    return {
      ...getTimeRange(transition, transition.intervals.get(line.id)),
      ...(isCollected ? createStraightCurve(curve.end, curve.end) : curve),
      startCarry,
      endCarry: carry,
    };
  });
}

/** The ball follows its lines, then goes straight to `nextBall` when that is keyframed elsewhere. */
function createBallMoves(
  transition: Transition,
  frame: Frame,
  ball: BoardItem,
  nextBall: BoardItem | undefined,
): Move[] {
  const plannedBall = applyPlan(transition.plan, ball);
  const isReached =
    !nextBall ||
    !isKeyframed(nextBall) ||
    (isSamePoint(plannedBall, nextBall) &&
      getCarry(plannedBall) === getCarry(nextBall));
  if (isReached) {
    return createBallLineMoves(transition, ball);
  }
  const createCorrection = (from: BoardItem, start: number): Move => ({
    ...getTimeRange(transition, { start, end: 1 }),
    ...createStraightCurve(from, nextBall),
    startCarry: getCarry(from),
    endCarry: getCarry(nextBall),
  });
  const hasDrawnLines = transition.plan.linesByBallId
    .get(ball.id)
    ?.some(line => findItem(frame, line.id));
  if (!hasDrawnLines) {
    return [createCorrection(ball, 0)];
  }
  const correction = createCorrection(plannedBall, 1 - BALL_CORRECTION_RATIO);
  return [
    ...createBallLineMoves({ ...transition, endMs: correction.startMs }, ball),
    correction,
  ];
}

function createTrack(token: BoardItem, opacity: number): Track {
  return {
    initialPose: { x: token.x, y: token.y, carry: getCarry(token), opacity },
    moves: [],
    fades: [],
  };
}

/** Fades in the tokens that `nextFrame` adds, and fades out those that it drops. */
function appendFades(
  tracks: Map<string, Track>,
  { startMs, endMs }: TimeRange,
  frame: Frame,
  nextFrame: Frame,
): void {
  const fadeMs = Math.min(MAX_FADE_DURATION_MS, endMs - startMs);
  const listMissingTokens = (from: Frame, other: Frame) =>
    from.items.filter(item => !isLine(item) && !findItem(other, item.id));

  for (const token of listMissingTokens(frame, nextFrame)) {
    tracks
      .get(token.id)
      ?.fades.push({ startMs: endMs - fadeMs, endMs, endOpacity: 0 });
  }
  for (const token of listMissingTokens(nextFrame, frame)) {
    const track = tracks.get(token.id) ?? createTrack(token, 0);
    tracks.set(token.id, track);
    track.fades.push({ startMs: endMs - fadeMs, endMs, endOpacity: 1 });
    // A token that returns must not reappear where it left.
    track.moves.push({
      startMs,
      endMs: startMs,
      ...createStraightCurve(token, token),
      startCarry: getCarry(token),
      endCarry: getCarry(token),
    });
  }
}

/**
 * Turns frames into tracks. The lines of a frame play over the next frame's `durationMs`,
 * and those of the last frame over their suggested duration.
 */
export function buildTimeline(frames: readonly Frame[]): Timeline {
  const firstTokens = frames[0]?.items.filter(item => !isLine(item)) ?? [];
  const tracks = new Map(
    firstTokens.map(token => [token.id, createTrack(token, 1)]),
  );
  const frameTimesMs: number[] = [];
  let startMs = 0;

  frames.forEach((frame, index) => {
    frameTimesMs.push(startMs);
    const nextFrame = frames[index + 1];
    const plan = planTransition(frame, nextFrame);
    const intervals = scheduleLines(plan);
    if (!nextFrame && intervals.size === 0) {
      return;
    }
    const endMs = startMs + (nextFrame?.durationMs ?? suggestDurationMs(frame));
    const linesBySourceId = groupLinesBySource(plan.lines);
    const transition = { startMs, endMs, plan, intervals, linesBySourceId };
    for (const item of frame.items) {
      const moves = isBall(item)
        ? createBallMoves(transition, frame, item, findItem(nextFrame, item.id))
        : createPlayerMoves(transition, item.id);
      tracks.get(item.id)?.moves.push(...moves);
    }
    if (nextFrame) {
      appendFades(tracks, transition, frame, nextFrame);
    }
    startMs = endMs;
  });

  return {
    durationMs: startMs,
    frameTimesMs,
    tracksByItemId: Object.fromEntries(tracks),
  };
}
