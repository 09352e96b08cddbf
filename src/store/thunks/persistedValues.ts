import type { AppThunk } from '../createStore';
import type { Persistence } from '../persistence/Persistence';
import type { PersistedValue, ValueStore } from '../persistence/ValueStore';
import { storageChanged } from '../slices/session';

function getValueStore(
  persistence: Persistence,
  scope: PersistedValue<unknown>['scope'],
): ValueStore | undefined {
  return scope === 'device'
    ? persistence.deviceValues
    : persistence.user?.values;
}

export function readPersistedValue<Value>(
  persistence: Persistence,
  definition: PersistedValue<Value>,
): Value {
  const values = getValueStore(persistence, definition.scope);
  return values ? values.get(definition) : definition.defaultValue;
}

/** Does nothing for a user's value while nobody is signed in. */
export function writePersistedValue<Value>(
  definition: PersistedValue<Value>,
  value: Value,
): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    getValueStore(persistence, definition.scope)?.set(definition, value);
    dispatch(storageChanged());
  };
}
