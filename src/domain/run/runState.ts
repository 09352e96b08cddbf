import { MS_PER_MINUTE } from '../calendar/dates';
import { calculateExerciseSeconds } from '../exercise/timing';
import {
  FIRST_INTERVAL,
  getBlock,
  getIntervalMs,
  getNextInterval,
  type RunBlock,
  type RunInterval,
} from './runPlan';

const MAX_IDLE_MS = 120 * MS_PER_MINUTE;

/**
 * A session being run. Times are milliseconds since the Unix epoch, so the state is
 * only written when the coach acts, and `advanceRun` finds the true position at any time.
 */
export interface RunState {
  sessionId: string;
  blocks: RunBlock[];
  /** Pauses at the start of each block, until the coach resumes. */
  waitsBetweenBlocks: boolean;
  startedAt: number;
  interval: RunInterval;
  /** The length of the current interval, added minutes included. */
  intervalMs: number;
  intervalEndsAt: number;
  /** While paused or finished, the clock stands at this time. */
  pausedAt?: number;
  finishedAt?: number;
}

export function startRun(
  plan: Pick<RunState, 'sessionId' | 'blocks' | 'waitsBetweenBlocks'>,
  now: number,
): RunState {
  const intervalMs = getIntervalMs(plan.blocks, FIRST_INTERVAL);
  return {
    ...plan,
    startedAt: now,
    interval: FIRST_INTERVAL,
    intervalMs,
    intervalEndsAt: now + intervalMs,
  };
}

export function isRunning(run: RunState): boolean {
  return run.pausedAt === undefined && run.finishedAt === undefined;
}

function beginInterval(
  run: RunState,
  interval: RunInterval,
  time: number,
): RunState {
  const intervalMs = getIntervalMs(run.blocks, interval);
  const isWaiting =
    run.waitsBetweenBlocks && interval.blockIndex !== run.interval.blockIndex;
  return {
    ...run,
    interval,
    intervalMs,
    intervalEndsAt: time + intervalMs,
    pausedAt: isWaiting || run.pausedAt !== undefined ? time : undefined,
  };
}

/** Ends the current interval at `time` and begins the next. A paused run stays paused. */
export function skipInterval(run: RunState, time: number): RunState {
  const nextInterval = getNextInterval(run.blocks, run.interval);
  return nextInterval
    ? beginInterval(run, nextInterval, time)
    : { ...run, intervalEndsAt: time, pausedAt: time, finishedAt: time };
}

export function jumpToBlock(
  run: RunState,
  blockIndex: number,
  now: number,
): RunState {
  return beginInterval(run, { ...FIRST_INTERVAL, blockIndex }, now);
}

/** Passes every interval that has ended by `now`. Returns `run` itself if none has. */
export function advanceRun(run: RunState, now: number): RunState {
  let current = run;
  while (isRunning(current) && current.intervalEndsAt <= now) {
    current = skipInterval(current, current.intervalEndsAt);
  }
  return current;
}

export function getRemainingMs(run: RunState, now: number): number {
  const remainingMs = run.intervalEndsAt - (run.pausedAt ?? now);
  return Math.min(run.intervalMs, Math.max(0, remainingMs));
}

export function pauseRun(run: RunState, now: number): RunState {
  return { ...run, pausedAt: run.pausedAt ?? now };
}

export function resumeRun(run: RunState, now: number): RunState {
  return {
    ...run,
    intervalEndsAt: now + getRemainingMs(run, now),
    pausedAt: undefined,
  };
}

export function addMinute(run: RunState): RunState {
  return {
    ...run,
    intervalMs: run.intervalMs + MS_PER_MINUTE,
    intervalEndsAt: run.intervalEndsAt + MS_PER_MINUTE,
  };
}

/** Returns the time left in the current block. */
export function getBlockRemainingMs(run: RunState, now: number): number {
  const { blockIndex, repIndex, isRest } = run.interval;
  const { series, reps, workSec, restSec } = getBlock(run.blocks, blockIndex);
  const laterRepCount = series * reps - repIndex - 1;
  const laterRestCount = isRest ? laterRepCount - 1 : laterRepCount;
  const laterSeconds = laterRepCount * workSec + laterRestCount * restSec;
  return getRemainingMs(run, now) + laterSeconds * 1000;
}

export function getSessionRemainingMs(run: RunState, now: number): number {
  return run.blocks
    .slice(run.interval.blockIndex + 1)
    .reduce(
      (totalMs, block) => totalMs + calculateExerciseSeconds(block) * 1000,
      getBlockRemainingMs(run, now),
    );
}

/** False for a run that was paused or finished so long ago that the training is over. */
export function isResumable(run: RunState, now: number): boolean {
  const { pausedAt = now } = advanceRun(run, now);
  return now - pausedAt < MAX_IDLE_MS;
}
