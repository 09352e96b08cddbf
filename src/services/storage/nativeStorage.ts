import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV, deleteMMKV, type Configuration } from 'react-native-mmkv';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from './types';

const SECURE_STORAGE_ID = 'secure';
const KEYCHAIN_SERVICE = 'app.chalkline.storage-key';

/** MMKV's own methods throw when they are detached from their instance. */
function openMmkv(configuration: Configuration): KeyValueStorage {
  const mmkv = createMMKV(configuration);
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}

/** Holds unsent edits, so a damaged file is salvaged. */
export function openStorage(): KeyValueStorage {
  return openMmkv({ id: 'storage', recoveryStrategy: 'recover-on-error' });
}

/** A partly recovered cache would have gaps behind its cursor, so a damaged file is discarded. */
export function openCacheStorage(): KeyValueStorage {
  return openMmkv({ id: 'cache', recoveryStrategy: 'discard-on-error' });
}

async function readEncryptionKey(): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  } catch {
    // Android can invalidate a Keystore entry for good. A new key costs one sign-in.
    return null;
  }
}

async function createEncryptionKey(): Promise<string> {
  // 32 characters, the maximum that MMKV accepts for AES-256.
  const encryptionKey = createUuid().replace(/-/g, '');
  await setGenericPassword(SECURE_STORAGE_ID, encryptionKey, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  // Whatever an earlier key encrypted is now unreadable.
  deleteMMKV(SECURE_STORAGE_ID);
  return encryptionKey;
}

export async function openSecureStorage(): Promise<KeyValueStorage> {
  const encryptionKey =
    (await readEncryptionKey()) ?? (await createEncryptionKey());
  return openMmkv({
    id: SECURE_STORAGE_ID,
    encryptionKey,
    encryptionType: 'AES-256',
  });
}
