import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createSerialQueue } from '../createSerialQueue';
import type { KeyValueStorage } from '../storage/types';
import { replaceNativeSchedule } from './nativeSchedule';
import type { NotificationPermission, NotificationService } from './types';

const HAS_PROMPTED_KEY = 'notifications.hasPrompted';

export function createNativeNotifications(
  storage: KeyValueStorage,
  onPress: NotificationService['onPress'],
): NotificationService {
  const enqueueTask = createSerialQueue();

  function mapPermission({
    authorizationStatus,
  }: NotificationSettings): NotificationPermission {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android reports DENIED before the first prompt too.
    const isBeforePrompt =
      Platform.OS === 'android' && !storage.getString(HAS_PROMPTED_KEY);
    return isBeforePrompt ? 'undetermined' : 'denied';
  }

  return {
    onPress,
    getPermission: async () =>
      mapPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission();
      storage.set(HAS_PROMPTED_KEY, 'true');
      return mapPermission(settings);
    },
    replaceScheduled: (group, notifications) =>
      enqueueTask(() => replaceNativeSchedule(group, notifications)),
  };
}
