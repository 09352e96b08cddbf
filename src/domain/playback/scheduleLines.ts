import type { FramePlan } from '../board/framePlan';
import { groupLinesBySource, isBallLine } from '../board/lines';
import type { BoardItem, LineStyle } from '../documents/types';

/** A part of a transition, as shares of its duration from 0 to 1. */
export interface Interval {
  start: number;
  end: number;
}

/** The relative time that each action takes when several share a transition. */
const WEIGHTS_BY_STYLE: Record<LineStyle, number> = {
  run: 1.5,
  dribble: 1.5,
  screen: 1.5,
  pass: 1,
  shot: 0.8,
  handOff: 0.5,
};

/** Plays `lines` one after another within `interval`. */
function divideInterval(
  intervals: Map<string, Interval>,
  lines: readonly BoardItem[],
  { start, end }: Interval,
): void {
  const getWeight = (line: BoardItem) =>
    WEIGHTS_BY_STYLE[line.lineStyle ?? 'run'];
  const totalWeight = lines.reduce((sum, line) => sum + getWeight(line), 0);
  const getShare = (weight: number) =>
    start + (Math.max(0, end - start) * weight) / totalWeight;
  let elapsedWeight = 0;
  for (const line of lines) {
    const lineStart = getShare(elapsedWeight);
    elapsedWeight += getWeight(line);
    intervals.set(line.id, { start: lineStart, end: getShare(elapsedWeight) });
  }
}

/** Spreads one ball's lines over the transition, around any that it shares with a ball that is already scheduled. */
function scheduleBallLines(
  intervals: Map<string, Interval>,
  lines: readonly BoardItem[],
): void {
  let start = 0;
  let pendingLines: BoardItem[] = [];
  for (const line of lines) {
    const sharedInterval = intervals.get(line.id);
    if (sharedInterval) {
      divideInterval(intervals, pendingLines, {
        start,
        end: sharedInterval.start,
      });
      start = sharedInterval.end;
      pendingLines = [];
    } else {
      pendingLines.push(line);
    }
  }
  divideInterval(intervals, pendingLines, { start, end: 1 });
}

/** Fits a player's off-ball movements between their ball actions, ending as the next pass reaches them. */
function scheduleOffBallLines(
  intervals: Map<string, Interval>,
  playerLines: readonly BoardItem[],
  receptionTimes: readonly number[],
): void {
  let start = 0;
  let pendingLines: BoardItem[] = [];
  const schedulePendingLines = (deadline: number) => {
    const end = Math.min(
      deadline,
      ...receptionTimes.filter(time => time > start),
    );
    divideInterval(intervals, pendingLines, { start, end });
    pendingLines = [];
  };

  for (const line of playerLines) {
    const ballInterval = intervals.get(line.id);
    if (ballInterval) {
      schedulePendingLines(ballInterval.start);
      // A passer sets off as the ball leaves.
      start = isBallLine(line) ? ballInterval.start : ballInterval.end;
    } else if (!isBallLine(line)) {
      pendingLines.push(line);
    }
  }
  schedulePendingLines(1);
}

/** When each line that moves something plays, by line id. Each ball's lines set the pace. */
export function scheduleLines(plan: FramePlan): Map<string, Interval> {
  const intervals = new Map<string, Interval>();
  [...plan.linesByBallId.values()]
    .sort((first, second) => second.length - first.length)
    .forEach(lines => scheduleBallLines(intervals, lines));
  const ballLines = plan.lines.filter(isBallLine);
  for (const [playerId, playerLines] of groupLinesBySource(plan.lines)) {
    const receptionTimes = ballLines
      .filter(line => line.targetItemId === playerId)
      .flatMap(line => intervals.get(line.id)?.end ?? []);
    scheduleOffBallLines(intervals, playerLines, receptionTimes);
  }
  return intervals;
}
