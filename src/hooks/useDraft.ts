import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { hasEqualContent } from '../domain/documents/content';
import type {
  DocumentContent,
  DocumentOfType,
  DocumentType,
} from '../domain/documents/types';
import { selectActiveClub } from '../store/selectors/account';
import { selectDocumentOfType } from '../store/selectors/documents';
import {
  buildDocument,
  toDocumentEdit,
  type DocumentChange,
} from '../store/thunks/documents';
import {
  closeDraft,
  discardDraft,
  editDraft,
  openDraft,
  saveDraft,
} from '../store/thunks/drafts';
import { useAppDispatch, useAppSelector } from './useDataLayer';
import {
  useClubOfDocument,
  useMissingStatus,
  type DocumentStatus,
} from './useOpenedDocument';
import { useStorageWrite } from './useStorageWrite';

interface DraftOptions<Type extends DocumentType> {
  /** The content of the new document when `id` is undefined. Called once. */
  createContent?: () => DocumentContent<Type>;
  /**
   * Shows changes from other devices while there are no unsaved edits. Set it
   * only when the screen renders from `document` and keeps no copy of it.
   */
  isLive?: boolean;
}

export interface DraftActions<Type extends DocumentType> {
  /** Persists at once, so call it per gesture or keystroke and not per frame. */
  update(change: DocumentChange<Type>): void;
  /**
   * Applies `change`, such as derived fields, and saves. Returns the saved
   * document, or undefined after telling the coach that storage failed.
   */
  save(change?: DocumentChange<Type>): DocumentOfType<Type> | undefined;
  discard(): void;
}

export interface DocumentDraft<
  Type extends DocumentType,
> extends DraftActions<Type> {
  /** Undefined while the status is `loading` or `missing`. */
  document: DocumentOfType<Type> | undefined;
  /** When `deleted`, saving a dirty draft brings the document back. */
  status: DocumentStatus;
  /** Whether it has unsaved edits, also from before the app was killed. */
  isDirty: boolean;
  /** Whether it has never been saved. */
  isNew: boolean;
}

/**
 * Edits a document through its one persisted draft, which all screens that
 * pass the same id share. A new document's id is `document.id`.
 *
 *     const draft = useDraft('note', route.params?.noteId, { createContent });
 *     const allowLeaving = useDiscardGuard(draft.isDirty, draft.discard);
 *     draft.update({ title });
 *     if (draft.save()) { allowLeaving(); navigation.goBack(); }
 *
 * `update`, `save` and `discard` keep their identity and act on the latest edits.
 */
export function useDraft<Type extends DocumentType>(
  type: Type,
  requestedId: string | undefined,
  { createContent, isLive = false }: DraftOptions<Type> = {},
): DocumentDraft<Type> {
  const dispatch = useAppDispatch();
  const write = useStorageWrite();
  const [newDocument] = useState(() =>
    requestedId === undefined && createContent
      ? dispatch(buildDocument(type, createContent()))
      : undefined,
  );
  const id = requestedId ?? newDocument?.id ?? '';

  const savedDocument = useAppSelector((state, persistence) =>
    selectDocumentOfType(state, persistence, type, id),
  );
  const draftDocument = useAppSelector(state => state.drafts[id]?.document);
  const isDirty = useAppSelector(state => state.drafts[id]?.isDirty ?? false);
  const hasClub = useAppSelector(state =>
    state.account.clubs.some(club => club.id === newDocument?.clubId),
  );
  const document =
    (draftDocument?.documentType === type
      ? (draftDocument as DocumentOfType<Type>)
      : savedDocument) ??
    (hasClub && id === newDocument?.id ? newDocument : undefined);

  const isAvailable = document !== undefined;
  const open = useEffectEvent(() => document && dispatch(openDraft(document)));
  useLayoutEffect(() => {
    if (!isAvailable) {
      return undefined;
    }
    open();
    return () => dispatch(closeDraft(id));
  }, [dispatch, id, isAvailable]);

  useLayoutEffect(() => {
    if (!isDirty && savedDocument && draftDocument) {
      const isOutdated = savedDocument !== draftDocument;
      // A newer version with the same content needs no conflict either.
      if (
        isOutdated &&
        (isLive || hasEqualContent(savedDocument, draftDocument))
      ) {
        dispatch(discardDraft(id));
      }
    }
  }, [dispatch, id, isLive, isDirty, savedDocument, draftDocument]);

  const missingStatus = useMissingStatus(isAvailable ? undefined : requestedId);
  useClubOfDocument(document?.clubId);

  const actions = useMemo<DraftActions<Type>>(
    () => ({
      update(change) {
        write(editDraft(id, toDocumentEdit(change)));
      },
      save: (change = {}) =>
        write(saveDraft(id, toDocumentEdit(change)))?.result as
          DocumentOfType<Type> | undefined,
      discard() {
        write(discardDraft(id));
      },
    }),
    [id, write],
  );

  const presentStatus = savedDocument?.deleted ? 'deleted' : 'ready';
  return {
    ...actions,
    document,
    status: isAvailable ? presentStatus : missingStatus,
    isDirty,
    isNew: savedDocument === undefined,
  };
}

/**
 * The active club's drafts of `type` that have unsaved edits and no open
 * screen, newest first. Pass one's id to its editor to resume it.
 */
export function useResumableDrafts<Type extends DocumentType>(
  type: Type,
): DocumentOfType<Type>[] {
  return useAppSelector((state, persistence) => {
    const clubId = selectActiveClub(state, persistence)?.id;
    return Object.values(state.drafts)
      .filter(draft => draft.isDirty && draft.openCount === 0)
      .map(draft => draft.document)
      .filter(item => item.documentType === type && item.clubId === clubId)
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  }, shallowEqual) as DocumentOfType<Type>[];
}
