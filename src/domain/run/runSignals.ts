import { advanceRun, isRunning, skipInterval, type RunState } from './runState';
import { describeInterval } from './runText';

export interface RunSignal {
  triggerAt: number;
  title: string;
  body: string;
}

interface RunChange {
  triggerAt: number;
  /** The state from `triggerAt` on. */
  run: RunState;
  isBlockChange: boolean;
}

const LAST_SIGNAL_HINT = 'Open Chalkline to keep the work and rest signals.';

function listChanges(run: RunState, now: number): RunChange[] {
  const changes: RunChange[] = [];
  let current = advanceRun(run, now);
  while (isRunning(current)) {
    const triggerAt = current.intervalEndsAt;
    const next = skipInterval(current, triggerAt);
    const isBlockChange =
      next.finishedAt !== undefined ||
      next.interval.blockIndex !== current.interval.blockIndex;
    changes.push({ triggerAt, run: next, isBlockChange });
    current = next;
  }
  return changes;
}

/**
 * Returns up to `maxCount` notifications for a phone in a pocket, in time order. The next
 * changes get at least half of them, and later ones are signalled only between exercises.
 */
export function listRunSignals(
  run: RunState,
  now: number,
  maxCount: number,
): RunSignal[] {
  const changes = listChanges(run, now);
  const blockChanges = changes
    .filter(change => change.isBlockChange)
    .slice(0, Math.floor(maxCount / 2));
  const otherChanges = changes.filter(change => !blockChanges.includes(change));
  const nextChanges = otherChanges.slice(0, maxCount - blockChanges.length);
  const hintedChange =
    nextChanges.length < otherChanges.length ? nextChanges.at(-1) : undefined;
  return [...blockChanges, ...nextChanges]
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .map(change => ({
      triggerAt: change.triggerAt,
      ...describeInterval(change.run),
      ...(change === hintedChange && { body: LAST_SIGNAL_HINT }),
    }));
}
