import {
  getIntervalTiming,
  type ResolvedEntry,
} from '../session/resolveSession';

/** The timing of one session entry. A run keeps its own copy, so an edit that syncs in does not move the timer. */
export interface RunBlock {
  entryId: string;
  exerciseId?: string;
  title: string;
  /** One countdown of `workSec`, with no series or repetitions to show. */
  isCountdown: boolean;
  series: number;
  reps: number;
  workSec: number;
  restSec: number;
}

/** A work period, a rest period or a countdown. */
export interface RunInterval {
  blockIndex: number;
  /** Counts from 0 through all series of the block. A rest has the index of the repetition before it. */
  repIndex: number;
  isRest: boolean;
}

export const FIRST_INTERVAL: RunInterval = {
  blockIndex: 0,
  repIndex: 0,
  isRest: false,
};

function buildBlock(resolvedEntry: ResolvedEntry): RunBlock {
  const { entry, title, durationMin } = resolvedEntry;
  const timing = getIntervalTiming(resolvedEntry);
  return {
    entryId: entry.id,
    exerciseId: entry.exerciseId,
    title,
    isCountdown: !timing,
    series: timing?.series ?? 1,
    reps: timing?.reps ?? 1,
    workSec: timing?.workSec ?? durationMin * 60,
    restSec: timing?.restSec ?? 0,
  };
}

/** Entries of 0 minutes, which include removed exercises, are left out. */
export function buildRunBlocks(entries: readonly ResolvedEntry[]): RunBlock[] {
  return entries.filter(entry => entry.durationMin > 0).map(buildBlock);
}

export function getBlock(
  blocks: readonly RunBlock[],
  blockIndex: number,
): RunBlock {
  const block = blocks[blockIndex];
  if (!block) {
    throw new RangeError(
      `blockIndex ${blockIndex} is outside ${blocks.length} blocks`,
    );
  }
  return block;
}

export function getIntervalMs(
  blocks: readonly RunBlock[],
  { blockIndex, isRest }: RunInterval,
): number {
  const { restSec, workSec } = getBlock(blocks, blockIndex);
  return (isRest ? restSec : workSec) * 1000;
}

/** Returns undefined after the last interval of the last block. */
export function getNextInterval(
  blocks: readonly RunBlock[],
  { blockIndex, repIndex, isRest }: RunInterval,
): RunInterval | undefined {
  const { series, reps, restSec } = getBlock(blocks, blockIndex);
  if (repIndex + 1 < series * reps) {
    return isRest || restSec === 0
      ? { blockIndex, repIndex: repIndex + 1, isRest: false }
      : { blockIndex, repIndex, isRest: true };
  }
  return blockIndex + 1 < blocks.length
    ? { ...FIRST_INTERVAL, blockIndex: blockIndex + 1 }
    : undefined;
}

/** Returns the series and the repetition within it, both counted from 1. */
export function getRepetitionNumbers({ reps }: RunBlock, repIndex: number) {
  return {
    seriesNumber: Math.floor(repIndex / reps) + 1,
    repNumber: (repIndex % reps) + 1,
  };
}
