import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SyncStatusBadge } from '../Sync/SyncStatusBadge';

/** The sync status, shown only while the device is offline or a change is held up. */
export function QuietSyncStatus() {
  const { state } = useSyncStatus();
  return state === 'upToDate' || state === 'syncing' ? null : (
    <SyncStatusBadge />
  );
}
