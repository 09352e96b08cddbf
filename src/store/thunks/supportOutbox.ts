import { v4 as createUuid } from 'uuid';
import { array, object, string } from 'yup';
import type { Schemas } from '../../api/types';
import type { AppThunk } from '../createStore';
import type { PersistedValue } from '../persistence/ValueStore';
import { syncRequested } from '../slices/sync';
import { readPersistedValue, writePersistedValue } from './persistedValues';

/** Support messages that the server has not received, oldest first. */
export const SUPPORT_OUTBOX: PersistedValue<
  Schemas['SupportMessageCreation'][]
> = {
  key: 'supportOutbox',
  scope: 'user',
  schema: array(object({ id: string().required(), body: string().required() })),
  defaultValue: [],
};

export function enqueueSupportMessage(body: string): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    const messages = readPersistedValue(persistence, SUPPORT_OUTBOX);
    const message = { id: createUuid(), body };
    dispatch(writePersistedValue(SUPPORT_OUTBOX, [...messages, message]));
    dispatch(syncRequested());
  };
}

export function removeSupportMessage(id: string): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    const messages = readPersistedValue(persistence, SUPPORT_OUTBOX);
    const otherMessages = messages.filter(message => message.id !== id);
    dispatch(writePersistedValue(SUPPORT_OUTBOX, otherMessages));
  };
}
