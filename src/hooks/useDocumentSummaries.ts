import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { DOCUMENT_TYPES } from '../domain/documents/guards';
import type { DocumentSummary, SummaryOf } from '../domain/documents/summary';
import type { DocumentType } from '../domain/documents/types';
import { selectActiveClub } from '../store/selectors/account';
import {
  listConflictCopies,
  listDeletedSummaries,
  listEventsEndingAfter,
  listLiveSummaries,
  listRecentSummaries,
  mapLiveSummaries,
  selectSummarySource,
  sortByRecency,
  type SummarySource,
} from '../store/selectors/summaries';
import { useAppSelector } from './useDataLayer';

function useSummarySource(type: DocumentType, isEnabled = true): SummarySource {
  return useAppSelector((state, persistence) => {
    const clubId = isEnabled
      ? selectActiveClub(state, persistence)?.id
      : undefined;
    return selectSummarySource(state, persistence, clubId, type);
  });
}

/**
 * The active club's documents of `type` without their frames, unsorted, and
 * without the deleted ones. The array and its items keep their identity until
 * they change. The first call reads all summaries of the type, so what mounts
 * at launch uses `useRecentSummaries`, `useEventsEndingAfter` and `useDocuments`.
 */
export function useDocumentSummaries<Type extends DocumentType>(
  type: Type,
): readonly SummaryOf<Type>[] {
  return listLiveSummaries(useSummarySource(type)) as SummaryOf<Type>[];
}

/** The same summaries by id. Unless `isEnabled`, it is empty and reads nothing. */
export function useDocumentSummaryMap<Type extends DocumentType>(
  type: Type,
  isEnabled = true,
): ReadonlyMap<string, SummaryOf<Type>> {
  const summaries = mapLiveSummaries(useSummarySource(type, isEnabled));
  return summaries as ReadonlyMap<string, SummaryOf<Type>>;
}

function matchAll(): boolean {
  return true;
}

/**
 * The `count` most recently changed summaries, newest first. It reads no more
 * than it needs. `isMatch` must keep its identity between renders.
 */
export function useRecentSummaries<Type extends DocumentType>(
  type: Type,
  count: number,
  isMatch: (summary: SummaryOf<Type>) => boolean = matchAll,
): SummaryOf<Type>[] {
  const source = useSummarySource(type);
  return useMemo(
    () =>
      listRecentSummaries(source, count, summary =>
        isMatch(summary as SummaryOf<Type>),
      ) as SummaryOf<Type>[],
    [source, count, isMatch],
  );
}

/** The events that end after `instantMs`, unsorted. It skips past seasons. */
export function useEventsEndingAfter(
  instantMs: number,
  scope: 'activeClub' | 'allClubs' = 'activeClub',
): SummaryOf<'event'>[] {
  const sources = useAppSelector((state, persistence) => {
    const activeClub = selectActiveClub(state, persistence);
    return state.account.clubs
      .filter(club => scope === 'allClubs' || club === activeClub)
      .map(club => selectSummarySource(state, persistence, club.id, 'event'));
  }, shallowEqual);
  return useMemo(
    () => sources.flatMap(source => listEventsEndingAfter(source, instantMs)),
    [sources, instantMs],
  );
}

/** Applies `listSummaries` to every type in the active club, newest first. */
function useSummariesOfAllTypes(
  listSummaries: (source: SummarySource) => DocumentSummary[],
): DocumentSummary[] {
  const sources = useAppSelector((state, persistence) => {
    const clubId = selectActiveClub(state, persistence)?.id;
    return DOCUMENT_TYPES.map(type =>
      selectSummarySource(state, persistence, clubId, type),
    );
  }, shallowEqual);
  return useMemo(
    () => sortByRecency(sources.flatMap(source => listSummaries(source))),
    [sources, listSummaries],
  );
}

export function useDeletedSummaries(): DocumentSummary[] {
  return useSummariesOfAllTypes(listDeletedSummaries);
}

/** The id of a conflict copy of the document `id` that has not been reviewed. */
export function useConflictCopyId(
  type: DocumentType,
  id: string,
): string | undefined {
  const summaries = useDocumentSummaries(type);
  return useMemo(
    () => summaries.find(summary => summary.conflictSourceId === id)?.id,
    [summaries, id],
  );
}

export function useConflictCopies(): DocumentSummary[] {
  return useSummariesOfAllTypes(listConflictCopies);
}
