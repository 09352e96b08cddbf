import { useDeferredValue, useMemo, useState } from 'react';
import { filterExercises } from '../../domain/exercise/filterExercises';
import { sortExercises } from '../../domain/exercise/sortExercises';
import { useDocumentSummaries } from '../../hooks/useDocumentSummaries';
import { usePreference } from '../../hooks/usePreference';
import { useFacetFilter } from './useFacetFilter';

/** The library's search, filter and sort, and the exercises that they leave. */
export function useLibraryView() {
  const summaries = useDocumentSummaries('exercise');
  const [sort, setSort] = usePreference('librarySort');
  const [query, setQuery] = useState('');
  const facetFilter = useFacetFilter();
  const { facets } = facetFilter;
  // A chip shows its new state before the cards are drawn again.
  const appliedFilter = useDeferredValue(
    useMemo(() => ({ ...facets, query }), [facets, query]),
  );

  const allExercises = useMemo(
    () => sortExercises(summaries, sort),
    [summaries, sort],
  );
  const exercises = useMemo(
    () => filterExercises(allExercises, appliedFilter),
    [allExercises, appliedFilter],
  );

  function clearFilter() {
    setQuery('');
    facetFilter.clearFacets();
  }

  return {
    allExercises,
    exercises,
    query,
    setQuery,
    facetFilter,
    appliedFilter,
    sort,
    setSort,
    clearFilter,
  };
}

export type LibraryView = ReturnType<typeof useLibraryView>;
