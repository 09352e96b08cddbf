import { getIntensityLabel } from '../exercise/intensity';
import type { ExerciseTiming } from '../exercise/timing';
import { formatCount } from '../text';
import { formatClock, formatMinutes } from '../time';
import {
  getIntervalTiming,
  type ResolvedEntry,
  type ResolvedSession,
} from './resolveSession';

const CONTINUOUS_LABEL = 'Continuous';

/** Formats 45 as "45 s", 120 as "2 min" and 90 as "1:30". */
export function formatSeconds(seconds: number): string {
  if (seconds < 60) {
    return `${seconds} s`;
  }
  return seconds % 60 === 0 ? `${seconds / 60} min` : formatClock(seconds);
}

/** Formats "3 × 4 · 30 s work · 15 s rest", or "Continuous" for one block of time. */
export function formatIntervals(timing: ExerciseTiming | undefined): string {
  if (!timing) {
    return CONTINUOUS_LABEL;
  }
  const { series, reps, workSec, restSec } = timing;
  const hasRest = restSec > 0 && series * reps > 1;
  return [
    `${series} × ${reps}`,
    `${formatSeconds(workSec)} work`,
    ...(hasRest ? [`${formatSeconds(restSec)} rest`] : []),
  ].join(' · ');
}

/** Formats the line under an entry's title, such as "3 × 4 · Light". */
export function formatEntrySummary(resolvedEntry: ResolvedEntry): string {
  const { exercise } = resolvedEntry;
  if (!exercise) {
    return '';
  }
  const timing = getIntervalTiming(resolvedEntry);
  return [
    timing ? `${timing.series} × ${timing.reps}` : CONTINUOUS_LABEL,
    ...(exercise.intensity ? [getIntensityLabel(exercise.intensity)] : []),
  ].join(' · ');
}

/** Formats "68 min · 4 exercises". */
export function formatSessionTotals(resolved: ResolvedSession): string {
  const { totalMin, exerciseCount } = resolved;
  return exerciseCount === 0
    ? 'No exercises yet'
    : `${formatMinutes(totalMin)} · ${formatCount(exerciseCount, 'exercise')}`;
}
