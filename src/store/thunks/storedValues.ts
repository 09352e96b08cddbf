import type { AppThunk } from '../createStore';
import type { Persistence } from '../persistence/Persistence';
import type { StoredValue, ValueStore } from '../persistence/ValueStore';
import { storageChanged } from '../slices/session';

function getValueStore(
  persistence: Persistence,
  scope: StoredValue<unknown>['scope'],
): ValueStore | undefined {
  return scope === 'device'
    ? persistence.deviceValues
    : persistence.user?.values;
}

export function readStoredValue<Value>(
  persistence: Persistence,
  definition: StoredValue<Value>,
): Value {
  const values = getValueStore(persistence, definition.scope);
  return values ? values.get(definition) : definition.defaultValue;
}

/** Does nothing for a user's value while nobody is signed in. */
export function writeStoredValue<Value>(
  definition: StoredValue<Value>,
  value: Value,
): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    getValueStore(persistence, definition.scope)?.set(definition, value);
    dispatch(storageChanged());
  };
}
