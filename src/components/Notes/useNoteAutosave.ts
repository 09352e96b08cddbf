import { isNoteEmpty } from '../../domain/notes/notes';
import type { DocumentDraft } from '../../hooks/useDraft';
import { useLeaveEffect } from '../../hooks/useLeaveEffect';

/** Saves `draft` when the screen is left or the app leaves the foreground. A new, empty note is dropped. */
export function useNoteAutosave(draft: DocumentDraft<'note'>): void {
  useLeaveEffect(() => {
    if (!draft.document || !draft.isDirty) {
      return;
    }
    if (draft.isNew && isNoteEmpty(draft.document)) {
      draft.discard();
    } else {
      draft.save();
    }
  });
}
