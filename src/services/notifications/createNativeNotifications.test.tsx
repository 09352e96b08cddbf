import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createInMemoryStorage } from '../../../dev/standIns/createInMemoryStorage';
import { createNativeNotifications } from './createNativeNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const REMINDER = {
  id: 'e1',
  title: 'Training',
  body: 'Pitch 2',
  triggerAt: Date.now() + 3_600_000,
  data: { eventId: 'e1' },
};

let notifications;

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  const settings = { authorizationStatus, android: { alarm } };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

function getLastTriggerCall() {
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  setSettings();
  notifications = createNativeNotifications(createInMemoryStorage(), jest.fn());
});

test('a reminder has a channel, an icon, a press action and an exact trigger', async () => {
  await notifications.replaceScheduled('eventReminders', [REMINDER]);

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'eventReminders', sound: 'default' }),
  );
  expect(getLastTriggerCall()).toEqual({
    notification: {
      id: `eventReminders:e1:${REMINDER.triggerAt}`,
      title: 'Training',
      body: 'Pitch 2',
      data: { eventId: 'e1' },
      android: {
        channelId: 'eventReminders',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: {
        sound: 'default',
        threadId: 'eventReminders',
        interruptionLevel: 'active',
      },
    },
    trigger: {
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.triggerAt,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  });
});

test('a timer signal is time-sensitive and uses the alarm clock', async () => {
  await notifications.replaceScheduled('runTimer', [REMINDER]);

  expect(getLastTriggerCall()).toMatchObject({
    notification: { ios: { interruptionLevel: 'timeSensitive' } },
    trigger: { alarmManager: { type: AlarmType.SET_ALARM_CLOCK } },
  });
});

test('without the exact alarm permission, the trigger is inexact', async () => {
  setSettings({ alarm: AndroidNotificationSetting.DISABLED });

  await notifications.replaceScheduled('runTimer', [REMINDER]);

  expect(getLastTriggerCall().trigger.alarmManager.type).toBe(
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  );
});

test('markup in a title is escaped only where the system parses HTML', async () => {
  await notifications.replaceScheduled('eventReminders', [
    { ...REMINDER, title: 'U15 <A>' },
  ]);

  expect(getLastTriggerCall().notification.title).toBe(
    Platform.select({ ios: 'U15 <A>', android: 'U15 &#60;A&#62;' }),
  );
});

test('replacing one group cancels nothing in the other', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue([
    'runTimer:a:1',
    'eventReminders:b:1',
  ]);

  await notifications.replaceScheduled('runTimer', []);

  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([
    [['runTimer:a:1']],
  ]);
});

test('a replacement reads the pending ids only after the previous one is scheduled', async () => {
  await Promise.all([
    notifications.replaceScheduled('runTimer', [REMINDER]),
    notifications.replaceScheduled('runTimer', []),
  ]);

  const [scheduleOrder] =
    notifee.createTriggerNotification.mock.invocationCallOrder;
  const [, secondReadOrder] =
    notifee.getTriggerNotificationIds.mock.invocationCallOrder;
  expect(secondReadOrder).toBeGreaterThan(scheduleOrder);
});

test('DENIED before any prompt is undetermined on Android only', async () => {
  setSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await notifications.getPermission()).toBe(
    Platform.select({ ios: 'denied', android: 'undetermined' }),
  );
});

test('a refused prompt leaves the permission denied', async () => {
  setSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});
