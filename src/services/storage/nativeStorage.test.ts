import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import {
  openCacheStorage,
  openSecureStorage,
  openStorage,
} from './nativeStorage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getGenericPassword.mockResolvedValue(false);
});

test('a damaged file is recovered for edits and discarded for the cache', () => {
  openStorage();
  openCacheStorage();

  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'storage', recoveryStrategy: 'recover-on-error' }],
    [{ id: 'cache', recoveryStrategy: 'discard-on-error' }],
  ]);
});

test('the first launch stores a 32-byte key that cannot leave the device', async () => {
  await openSecureStorage();

  expect(setGenericPassword).toHaveBeenCalledWith(
    'secure',
    expect.stringMatching(/^[0-9a-f]{32}$/),
    {
      service: 'app.chalkline.storage-key',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

test('a later launch opens the token store with the stored key', async () => {
  getGenericPassword.mockResolvedValue({ password: 'stored-key' });

  await openSecureStorage();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'secure',
    encryptionKey: 'stored-key',
    encryptionType: 'AES-256',
  });
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('an unreadable key is replaced, and only the token store is deleted', async () => {
  getGenericPassword.mockRejectedValue(new Error('key invalidated'));

  await openSecureStorage();

  const [[, newKey]] = setGenericPassword.mock.calls;
  expect(deleteMMKV.mock.calls).toEqual([['secure']]);
  expect(createMMKV.mock.calls[0][0].encryptionKey).toBe(newKey);
});

test('the token store is not opened with a key that the keychain refused', async () => {
  setGenericPassword.mockRejectedValue(new Error('keychain is locked'));

  await expect(openSecureStorage()).rejects.toThrow('keychain is locked');
  expect(createMMKV).not.toHaveBeenCalled();
});
