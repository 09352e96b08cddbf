import { createPressEmitters } from '../../src/services/notifications/createPressEmitters';
import { selectSchedulable } from '../../src/services/notifications/selectSchedulable';
import type {
  NotificationGroup,
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '../../src/services/notifications/types';

export interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  scheduled: Record<NotificationGroup, ScheduledNotification[]>;
  /** Acts as the user's press on a notification that carries `data`. */
  press(group: NotificationGroup, data: Record<string, string>): void;
}

export function createFakeNotifications(): FakeNotifications {
  const pressEmitters = createPressEmitters();
  const fake: FakeNotifications = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduled: { eventReminders: [], runTimer: [] },
    press: (group, data) => pressEmitters[group].emit(data),
    onPress: (group, listener) => pressEmitters[group].subscribe(listener),
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = fake.promptAnswer;
      }
      return fake.permission;
    },
    async replaceScheduled(group, notifications) {
      fake.scheduled[group] = selectSchedulable(
        group,
        notifications,
        Date.now(),
      );
    },
  };
  return fake;
}
