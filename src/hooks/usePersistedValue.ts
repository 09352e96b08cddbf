import { useCallback } from 'react';
import type { PersistedValue } from '../store/persistence/ValueStore';
import {
  readPersistedValue,
  writePersistedValue,
} from '../store/thunks/persistedValues';
import { useAppSelector } from './useDataLayer';
import { useStorageWrite } from './useStorageWrite';

export type { PersistedValue };

export function useSetPersistedValue<Value>(
  definition: PersistedValue<Value>,
): (value: Value) => void {
  const write = useStorageWrite();
  return useCallback(
    value => {
      write(writePersistedValue(definition, value));
    },
    [definition, write],
  );
}

/** Like `useState`, but validated, shared, and kept across restarts. */
export function usePersistedValue<Value>(
  definition: PersistedValue<Value>,
): [Value, (value: Value) => void] {
  const value = useAppSelector((_state, persistence) =>
    readPersistedValue(persistence, definition),
  );
  return [value, useSetPersistedValue(definition)];
}
