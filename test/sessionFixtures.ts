import type {
  BoardItem,
  Exercise,
  Frame,
  TrainingSession,
} from '../src/domain/documents/types';
import { updateTiming } from '../src/domain/exercise/timing';
import { resolveSession } from '../src/domain/session/resolveSession';

const METADATA = {
  clubId: 'club',
  version: 1,
  updatedAt: '2027-01-11T10:00:00.000Z',
  deleted: false,
};

export function buildFrame(...types: BoardItem['type'][]): Frame {
  const items = types.map((type, index) => ({
    id: String(index),
    type,
    x: 0.2 + index * 0.01,
    y: 0.5,
    label: '',
  }));
  return { index: 0, durationMs: 1000, items };
}

/** By default 3 × 4 repetitions of 30 s with 15 s of rest: 525 s, or 9 min. */
export function buildExercise(fields: Partial<Exercise> = {}): Exercise {
  const exercise: Exercise = {
    ...METADATA,
    id: fields.title ?? 'Rondo',
    documentType: 'exercise',
    sport: 'football',
    kind: 'exercise',
    title: 'Rondo',
    description: '',
    objectives: [],
    tags: [],
    playerCount: 0,
    series: 3,
    reps: 4,
    workSec: 30,
    restSec: 15,
    durationMin: 0,
    frames: [buildFrame('playerA', 'ball')],
    ...fields,
  };
  return updateTiming(exercise, {});
}

export function buildSession(
  fields: Partial<TrainingSession> = {},
): TrainingSession {
  return {
    ...METADATA,
    id: 'session',
    documentType: 'session',
    sport: 'football',
    title: 'Wide overloads',
    date: '2027-01-12',
    team: 'U15',
    notes: '',
    exerciseIds: [],
    ...fields,
  };
}

/** Resolves `session`, by default one that lists each of `exercises` once. */
export function resolveWithExercises(
  exercises: Exercise[],
  session = buildSession({ exerciseIds: exercises.map(({ id }) => id) }),
) {
  return resolveSession(session, exerciseId =>
    exercises.find(({ id }) => id === exerciseId),
  );
}
