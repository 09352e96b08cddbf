import type { Exercise } from '../documents/types';

export type ExerciseTiming = Pick<
  Exercise,
  'series' | 'reps' | 'workSec' | 'restSec' | 'manualDurationMin'
>;

export const TIMING_RANGES = {
  series: { min: 1, max: 20 },
  reps: { min: 1, max: 50 },
  workSec: { min: 0, max: 3600 },
  restSec: { min: 0, max: 3600 },
  manualDurationMin: { min: 1, max: 600 },
};

export function calculateWorkSeconds(timing: ExerciseTiming): number {
  return timing.series * timing.reps * timing.workSec;
}

/** There is a rest between each two repetitions, and none after the last. */
export function calculateRestSeconds(timing: ExerciseTiming): number {
  return (timing.series * timing.reps - 1) * timing.restSec;
}

export function calculateExerciseSeconds(timing: ExerciseTiming): number {
  return calculateWorkSeconds(timing) + calculateRestSeconds(timing);
}

/** Returns the manual duration if there is one, else the computed time rounded up. */
export function calculateDurationMin(timing: ExerciseTiming): number {
  return (
    timing.manualDurationMin ?? Math.ceil(calculateExerciseSeconds(timing) / 60)
  );
}

/** Applies `changes` and keeps `durationMin` in step with them. */
export function updateTiming<Timed extends ExerciseTiming>(
  exercise: Timed,
  changes: Partial<ExerciseTiming>,
): Timed & { durationMin: number } {
  const updated = { ...exercise, ...changes };
  return { ...updated, durationMin: calculateDurationMin(updated) };
}
