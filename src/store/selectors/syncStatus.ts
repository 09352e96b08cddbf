import type { RootState } from '../rootReducer';
import type { DownloadProgress } from '../slices/sync';

/** In order of precedence. */
export type SyncState =
  'rejected' | 'waiting' | 'offline' | 'failed' | 'syncing' | 'upToDate';

export interface SyncStatus {
  state: SyncState;
  /** Whether the last attempt could not reach the server. */
  isOffline: boolean;
  /** The number of documents with a change that the server has not answered. */
  waitingCount: number;
  rejectedCount: number;
  lastSuccessMs: number | undefined;
  download: DownloadProgress | undefined;
}

function getSyncState(
  { sync }: RootState,
  waitingCount: number,
  rejectedCount: number,
): SyncState {
  if (rejectedCount > 0) {
    return 'rejected';
  }
  if (waitingCount > 0) {
    return sync.isRunning && !sync.failure ? 'syncing' : 'waiting';
  }
  if (sync.failure) {
    return sync.failure === 'unreachable' ? 'offline' : 'failed';
  }
  // A routine pull leaves the status quiet.
  const isCatchingUp = sync.download || sync.lastSuccessMs === undefined;
  return isCatchingUp ? 'syncing' : 'upToDate';
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const { mutationQueue, sync } = state;
  const waiting = mutationQueue.filter(item => item.state !== 'rejected');
  const waitingCount = new Set(waiting.map(item => item.document.id)).size;
  const rejectedCount = mutationQueue.length - waiting.length;
  return {
    state: getSyncState(state, waitingCount, rejectedCount),
    isOffline: sync.failure === 'unreachable',
    waitingCount,
    rejectedCount,
    lastSuccessMs: sync.lastSuccessMs,
    download: sync.download,
  };
}
