import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
  type AndroidChannel,
  type IOSNotificationInterruptionLevel,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { escapeMarkup } from '../../domain/shapes/svgMarkup';
import { createNativeId, getNativeIdGroup } from './nativeIds';
import { selectSchedulable } from './selectSchedulable';
import type { NotificationGroup, ScheduledNotification } from './types';

// notifee throws on a trigger time that has passed by the time it is called.
const MIN_LEAD_TIME_MS = 250;

interface GroupSettings {
  channel: Omit<AndroidChannel, 'id'>;
  exactAlarmType: AlarmType;
  interruptionLevel: IOSNotificationInterruptionLevel;
}

const GROUP_SETTINGS: Record<NotificationGroup, GroupSettings> = {
  eventReminders: {
    channel: { name: 'Event reminders' },
    exactAlarmType: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    interruptionLevel: 'active',
  },
  runTimer: {
    channel: { name: 'Session timer', vibrationPattern: [100, 500, 200, 500] },
    // Doze limits the rate of every other alarm type, and intervals are seconds apart.
    exactAlarmType: AlarmType.SET_ALARM_CLOCK,
    interruptionLevel: 'timeSensitive',
  },
};

/** Android silently drops an exact alarm that the app has no permission for. */
async function getAlarmType(group: NotificationGroup): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : GROUP_SETTINGS[group].exactAlarmType;
}

/** notifee parses a title and a body as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escapeMarkup(text) : text;
}

async function cancelGroup(group: NotificationGroup) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const groupIds = pendingIds.filter(id => getNativeIdGroup(id) === group);
  if (groupIds.length > 0) {
    await notifee.cancelTriggerNotifications(groupIds);
  }
}

export async function replaceNativeSchedule(
  group: NotificationGroup,
  notifications: ScheduledNotification[],
): Promise<void> {
  const { channel, interruptionLevel } = GROUP_SETTINGS[group];
  await cancelGroup(group);
  await notifee.createChannel({
    ...channel,
    id: group,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const alarmType = await getAlarmType(group);

  const schedulable = selectSchedulable(
    group,
    notifications,
    Date.now() + MIN_LEAD_TIME_MS,
  );
  await Promise.all(
    schedulable.map(notification =>
      notifee.createTriggerNotification(
        {
          id: createNativeId(group, notification),
          title: formatText(notification.title),
          body: formatText(notification.body),
          data: notification.data,
          android: {
            channelId: group,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default', threadId: group, interruptionLevel },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.triggerAt,
          alarmManager: { type: alarmType },
        },
      ),
    ),
  );
}
