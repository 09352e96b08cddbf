import { useDeferredValue, useMemo, useState } from 'react';
import {
  filterExercises,
  type ExerciseFilter,
} from '../../domain/exercise/filterExercises';
import { sortExercises } from '../../domain/exercise/sortExercises';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { usePreference } from '../../hooks/usePreference';

/** The library's filter and sort, and the exercises that they leave. */
export function useLibraryView() {
  const summaries = useDocumentSummaries('exercise');
  const [sort, setSort] = usePreference('librarySort');
  const [filter, setFilter] = useState<ExerciseFilter>({});
  // A chip shows its new state before the cards are drawn again.
  const appliedFilter = useDeferredValue(filter);

  const allExercises = useMemo(
    () => sortExercises(summaries, sort),
    [summaries, sort],
  );
  const exercises = useMemo(
    () => filterExercises(allExercises, appliedFilter),
    [allExercises, appliedFilter],
  );

  function updateFilter(changes: ExerciseFilter) {
    setFilter(current => ({ ...current, ...changes }));
  }

  function toggleTag(tag: string) {
    const { tags = [] } = filter;
    updateFilter({
      tags: tags.includes(tag)
        ? tags.filter(other => other !== tag)
        : [...tags, tag],
    });
  }

  return {
    allExercises,
    exercises,
    filter,
    appliedFilter,
    sort,
    setSort,
    updateFilter,
    toggleTag,
    clearFilter: () => setFilter({}),
  };
}

export type LibraryView = ReturnType<typeof useLibraryView>;
