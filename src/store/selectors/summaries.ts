import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  summarizeDocument,
  type DocumentSummary,
  type SummaryOf,
} from '../../domain/documents/summary';
import type { ClubDocument, DocumentType } from '../../domain/documents/types';
import { sortByKey } from '../../domain/sorting';
import type { Persistence } from '../persistence/Persistence';
import type { SummaryIndex } from '../persistence/SummaryIndex';
import type { RootState } from '../rootReducer';
import type { PendingMutation } from '../slices/mutationQueue';
import { getPendingDocuments } from './documents';

/**
 * The summaries of one club and type: the cached ones with the pending ones on
 * top. Creating it reads nothing, and it keeps its identity until one changes.
 */
export interface SummarySource {
  index: SummaryIndex | undefined;
  pendingSummaries: DocumentSummary[];
}

const EMPTY_SOURCE: SummarySource = { index: undefined, pendingSummaries: [] };

const summarizePendingDocument = weakMapMemoize(summarizeDocument);

const getSourceSelector = weakMapMemoize((index: SummaryIndex) => {
  const selectPendingDocuments = lruMemoize(
    (queue: PendingMutation[], clubId: string, type: DocumentType) =>
      Array.from(getPendingDocuments(queue).values()).filter(
        document =>
          document.clubId === clubId && document.documentType === type,
      ),
    { resultEqualityCheck: shallowEqual },
  );
  const createSource = lruMemoize(
    (documents: ClubDocument[], _revision: number): SummarySource => ({
      index,
      pendingSummaries: documents.map(item => summarizePendingDocument(item)),
    }),
  );
  return (queue: PendingMutation[], clubId: string, type: DocumentType) =>
    createSource(selectPendingDocuments(queue, clubId, type), index.revision);
});

export function selectSummarySource(
  state: RootState,
  persistence: Persistence,
  clubId: string | undefined,
  type: DocumentType,
): SummarySource {
  if (clubId === undefined || persistence.user === undefined) {
    return EMPTY_SOURCE;
  }
  const index = persistence.user.cache.getIndex(clubId, type);
  return getSourceSelector(index)(state.mutationQueue, clubId, type);
}

function filterSummaries(
  { pendingSummaries }: SummarySource,
  cachedSummaries: ReadonlyMap<string, DocumentSummary> | undefined,
  isMatch: (summary: DocumentSummary) => boolean,
): DocumentSummary[] {
  const pendingIds = new Set(pendingSummaries.map(summary => summary.id));
  const summaries = pendingSummaries.filter(isMatch);
  cachedSummaries?.forEach(summary => {
    if (isMatch(summary) && !pendingIds.has(summary.id)) {
      summaries.push(summary);
    }
  });
  return summaries;
}

/** In no particular order. All callers share one array per source. */
export const listLiveSummaries = weakMapMemoize((source: SummarySource) =>
  filterSummaries(source, source.index?.loadAll(), item => !item.deleted),
);

export const mapLiveSummaries = weakMapMemoize(
  (source: SummarySource): ReadonlyMap<string, DocumentSummary> =>
    new Map(listLiveSummaries(source).map(summary => [summary.id, summary])),
);

export function listDeletedSummaries(source: SummarySource): DocumentSummary[] {
  return filterSummaries(source, source.index?.loadAll(), item => item.deleted);
}

export function listConflictCopies(source: SummarySource): DocumentSummary[] {
  return listLiveSummaries(source).filter(summary => summary.conflictSourceId);
}

export function sortByRecency(summaries: DocumentSummary[]): DocumentSummary[] {
  return sortByKey(summaries, summary => -Date.parse(summary.updatedAt));
}

/** The `count` most recently changed summaries that match, newest first. */
export function listRecentSummaries(
  source: SummarySource,
  count: number,
  isMatch: (summary: DocumentSummary) => boolean,
): DocumentSummary[] {
  const isLiveMatch = (item: DocumentSummary) => !item.deleted && isMatch(item);
  // Each pending summary may hide one cached match.
  const loadCount = count + source.pendingSummaries.length;
  const cachedSummaries = source.index?.loadRecent(loadCount, isLiveMatch);
  const matches = filterSummaries(source, cachedSummaries, isLiveMatch);
  return sortByRecency(matches).slice(0, count);
}

/** The events that end after `instantMs`, in no particular order. */
export function listEventsEndingAfter(
  source: SummarySource,
  instantMs: number,
): SummaryOf<'event'>[] {
  return filterSummaries(
    source,
    source.index?.loadEventsEndingAfter(instantMs),
    summary =>
      summary.documentType === 'event' &&
      !summary.deleted &&
      Date.parse(summary.end) > instantMs,
  ) as SummaryOf<'event'>[];
}
