import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { formatCount } from '../../domain/text';
import type { SyncStatus } from '../../store/selectors/syncStatus';
import type { ColorName } from '../../theme';
import type { IconComponent } from '../ui';

interface SyncStatusDescription {
  label: string;
  detail: string;
  icon: IconComponent;
  color: ColorName;
}

export function describeSyncStatus({
  state,
  isOffline,
  waitingCount,
  rejectedCount,
}: SyncStatus): SyncStatusDescription {
  switch (state) {
    case 'rejected':
      return {
        label: `${formatCount(rejectedCount, 'change')} refused`,
        detail: 'Nothing is lost. Try again, or discard what you don’t need.',
        icon: CloudAlert,
        color: 'danger',
      };
    case 'waiting':
      return {
        label: `${formatCount(waitingCount, 'change')} waiting`,
        detail: isOffline
          ? 'Saved on this device, and sent as soon as you’re back online.'
          : 'Saved on this device, and sent as soon as possible.',
        icon: isOffline ? CloudOff : CloudUpload,
        color: 'warning',
      };
    case 'offline':
      return {
        label: 'Offline',
        detail: 'Keep working. Your changes are sent when you’re back online.',
        icon: CloudOff,
        color: 'textSecondary',
      };
    case 'failed':
      return {
        label: 'Sync paused',
        detail:
          'Chalkline keeps trying. If this lasts, check that your device has free space.',
        icon: CloudAlert,
        color: 'warning',
      };
    case 'syncing':
      return {
        label: 'Syncing',
        detail: 'Exchanging changes with your club.',
        icon: CloudSync,
        color: 'textSecondary',
      };
    case 'upToDate':
      return {
        label: 'Up to date',
        detail: 'Everything here matches your club.',
        icon: CloudCheck,
        color: 'success',
      };
  }
}
