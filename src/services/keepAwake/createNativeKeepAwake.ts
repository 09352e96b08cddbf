import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { KeepAwakeService } from './types';

/** The library has one flag, so it is cleared only when the last holder releases. */
export function createNativeKeepAwake(): KeepAwakeService {
  const holders = new Set<object>();
  return {
    acquire() {
      const holder = {};
      holders.add(holder);
      activateKeepAwake();
      return () => {
        holders.delete(holder);
        if (holders.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
