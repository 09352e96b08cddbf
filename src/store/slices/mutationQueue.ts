import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestErrorCode } from '../../api/RequestError';
import type { ClubDocument } from '../../domain/documents/types';

export interface Rejection {
  code: RequestErrorCode;
  fieldNames: string[];
}

export interface PendingMutation {
  /** The position in the queue, and the storage key. */
  sequence: number;
  idempotencyKey: string;
  /** A `sent` mutation is immutable, since the server may have applied it. */
  state: 'unsent' | 'sent' | 'rejected';
  /** Its `version` is the version that the edit started from. */
  document: ClubDocument;
  rejection?: Rejection;
}

export const mutationQueueSlice = createSlice({
  name: 'mutationQueue',
  initialState: [] as PendingMutation[],
  reducers: {
    /** Replaces mutations by sequence, and appends the new ones. */
    mutationsWritten(state, { payload }: PayloadAction<PendingMutation[]>) {
      const mutations = [...original(state), ...payload];
      const entries = mutations.map(item => [item.sequence, item] as const);
      return Array.from(new Map(entries).values());
    },
    mutationRemoved: (state, { payload: sequence }: PayloadAction<number>) =>
      original(state).filter(mutation => mutation.sequence !== sequence),
  },
});

export const { mutationsWritten, mutationRemoved } = mutationQueueSlice.actions;
