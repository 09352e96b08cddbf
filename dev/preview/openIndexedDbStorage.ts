import { openDB } from 'idb';
import type { KeyValueStorage } from '../../src/services/storage/types';
import { createInMemoryStorage } from '../standIns/createInMemoryStorage';

const STORE_NAME = 'entries';

/**
 * Synchronous storage that reads from memory and writes through to IndexedDB.
 * localStorage holds about 5 MB, and ten seasons of documents are about 25 MB.
 */
export async function openIndexedDbStorage(
  databaseName: string,
): Promise<KeyValueStorage> {
  const database = await openDB(databaseName, 1, {
    upgrade: created =>
      created.createObjectStore(STORE_NAME, { keyPath: 'key' }),
  });
  const records: { key: string; value: string }[] =
    await database.getAll(STORE_NAME);
  const memory = createInMemoryStorage(
    records.map(({ key, value }) => [key, value]),
  );
  const changedKeys = new Set<string>();

  function flush() {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    for (const key of changedKeys) {
      const value = memory.getString(key);
      void (value === undefined
        ? transaction.store.delete(key)
        : transaction.store.put({ key, value }));
    }
    changedKeys.clear();
    // An explicit commit completes even if the page unloads first.
    transaction.commit();
  }

  function markChanged(key: string) {
    if (changedKeys.size === 0) {
      queueMicrotask(flush);
    }
    changedKeys.add(key);
  }

  return {
    ...memory,
    set(key, value) {
      memory.set(key, value);
      markChanged(key);
    },
    remove(key) {
      memory.remove(key);
      markChanged(key);
    },
  };
}
