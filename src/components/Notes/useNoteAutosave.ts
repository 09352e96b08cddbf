import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { isNoteEmpty } from '../../domain/notes/notes';
import type { DocumentDraft } from '../../hooks/useDraft';

/** Saves `draft` when the screen is left or the app leaves the foreground. A new, empty note is dropped. */
export function useNoteAutosave(draft: DocumentDraft<'note'>): void {
  const navigation = useNavigation();

  const saveNote = useEffectEvent(() => {
    if (!draft.document || !draft.isDirty) {
      return;
    }
    if (draft.isNew && isNoteEmpty(draft.document)) {
      draft.discard();
    } else {
      draft.save();
    }
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => saveNote()),
    [navigation],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        saveNote();
      }
    });
    return () => subscription.remove();
  }, []);
}
