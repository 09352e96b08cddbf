import { hasEqualContent } from '../../domain/documents/content';
import type { ClubDocument } from '../../domain/documents/types';
import type { AppThunk } from '../createStore';
import { selectDocument } from '../selectors/documents';
import { draftChanged, draftRemoved, type Draft } from '../slices/drafts';
import { getTimestamp } from './clock';
import { enqueueMutations } from './mutations';

export type DocumentEdit = (document: ClubDocument) => ClubDocument;

export function deleteDraft(id: string): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    persistence.user?.drafts.remove(id);
    dispatch(draftRemoved(id));
  };
}

/** Persists a dirty draft. A clean one stays in memory while it is open. */
export function writeDraft(draft: Draft): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    const { id } = draft.document;
    if (draft.isDirty) {
      persistence.requireUser().drafts.write(id, draft.document);
      dispatch(draftChanged(draft));
    } else if (draft.openCount > 0) {
      persistence.requireUser().drafts.remove(id);
      dispatch(draftChanged(draft));
    } else {
      dispatch(deleteDraft(id));
    }
  };
}

function createCleanDraft(document: ClubDocument, openCount: number): Draft {
  return { document, original: document, isDirty: false, openCount };
}

export function applyDraftEdit(draft: Draft, edit: DocumentEdit): Draft {
  const { id, clubId, version } = draft.document;
  const document = { ...edit(draft.document), id, clubId, version };
  const isDirty = !draft.original || !hasEqualContent(draft.original, document);
  return { ...draft, document, isDirty };
}

/** Joins the document's draft, or starts one at the version of `document`. */
export function openDraft(document: ClubDocument): AppThunk {
  return (dispatch, getState) => {
    const draft =
      getState().drafts[document.id] ?? createCleanDraft(document, 0);
    dispatch(draftChanged({ ...draft, openCount: draft.openCount + 1 }));
  };
}

export function closeDraft(id: string): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().drafts[id];
    if (draft && (draft.isDirty || draft.openCount > 1)) {
      const openCount = Math.max(0, draft.openCount - 1);
      dispatch(draftChanged({ ...draft, openCount }));
    } else {
      dispatch(draftRemoved(id));
    }
  };
}

/** Keeps the edit in memory even when it throws a StorageError. */
export function editDraft(id: string, edit: DocumentEdit): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().drafts[id];
    if (!draft) {
      return;
    }
    const updatedAt = dispatch(getTimestamp());
    const editedDraft = applyDraftEdit(draft, document => ({
      ...edit(document),
      updatedAt,
    }));
    try {
      dispatch(writeDraft(editedDraft));
    } catch (error) {
      dispatch(draftChanged(editedDraft));
      throw error;
    }
  };
}

/** Drops the unsaved edits. An open draft moves to the saved document. */
export function discardDraft(id: string): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const draft = getState().drafts[id];
    if (draft) {
      const document =
        selectDocument(getState(), persistence, id) ??
        draft.original ??
        draft.document;
      dispatch(writeDraft(createCleanDraft(document, draft.openCount)));
    }
  };
}

/**
 * Queues the draft with the version that it opened, and returns the document.
 * A saved document whose draft has no changes is not written again.
 */
export function saveDraft(
  id: string,
  edit: DocumentEdit = document => document,
): AppThunk<ClubDocument | undefined> {
  return (dispatch, getState, { persistence }) => {
    const openedDraft = getState().drafts[id];
    if (!openedDraft) {
      return undefined;
    }
    const draft = applyDraftEdit(openedDraft, edit);
    const savedDocument = selectDocument(getState(), persistence, id);
    if (savedDocument && !draft.isDirty) {
      return savedDocument;
    }
    const updatedAt = dispatch(getTimestamp());
    const document = { ...draft.document, deleted: false, updatedAt };
    // A draft that outlives an interrupted save must hold the saved content.
    if (
      openedDraft.isDirty &&
      !hasEqualContent(openedDraft.document, document)
    ) {
      dispatch(writeDraft({ ...draft, document, isDirty: true }));
    }
    dispatch(enqueueMutations([document]));
    dispatch(writeDraft(createCleanDraft(document, draft.openCount)));
    return document;
  };
}
