import { formatIntervals, formatSeconds } from '../session/entryText';
import { formatMinutes } from '../time';
import {
  getBlock,
  getNextInterval,
  getRepetitionNumbers,
  type RunBlock,
} from './runPlan';
import type { RunState } from './runState';

/** Formats "3 × 4 · 30 s work · 15 s rest", or "10 min" for a countdown. */
export function formatBlockTiming(block: RunBlock): string {
  return block.isCountdown
    ? formatMinutes(block.workSec / 60)
    : formatIntervals(block);
}

/** Formats "Series 2 of 3 · Rep 1 of 4". */
function formatRepetition(block: RunBlock, repIndex: number): string {
  const { seriesNumber, repNumber } = getRepetitionNumbers(block, repIndex);
  return `Series ${seriesNumber} of ${block.series} · Rep ${repNumber} of ${block.reps}`;
}

/** Says what follows the current interval, such as "Rest 15 s". */
export function formatNextInterval({ blocks, interval }: RunState): string {
  const next = getNextInterval(blocks, interval);
  if (!next) {
    return 'Finish';
  }
  const { title, restSec, workSec } = getBlock(blocks, next.blockIndex);
  if (next.blockIndex !== interval.blockIndex) {
    return title;
  }
  return next.isRest
    ? `Rest ${formatSeconds(restSec)}`
    : `Work ${formatSeconds(workSec)}`;
}

/** Announces the interval that `run` has just entered. */
export function describeInterval(run: RunState): {
  title: string;
  body: string;
} {
  if (run.finishedAt !== undefined) {
    return { title: 'Session complete', body: 'That was the last exercise.' };
  }
  const { blockIndex, repIndex, isRest } = run.interval;
  const block = getBlock(run.blocks, blockIndex);
  if (repIndex === 0 && !isRest) {
    const prefix = run.pausedAt === undefined ? 'Now' : 'Set up';
    return {
      title: `${prefix}: ${block.title}`,
      body: formatBlockTiming(block),
    };
  }
  return isRest
    ? { title: `Rest ${formatSeconds(block.restSec)}`, body: block.title }
    : {
        title: `Work ${formatSeconds(block.workSec)}`,
        body: formatRepetition(block, repIndex),
      };
}
