import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SyncStatusBadge } from '../Sync/SyncStatusBadge';

/** The sync status, shown only while the device is offline or a change is held up. */
export function QuietSyncStatus() {
  const { state } = useSyncStatus();
  if (state === 'upToDate' || state === 'syncing') {
    return null;
  }
  return (
    <View style={styles.status}>
      <SyncStatusBadge />
    </View>
  );
}

// The touch area overlaps its neighbours, so that the header keeps its height.
const styles = StyleSheet.create({ status: { marginVertical: -13 } });
