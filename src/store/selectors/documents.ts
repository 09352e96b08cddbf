import { weakMapMemoize } from '@reduxjs/toolkit';
import type {
  ClubDocument,
  DocumentOfType,
  DocumentType,
} from '../../domain/documents/types';
import type { Persistence } from '../persistence/Persistence';
import type { RootState } from '../rootReducer';
import type { PendingMutation } from '../slices/mutationQueue';

/** The last queued state of each document that has a mutation. */
export const getPendingDocuments = weakMapMemoize(
  (queue: PendingMutation[]): ReadonlyMap<string, ClubDocument> =>
    new Map(queue.map(({ document }) => [document.id, document])),
);

/** The server's copy, from any of the user's clubs. */
function selectCachedDocument(
  state: RootState,
  persistence: Persistence,
  id: string,
): ClubDocument | undefined {
  for (const club of state.account.clubs) {
    const document = persistence.user?.cache.getDocument(club.id, id);
    if (document) {
      return document;
    }
  }
  return undefined;
}

/** The server's copy with pending mutations on top. It may be deleted. */
export function selectDocument(
  state: RootState,
  persistence: Persistence,
  id: string,
): ClubDocument | undefined {
  return (
    getPendingDocuments(state.mutationQueue).get(id) ??
    selectCachedDocument(state, persistence, id)
  );
}

export function selectDocumentOfType<Type extends DocumentType>(
  state: RootState,
  persistence: Persistence,
  type: Type,
  id: string | undefined,
): DocumentOfType<Type> | undefined {
  const document = id ? selectDocument(state, persistence, id) : undefined;
  return document?.documentType === type
    ? (document as DocumentOfType<Type>)
    : undefined;
}

/** Undefined also for a deleted document. */
export function selectLiveDocument<Type extends DocumentType>(
  state: RootState,
  persistence: Persistence,
  type: Type,
  id: string | undefined,
): DocumentOfType<Type> | undefined {
  const document = selectDocumentOfType(state, persistence, type, id);
  return document?.deleted ? undefined : document;
}
