import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { KeyValueStorage } from '../services/storage/types';

const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Returns undefined for a missing or damaged record. */
function parseRecord<Value>(record: string | undefined): Value | undefined {
  try {
    return record === undefined ? undefined : JSON.parse(record);
  } catch {
    return undefined;
  }
}

export function readStoredValue<Value>(storage: KeyValueStorage, key: string) {
  return parseRecord<Value>(storage.getString(key));
}

/** Stores `value` as JSON, or removes `key` for undefined, and updates each `useStoredValue`. */
export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): void {
  if (value === undefined) {
    storage.remove(key);
  } else {
    storage.set(key, JSON.stringify(value));
  }
  listeners.forEach(listener => listener());
}

/** State that survives a restart, shared by every component that uses the same `key`. */
export function useStoredValue<Value>(storage: KeyValueStorage, key: string) {
  const record = useSyncExternalStore(subscribe, () => storage.getString(key));
  const value = useMemo(() => parseRecord<Value>(record), [record]);
  const setValue = useCallback(
    (nextValue: Value | undefined) => writeStoredValue(storage, key, nextValue),
    [storage, key],
  );
  return [value, setValue] as const;
}
