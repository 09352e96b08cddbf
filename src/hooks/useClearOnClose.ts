import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSetPersistedValue, type PersistedValue } from './usePersistedValue';

/** Clears the pending value that opened this screen when it is closed. A sign-out or a restart keeps it. */
export function useClearOnClose<Value>(
  definition: PersistedValue<Value | undefined>,
): void {
  const navigation = useNavigation();
  const setValue = useSetPersistedValue(definition);
  useEffect(
    () => navigation.addListener('beforeRemove', () => setValue(undefined)),
    [navigation, setValue],
  );
}
