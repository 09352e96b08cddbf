import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { DocumentOfType, DocumentType } from '../domain/documents/types';
import { selectLiveDocument } from '../store/selectors/documents';
import { useAppSelector } from './useDataLayer';

/**
 * One whole document from any of the user's clubs, or undefined when it is
 * unknown or deleted. It is parsed on first use and keeps its identity until it
 * changes. A screen opens its own subject with `useOpenedDocument` or `useDraft`.
 */
export function useDocument<Type extends DocumentType>(
  type: Type,
  id: string | undefined,
): DocumentOfType<Type> | undefined {
  return useAppSelector((state, persistence) =>
    selectLiveDocument(state, persistence, type, id),
  );
}

/** Up to a hundred whole documents by id. Unknown and deleted ones are absent. */
export function useDocuments<Type extends DocumentType>(
  type: Type,
  ids: readonly (string | undefined)[],
): ReadonlyMap<string, DocumentOfType<Type>> {
  const documents = useAppSelector(
    (state, persistence) =>
      ids.flatMap(id => selectLiveDocument(state, persistence, type, id) ?? []),
    shallowEqual,
  ) as DocumentOfType<Type>[];
  return useMemo(
    () => new Map(documents.map(document => [document.id, document])),
    [documents],
  );
}
