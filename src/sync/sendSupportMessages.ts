import { RequestError } from '../api/RequestError';
import { noticeAdded } from '../store/slices/notices';
import {
  removeSupportMessage,
  SUPPORT_OUTBOX,
} from '../store/thunks/supportOutbox';
import type { SyncRun } from './SyncRun';

/** Empties the outbox. After a transient failure it waits for the next run. */
export async function sendSupportMessages(run: SyncRun): Promise<void> {
  for (const message of run.storage.values.get(SUPPORT_OUTBOX)) {
    try {
      await run.awaitResponse(run.api.support.send(message));
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      if (error.isTransient) {
        return;
      }
      run.store.dispatch(noticeAdded({ kind: 'supportMessageRejected' }));
    }
    run.store.dispatch(removeSupportMessage(message.id));
  }
}
