import type { Exercise, SessionEntry } from '../documents/types';
import { calculatePlannedLoad } from '../exercise/intensity';
import type { ExerciseTiming } from '../exercise/timing';
import { getEntries, type SessionOrder } from './entries';

export const EMPTY_SESSION_MESSAGE = 'Add at least one exercise';
export const DEFAULT_TEXT_ENTRY_TITLE = 'Break';

/** The fields of an exercise that a session's totals and timer depend on. */
export type PlannedExercise = ExerciseTiming &
  Pick<Exercise, 'id' | 'title' | 'durationMin' | 'intensity' | 'deleted'>;

export interface ResolvedEntry<Planned = PlannedExercise> {
  entry: SessionEntry;
  /** `removed` is an entry whose exercise was deleted, or is not on this device. */
  kind: 'exercise' | 'text' | 'removed';
  /** Present when `kind` is `exercise`. */
  exercise?: Planned;
  title: string;
  /** Minutes from the start of the session. */
  startMin: number;
  durationMin: number;
  plannedLoad: number;
}

export interface ResolvedSession<Planned = PlannedExercise> {
  entries: ResolvedEntry<Planned>[];
  totalMin: number;
  /** Text entries and removed exercises are not counted. */
  exerciseCount: number;
  plannedLoad: number;
}

function resolveEntry<Planned extends PlannedExercise>(
  entry: SessionEntry,
  exercise: Planned | undefined,
  startMin: number,
): ResolvedEntry<Planned> {
  const base = { entry, startMin, durationMin: 0, plannedLoad: 0 };
  if (entry.exerciseId === undefined) {
    const { title, durationMin = 0 } = entry;
    return {
      ...base,
      kind: 'text',
      title: title?.trim() || DEFAULT_TEXT_ENTRY_TITLE,
      durationMin,
    };
  }
  if (!exercise || exercise.deleted) {
    return {
      ...base,
      kind: 'removed',
      title: exercise?.title ?? 'Unknown exercise',
    };
  }
  const durationMin = entry.durationMin ?? exercise.durationMin;
  return {
    ...base,
    kind: 'exercise',
    exercise,
    title: exercise.title,
    durationMin,
    plannedLoad: calculatePlannedLoad(exercise.intensity, durationMin),
  };
}

/** Joins the entries of `session` with their exercises, and adds up time and planned load. */
export function resolveSession<Planned extends PlannedExercise>(
  session: SessionOrder,
  findExercise: (exerciseId: string) => Planned | undefined,
): ResolvedSession<Planned> {
  const resolved: ResolvedSession<Planned> = {
    entries: [],
    totalMin: 0,
    exerciseCount: 0,
    plannedLoad: 0,
  };
  for (const entry of getEntries(session)) {
    const exercise =
      entry.exerciseId === undefined
        ? undefined
        : findExercise(entry.exerciseId);
    const resolvedEntry = resolveEntry(entry, exercise, resolved.totalMin);
    resolved.entries.push(resolvedEntry);
    resolved.totalMin += resolvedEntry.durationMin;
    resolved.plannedLoad += resolvedEntry.plannedLoad;
    resolved.exerciseCount += resolvedEntry.exercise ? 1 : 0;
  }
  return resolved;
}

/** Returns the series and repetitions that an entry follows, or undefined if it is one block of time. */
export function getIntervalTiming({
  entry,
  exercise,
}: Partial<Pick<ResolvedEntry, 'entry' | 'exercise'>>):
  ExerciseTiming | undefined {
  const hasFixedDuration =
    entry?.durationMin !== undefined ||
    exercise?.manualDurationMin !== undefined;
  return hasFixedDuration || exercise?.workSec === 0 ? undefined : exercise;
}
