import { useMemo } from 'react';
import type { TrainingSession } from '../../domain/documents/types';
import { createItemSearch } from '../../domain/search';
import {
  useDocumentSummaries,
  useDocumentSummaryMap,
} from '../../hooks/useDocumentSummaries';

/** The active club's sessions that have `query` in their title, team or notes, or in an exercise's title. */
export function useSessionSearch(query: string): TrainingSession[] {
  const sessions = useDocumentSummaries('session');
  const exercises = useDocumentSummaryMap('exercise', query !== '');
  const searchSessions = useMemo(
    () =>
      createItemSearch(
        ({ title, team, notes, exerciseIds }: TrainingSession) => [
          title,
          team,
          notes,
          ...exerciseIds.map(id => exercises.get(id)?.title ?? ''),
        ],
      ),
    [exercises],
  );
  return useMemo(
    () => searchSessions(sessions, query),
    [searchSessions, sessions, query],
  );
}
