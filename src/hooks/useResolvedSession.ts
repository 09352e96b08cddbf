import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Exercise } from '../domain/documents/types';
import type { SessionOrder } from '../domain/session/entries';
import {
  resolveSession,
  type ResolvedSession,
} from '../domain/session/resolveSession';
import { selectDocumentOfType } from '../store/selectors/documents';
import { useAppSelector } from './useDataLayer';
import { useDocumentSummaryMap } from './useDocumentSummaries';

const EMPTY_SESSION: SessionOrder = { exerciseIds: [] };

/** One session's entries and totals. It reads only that session's exercises, frames included. */
export function useResolvedSession({
  exerciseIds,
  entries,
}: SessionOrder = EMPTY_SESSION): ResolvedSession<Exercise> {
  const exercises = useAppSelector(
    (state, persistence) =>
      exerciseIds.map(id =>
        selectDocumentOfType(state, persistence, 'exercise', id),
      ),
    shallowEqual,
  );
  return useMemo(
    () =>
      resolveSession({ exerciseIds, entries }, id =>
        exercises.find(exercise => exercise?.id === id),
      ),
    [exerciseIds, entries, exercises],
  );
}

/** Resolves many sessions from the active club's exercise summaries, without parsing any frames. */
export function useSessionResolver(): (
  session: SessionOrder,
) => ResolvedSession {
  const exercises = useDocumentSummaryMap('exercise');
  return useCallback(
    session => resolveSession(session, id => exercises.get(id)),
    [exercises],
  );
}
