import { createSlice } from '@reduxjs/toolkit';

interface SessionState {
  userId: string | undefined;
  /**
   * Cached documents and stored values are read lazily, outside the state
   * tree. A change to them increases this, which re-runs the selectors.
   */
  storageRevision: number;
}

const initialState: SessionState = { userId: undefined, storageRevision: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storageChanged(state) {
      state.storageRevision += 1;
    },
  },
});

export const { storageChanged } = sessionSlice.actions;
