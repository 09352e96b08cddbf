import type { NotificationGroup } from '../../src/services/notifications/types';
import { createFakeNotifications } from '../standIns/createFakeNotifications';
import { showSystemNotice } from './systemNotices';

const POLL_INTERVAL_MS = 1_000;

/** Shows event reminders as banners while the preview is open. */
export function createBrowserNotifications() {
  const notifications = createFakeNotifications();

  function showDueNotifications(group: NotificationGroup) {
    const [next, ...later] = notifications.scheduled[group];
    if (next && next.triggerAt <= Date.now()) {
      notifications.scheduled[group] = later;
      const onPress = () => notifications.press(group, next.data);
      showSystemNotice({ ...next, action: { label: 'Open', onPress } });
    }
  }

  setInterval(() => showDueNotifications('eventReminders'), POLL_INTERVAL_MS);
  return notifications;
}
