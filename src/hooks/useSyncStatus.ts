import { shallowEqual } from 'react-redux';
import {
  selectSyncStatus,
  type SyncStatus,
} from '../store/selectors/syncStatus';
import { useAppSelector } from './useDataLayer';

/** It changes after every sync. To know only `isOffline`, use `useIsOffline`. */
export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus, shallowEqual);
}

/** Whether the last attempt could not reach the server. */
export function useIsOffline(): boolean {
  return useAppSelector(state => state.sync.failure === 'unreachable');
}
