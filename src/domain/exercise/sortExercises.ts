import { getTitleSortKey, sortByKey } from '../sorting';
import type { ListedExercise } from './filterExercises';

const SORT_KEYS = {
  recent: (exercise: ListedExercise) => -Date.parse(exercise.updatedAt),
  title: (exercise: ListedExercise) => getTitleSortKey(exercise.title),
  duration: (exercise: ListedExercise) => exercise.durationMin,
};

export type ExerciseSort = keyof typeof SORT_KEYS;

export function sortExercises<Listed extends ListedExercise>(
  exercises: readonly Listed[],
  sort: ExerciseSort,
): Listed[] {
  return sortByKey(exercises, SORT_KEYS[sort]);
}
