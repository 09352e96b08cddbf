import type { Board, DocumentContent, Exercise } from '../documents/types';
import { calculateDurationMin } from './timing';

const DEFAULT_TIMING = { series: 2, reps: 4, workSec: 45, restSec: 30 };

export const KIND_LABELS: Record<Exercise['kind'], string> = {
  exercise: 'Exercise',
  setPiece: 'Set piece',
};

/** Returns the content of a new, untitled exercise on `board`. */
export function createExercise(board: Board): DocumentContent<'exercise'> {
  return {
    ...board,
    ...DEFAULT_TIMING,
    kind: 'exercise',
    title: '',
    description: '',
    objectives: [],
    tags: [],
    playerCount: 0,
    durationMin: calculateDurationMin(DEFAULT_TIMING),
  };
}
