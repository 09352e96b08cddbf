import { useMemo, useState } from 'react';
import type { ExerciseFilter } from '../../domain/exercise/filterExercises';

type Facets = Omit<ExerciseFilter, 'query'>;

/** The sport, category and tags. The result keeps its identity while the coach types. */
export function useFacetFilter() {
  const [facets, setFacets] = useState<Facets>({});
  return useMemo(() => {
    const { tags = [] } = facets;
    const updateFacets = (changes: Facets) =>
      setFacets(current => ({ ...current, ...changes }));
    const toggleTag = (tag: string) =>
      updateFacets({
        tags: tags.includes(tag)
          ? tags.filter(other => other !== tag)
          : [...tags, tag],
      });
    return {
      facets,
      updateFacets,
      toggleTag,
      clearFacets: () => setFacets({}),
    };
  }, [facets]);
}

export type FacetFilter = ReturnType<typeof useFacetFilter>;
