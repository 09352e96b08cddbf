import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DocumentType } from '../../domain/documents/types';

/** Something that sync did and that the coach is told once. */
export type Notice =
  | { kind: 'subscriptionExpired'; clubId: string }
  | { kind: 'clubDropped'; clubName: string | undefined }
  | { kind: 'conflictCopyCreated'; documentType: DocumentType; copyId: string }
  | { kind: 'mutationRejected' }
  | { kind: 'recordUnreadable' }
  | { kind: 'supportMessageRejected' }
  | { kind: 'signInExpired' };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeAdded(state, { payload }: PayloadAction<Notice>) {
      state.push(payload);
    },
    noticesShown: (state, { payload: count }: PayloadAction<number>) =>
      state.slice(count),
  },
});

export const { noticeAdded, noticesShown } = noticesSlice.actions;
