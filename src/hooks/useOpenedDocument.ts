import { useEffect, useState } from 'react';
import type { DocumentOfType, DocumentType } from '../domain/documents/types';
import { selectDocumentOfType } from '../store/selectors/documents';
import { useActiveClub, useSetActiveClub } from './useActiveClub';
import { useSyncNow } from './useApi';
import { useAppSelector } from './useDataLayer';

/** `loading`: not on this device, and a sync is looking for it. */
export type DocumentStatus = 'ready' | 'deleted' | 'loading' | 'missing';

/** Makes `clubId` the active club once, when it becomes known. */
export function useClubOfDocument(clubId: string | undefined): void {
  const setActiveClub = useSetActiveClub();
  const activeClubId = useActiveClub()?.id;
  const [enteredClubId, setEnteredClubId] = useState<string>();
  useEffect(() => {
    if (clubId !== undefined && clubId !== enteredClubId) {
      setEnteredClubId(clubId);
      if (clubId !== activeClubId) {
        setActiveClub(clubId);
      }
    }
  }, [clubId, enteredClubId, activeClubId, setActiveClub]);
}

/** Syncs once for an id that is not on the device, as after following a link. */
export function useMissingStatus(
  missingId: string | undefined,
): 'loading' | 'missing' {
  const syncNow = useSyncNow();
  const [searchedId, setSearchedId] = useState<string>();
  useEffect(() => {
    if (missingId !== undefined) {
      void syncNow().then(() => setSearchedId(missingId));
    }
  }, [missingId, syncNow]);
  return missingId === searchedId ? 'missing' : 'loading';
}

/**
 * The document that a read-only screen shows. It follows changes from other
 * devices, and switches to the document's club. `document` is defined when the
 * status is `ready` or `deleted`.
 */
export function useOpenedDocument<Type extends DocumentType>(
  type: Type,
  id: string,
): { document: DocumentOfType<Type> | undefined; status: DocumentStatus } {
  const document = useAppSelector((state, persistence) =>
    selectDocumentOfType(state, persistence, type, id),
  );
  const missingStatus = useMissingStatus(document ? undefined : id);
  useClubOfDocument(document?.clubId);

  if (!document) {
    return { document, status: missingStatus };
  }
  return { document, status: document.deleted ? 'deleted' : 'ready' };
}
