import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SyncFailure = 'unreachable' | 'server' | 'device';

export interface DownloadProgress {
  downloadedCount: number;
  /** Undefined when the server does not report it. */
  remainingCount: number | undefined;
}

interface SyncState {
  /** The sync engine starts a run whenever this increases. */
  requestCount: number;
  isRunning: boolean;
  failure: SyncFailure | undefined;
  lastSuccessMs: number | undefined;
  /** Defined between the pages of a pull that has several. */
  download: DownloadProgress | undefined;
}

const initialState: SyncState = {
  requestCount: 0,
  isRunning: false,
  failure: undefined,
  lastSuccessMs: undefined,
  download: undefined,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state) {
      state.requestCount += 1;
    },
    syncStarted(state) {
      state.isRunning = true;
    },
    pageDownloaded(state, { payload }: PayloadAction<DownloadProgress>) {
      const earlierCount = state.download?.downloadedCount ?? 0;
      state.failure = undefined;
      state.download = {
        downloadedCount: earlierCount + payload.downloadedCount,
        remainingCount: payload.remainingCount,
      };
    },
    syncSucceeded(state, { payload: nowMs }: PayloadAction<number>) {
      state.isRunning = false;
      state.failure = undefined;
      state.download = undefined;
      state.lastSuccessMs = nowMs;
    },
    syncFailed(state, { payload }: PayloadAction<SyncFailure>) {
      state.isRunning = false;
      state.failure = payload;
    },
    networkLost(state) {
      state.failure = 'unreachable';
    },
  },
});

export const {
  syncRequested,
  syncStarted,
  pageDownloaded,
  syncSucceeded,
  syncFailed,
  networkLost,
} = syncSlice.actions;
