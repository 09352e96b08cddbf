import { useEffect } from 'react';
import { isNoteEmpty } from '../../domain/notes/notes';
import { useClubAccess } from '../../hooks/useClubAccess';
import { useResumableDrafts } from '../../hooks/useDraft';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import { discardDraft, saveDraft } from '../../store/thunks/drafts';

/** Saves the notes that the app was killed on. A note has no Save button, so it does not ask. */
export function useSaveInterruptedNotes(): void {
  const drafts = useResumableDrafts('note');
  const { canEdit } = useClubAccess();
  const write = useStorageWrite();
  useEffect(() => {
    for (const note of canEdit ? drafts : []) {
      write(isNoteEmpty(note) ? discardDraft(note.id) : saveDraft(note.id));
    }
  }, [canEdit, drafts, write]);
}
