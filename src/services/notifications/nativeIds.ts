import type { NotificationGroup, ScheduledNotification } from './types';

const GROUPS: NotificationGroup[] = ['eventReminders', 'runTimer'];

/** The trigger time makes the id unique among everything that was ever shown. */
export function createNativeId(
  group: NotificationGroup,
  { id, triggerAt }: ScheduledNotification,
): string {
  return `${group}:${id}:${triggerAt}`;
}

export function getNativeIdGroup(
  nativeId: string,
): NotificationGroup | undefined {
  return GROUPS.find(group => nativeId.startsWith(`${group}:`));
}
