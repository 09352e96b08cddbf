import {
  enqueueSupportMessage,
  SUPPORT_OUTBOX,
} from '../store/thunks/supportOutbox';
import { usePersistedValue } from './usePersistedValue';
import { useStorageWrite } from './useStorageWrite';

/** Support messages are stored first, and each sync sends those that wait. */
export function useSupportOutbox() {
  const [waitingMessages] = usePersistedValue(SUPPORT_OUTBOX);
  const write = useStorageWrite();
  return {
    waitingMessages,
    /** Returns false, and tells the coach, when it could not be stored. */
    send: (body: string) => write(enqueueSupportMessage(body)) !== undefined,
  };
}
