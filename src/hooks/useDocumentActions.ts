import { useMemo } from 'react';
import type {
  DocumentContent,
  DocumentOfType,
  DocumentType,
} from '../domain/documents/types';
import { showFlash } from '../services/flashMessage';
import { selectLiveDocument } from '../store/selectors/documents';
import {
  createDocuments,
  createDraft,
  deleteDocuments,
  restoreDocuments,
  toDocumentEdit,
  updateDocuments,
  type DocumentChange,
} from '../store/thunks/documents';
import { discardDraft } from '../store/thunks/drafts';
import { useDataLayer } from './useDataLayer';
import { useStorageWrite } from './useStorageWrite';

/** A document or its summary. */
interface Reference<Type extends DocumentType = DocumentType> {
  id: string;
  documentType: Type;
}

function listIds(references: Reference | readonly Reference[]): string[] {
  return [references].flat().map(reference => reference.id);
}

/**
 * One-step writes: duplicate, pin, move a date, delete. A form or an editor
 * uses `useDraft`, which detects concurrent edits. Each action is synchronous
 * and durable when it returns. When storage fails it tells the coach, saves
 * nothing, and returns false or undefined.
 */
export function useDocumentActions() {
  const { store, persistence } = useDataLayer();
  const write = useStorageWrite();

  return useMemo(() => {
    function createMany<Type extends DocumentType>(
      type: Type,
      contents: DocumentContent<Type>[],
    ): DocumentOfType<Type>[] | undefined {
      return write(createDocuments(type, contents))?.result;
    }

    function saveMany<Type extends DocumentType>(
      references: readonly Reference<Type>[],
      change: DocumentChange<Type>,
    ): boolean {
      const edit = toDocumentEdit(change);
      return write(updateDocuments(listIds(references), edit)) !== undefined;
    }

    function restore(references: Reference | readonly Reference[]): boolean {
      return write(restoreDocuments(listIds(references))) !== undefined;
    }

    return {
      /** Saves a new document in the active club. Metadata in `content` is replaced. */
      create: <Type extends DocumentType>(
        type: Type,
        content: DocumentContent<Type>,
      ) => createMany(type, [content])?.[0],
      createMany,

      /** `save(note, { isPinned: true })`, or `save(session, current => ({ entries }))`. */
      save: <Type extends DocumentType>(
        reference: Reference<Type>,
        change: DocumentChange<Type>,
      ) => saveMany([reference], change),
      saveMany,

      /** Deletes one or many, and shows `message` with one Undo. */
      remove(references: Reference | readonly Reference[], message: string) {
        if (!write(deleteDocuments(listIds(references)))) {
          return false;
        }
        const action = { label: 'Undo', onPress: () => restore(references) };
        showFlash({ message, type: 'info', action });
        return true;
      },
      restore,

      /** Persists an unsaved new document, and returns the id for `useDraft`. */
      createDraft: <Type extends DocumentType>(
        type: Type,
        content: DocumentContent<Type>,
      ) => write(createDraft(type, content))?.result,
      discardDraft(id: string): void {
        write(discardDraft(id));
      },

      /** `useDocument` for an event handler. */
      getDocument: <Type extends DocumentType>(type: Type, id: string) =>
        selectLiveDocument(store.getState(), persistence, type, id),
    };
  }, [store, persistence, write]);
}
