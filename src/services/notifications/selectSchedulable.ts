import type { NotificationGroup, ScheduledNotification } from './types';

/** The sum stays within Android's limit of 50 pending triggers; iOS allows 64. */
export const MAX_PENDING_COUNTS: Record<NotificationGroup, number> = {
  eventReminders: 30,
  runTimer: 20,
};

/** Returns the earliest notifications after `now` that fit the group's limit. */
export function selectSchedulable(
  group: NotificationGroup,
  notifications: ScheduledNotification[],
  now: number,
): ScheduledNotification[] {
  return notifications
    .filter(notification => notification.triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_PENDING_COUNTS[group]);
}
