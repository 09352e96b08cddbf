import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createPressEmitters } from './createPressEmitters';
import { getNativeIdGroup } from './nativeIds';
import type { NotificationData, NotificationService } from './types';

export interface NativePresses {
  onPress: NotificationService['onPress'];
  /** Delivers the press that launched the current Android activity, if any. */
  readInitialPress(): Promise<void>;
}

/** notifee needs its background handler before React starts, so the entry point calls this. */
export function listenForNativePresses(): NativePresses {
  const emitters = createPressEmitters();
  // Android can report a launching press both as an event and as the initial notification.
  const handledIds = new Set<string>();

  function emitPress({ id = '', data }: Notification = {}) {
    const group = getNativeIdGroup(id);
    if (group && !handledIds.has(id)) {
      handledIds.add(id);
      emitters[group].emit((data ?? {}) as NotificationData);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    onPress: (group, listener) => emitters[group].subscribe(listener),
    async readInitialPress() {
      // iOS reports a launching press as a foreground event.
      if (Platform.OS === 'android') {
        emitPress((await notifee.getInitialNotification())?.notification);
      }
    },
  };
}
