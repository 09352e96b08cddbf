import notifee, { EventType } from '@notifee/react-native';
import { listenForNativePresses } from './nativePresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const NOTIFICATION = { id: 'eventReminders:e1:1', data: { eventId: 'e1' } };

function emitEvent(registration, type) {
  const [handleEvent] = registration.mock.lastCall;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

function subscribe(presses, group) {
  const listener = jest.fn();
  presses.onPress(group, listener);
  return listener;
}

test('a press reaches only the listener of its group', async () => {
  const presses = listenForNativePresses();
  const reminderListener = subscribe(presses, 'eventReminders');
  const timerListener = subscribe(presses, 'runTimer');

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(reminderListener.mock.calls).toEqual([[{ eventId: 'e1' }]]);
  expect(timerListener).not.toHaveBeenCalled();
});

test('a delivery is not a press', async () => {
  const listener = subscribe(listenForNativePresses(), 'eventReminders');

  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('the press that launched the app reaches a later listener', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  const presses = listenForNativePresses();

  await presses.readInitialPress();

  expect(subscribe(presses, 'eventReminders')).toHaveBeenCalledWith({
    eventId: 'e1',
  });
});

test('a press that Android reports twice is delivered once', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  const presses = listenForNativePresses();
  const listener = subscribe(presses, 'eventReminders');

  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
  await presses.readInitialPress();

  expect(listener).toHaveBeenCalledTimes(1);
});
