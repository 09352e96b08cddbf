import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClubDocument } from '../../domain/documents/types';

export interface Draft {
  /** Its `version` is the version that the draft opened. */
  document: ClubDocument;
  /** The document before any edit. Unknown for a draft read from storage. */
  original: ClubDocument | undefined;
  /** Only a dirty draft is persisted, and outlives its last screen. */
  isDirty: boolean;
  /** The number of mounted screens that show it. */
  openCount: number;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftChanged(state, { payload: draft }: PayloadAction<Draft>) {
      state[draft.document.id] = draft;
    },
    draftRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
});

export const { draftChanged, draftRemoved } = draftsSlice.actions;
