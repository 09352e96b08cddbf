import type { KeyValueStorage } from '../../src/services/storage/types';

export function createInMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): KeyValueStorage {
  const values = new Map(initialEntries);
  return {
    getString: key => values.get(key),
    set(key, value) {
      values.set(key, value);
    },
    remove(key) {
      values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
  };
}
