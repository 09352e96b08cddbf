import type {
  NotificationGroup,
  NotificationPress,
  NotificationService,
} from './types';

interface Subscription {
  group: NotificationGroup;
  listener: (data: NotificationPress['data']) => void;
}

/** Delivers presses to listeners, and holds the latest one that has none yet. */
export function createPressDispatcher() {
  const subscriptions = new Set<Subscription>();
  let undeliveredPress: NotificationPress | null = null;

  function dispatchPress(press: NotificationPress): void {
    const receivers = [...subscriptions].filter(
      ({ group }) => group === press.group,
    );
    undeliveredPress = receivers.length === 0 ? press : null;
    receivers.forEach(({ listener }) => listener(press.data));
  }

  const onPress: NotificationService['onPress'] = (group, listener) => {
    const subscription = { group, listener };
    subscriptions.add(subscription);
    if (undeliveredPress) {
      dispatchPress(undeliveredPress);
    }
    return () => {
      subscriptions.delete(subscription);
    };
  };

  return { dispatchPress, onPress };
}
