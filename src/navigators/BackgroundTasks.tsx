import { SyncNotices } from '../components/Sync/SyncNotices';
import { useCrestDownloads } from '../hooks/useClubCrest';
import { useEventReminders } from '../hooks/useEventReminders';
import { useReceiptForwarding } from '../hooks/useReceiptForwarding';
import { useIncomingLinks } from './useIncomingLinks';

/** What runs on every screen. It must follow the navigator, whose effects make navigation possible. */
export function BackgroundTasks() {
  useIncomingLinks();
  useCrestDownloads();
  useEventReminders();
  useReceiptForwarding();
  return <SyncNotices />;
}
