import type { Exercise, Sport } from '../documents/types';
import { createItemSearch } from '../search';

export type ListedExercise = Pick<
  Exercise,
  | 'sport'
  | 'kind'
  | 'title'
  | 'objectives'
  | 'tags'
  | 'durationMin'
  | 'updatedAt'
>;

/** An absent field matches every exercise. */
export interface ExerciseFilter {
  query?: string;
  sport?: Sport;
  kind?: Exercise['kind'];
  /** An exercise must have all of these, in any letter case. */
  tags?: readonly string[];
}

const searchExercises = createItemSearch<ListedExercise>(
  ({ title, tags, objectives }) => [title, ...tags, ...objectives],
);

function hasTag(exercise: ListedExercise, lowerCaseTag: string): boolean {
  return exercise.tags.some(tag => tag.toLowerCase() === lowerCaseTag);
}

/** Keeps the order of `exercises`. The query is searched in titles, tags and objectives. */
export function filterExercises<Listed extends ListedExercise>(
  exercises: readonly Listed[],
  { query = '', sport, kind, tags = [] }: ExerciseFilter,
): Listed[] {
  const lowerCaseTags = tags.map(tag => tag.toLowerCase());
  return searchExercises(exercises, query).filter(
    exercise =>
      (!sport || exercise.sport === sport) &&
      (!kind || exercise.kind === kind) &&
      lowerCaseTags.every(tag => hasTag(exercise, tag)),
  );
}
