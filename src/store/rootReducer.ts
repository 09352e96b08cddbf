import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { accountSlice } from './slices/account';
import { draftsSlice } from './slices/drafts';
import { mutationQueueSlice } from './slices/mutationQueue';
import { noticesSlice } from './slices/notices';
import { sessionSlice } from './slices/session';
import { syncSlice } from './slices/sync';

const combinedReducer = combineSlices(
  accountSlice,
  draftsSlice,
  mutationQueueSlice,
  noticesSlice,
  sessionSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Replaces the whole state at sign-in and sign-out. */
export const stateReplaced = createAction<Partial<RootState>>('stateReplaced');

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(
    stateReplaced.match(action) ? action.payload : state,
    action,
  );
}
