import { v4 as createUuid } from 'uuid';
import type {
  ClubDocument,
  DocumentContent,
  DocumentOfType,
  DocumentType,
} from '../../domain/documents/types';
import type { AppThunk } from '../createStore';
import { selectActiveClub } from '../selectors/account';
import { selectDocument } from '../selectors/documents';
import { getTimestamp } from './clock';
import {
  applyDraftEdit,
  discardDraft,
  writeDraft,
  type DocumentEdit,
} from './drafts';
import { enqueueMutations } from './mutations';

/** Older than any version that the server assigns. */
const UNMATCHED_VERSION = 1;

/**
 * The fields to set, or a pure function that derives them from the current
 * document. A field set to undefined is removed.
 */
export type DocumentChange<Type extends DocumentType> =
  | Partial<DocumentOfType<Type>>
  | ((document: DocumentOfType<Type>) => Partial<DocumentOfType<Type>>);

export function toDocumentEdit<Type extends DocumentType>(
  change: DocumentChange<Type>,
): DocumentEdit {
  return document => {
    const current = document as DocumentOfType<Type>;
    const fields = typeof change === 'function' ? change(current) : change;
    return { ...current, ...fields };
  };
}

/** Builds a new, unsaved document in the active club. */
export function buildDocument<Type extends DocumentType>(
  documentType: Type,
  content: DocumentContent<Type>,
): AppThunk<DocumentOfType<Type>> {
  return (dispatch, getState, { persistence }) => {
    const club = selectActiveClub(getState(), persistence);
    if (!club) {
      throw new Error(`cannot create a ${documentType} without a club`);
    }
    const fields: object = content;
    return {
      ...fields,
      id: createUuid(),
      documentType,
      clubId: club.id,
      version: 0,
      updatedAt: dispatch(getTimestamp()),
      deleted: false,
      authorId: getState().session.userId,
      conflictSourceId: undefined,
    } as DocumentOfType<Type>;
  };
}

export function createDocuments<Type extends DocumentType>(
  type: Type,
  contents: DocumentContent<Type>[],
): AppThunk<DocumentOfType<Type>[]> {
  return dispatch => {
    const documents = contents.map(content =>
      dispatch(buildDocument(type, content)),
    );
    dispatch(enqueueMutations(documents));
    return documents;
  };
}

/** Persists a draft of a new document, for a screen to open by its id. */
export function createDraft<Type extends DocumentType>(
  type: Type,
  content: DocumentContent<Type>,
): AppThunk<string> {
  return dispatch => {
    const document = dispatch(buildDocument(type, content));
    dispatch(
      writeDraft({
        document,
        original: undefined,
        isDirty: true,
        openCount: 0,
      }),
    );
    return document.id;
  };
}

/**
 * Saves `edit` of each document. It is applied to the document's draft first,
 * so that saving the draft later neither undoes it nor conflicts with it.
 */
export function updateDocuments(ids: string[], edit: DocumentEdit): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const updatedAt = dispatch(getTimestamp());
    const documents = ids.flatMap((id): ClubDocument[] => {
      const draft = getState().drafts[id];
      if (draft) {
        const original = draft.original && edit(draft.original);
        dispatch(writeDraft(applyDraftEdit({ ...draft, original }, edit)));
      }
      const current = selectDocument(getState(), persistence, id);
      if (!current) {
        return [];
      }
      const { clubId, version } = current;
      return [{ ...edit(current), id, clubId, version, updatedAt }];
    });
    dispatch(enqueueMutations(documents));
  };
}

/** Keeps the saved content, so that it can be restored, and drops any draft. */
export function deleteDocuments(ids: string[]): AppThunk {
  return dispatch => {
    dispatch(updateDocuments(ids, item => ({ ...item, deleted: true })));
    ids.forEach(id => dispatch(discardDraft(id)));
  };
}

export function restoreDocuments(ids: string[]): AppThunk {
  return updateDocuments(ids, document => ({ ...document, deleted: false }));
}

/**
 * Saves each of `documents` over the current document with its id. A draft keeps
 * its own content, so it is given a version that makes its save a conflict.
 */
export function replaceDocuments(documents: ClubDocument[]): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const updatedAt = dispatch(getTimestamp());
    const replacements = documents.flatMap((replacement): ClubDocument[] => {
      const draft = getState().drafts[replacement.id];
      if (draft) {
        const document = { ...draft.document, version: UNMATCHED_VERSION };
        dispatch(writeDraft({ ...draft, document }));
      }
      const current = selectDocument(getState(), persistence, replacement.id);
      return current
        ? [{ ...replacement, version: current.version, updatedAt }]
        : [];
    });
    dispatch(enqueueMutations(replacements));
  };
}
