import { RequestError } from '../api/RequestError';
import type { RootState } from '../store/rootReducer';
import type { PendingMutation } from '../store/slices/mutationQueue';
import { dropRevokedClub, holdClub } from '../store/thunks/account';
import {
  acknowledgeMutation,
  rejectMutation,
} from '../store/thunks/mutationOutcomes';
import { writeMutations } from '../store/thunks/mutations';
import type { SyncRun } from './SyncRun';

function selectNextMutation(state: RootState): PendingMutation | undefined {
  return state.mutationQueue.find(
    mutation =>
      mutation.state !== 'rejected' &&
      !state.account.heldClubIds.includes(mutation.document.clubId),
  );
}

function createRefusalHandler(mutation: PendingMutation, error: RequestError) {
  const { code, fields } = error;
  switch (code) {
    case 'subscription_expired':
      return holdClub(mutation.document.clubId);
    case 'membership_revoked':
      return dropRevokedClub(mutation.document.clubId);
    default:
      return rejectMutation(mutation, {
        code,
        fieldNames: Object.keys(fields),
      });
  }
}

async function sendMutation(run: SyncRun, mutation: PendingMutation) {
  const { dispatch, getState } = run.store;
  // The coach may leave or delete the club while the request is in flight.
  const isQueued = () =>
    getState().mutationQueue.some(
      item => item.idempotencyKey === mutation.idempotencyKey,
    );

  if (mutation.state === 'unsent') {
    dispatch(writeMutations([{ ...mutation, state: 'sent' }]));
  }
  try {
    const result = await run.awaitResponse(
      run.api.documents.put(mutation.document, mutation.idempotencyKey),
    );
    if (isQueued()) {
      dispatch(acknowledgeMutation(mutation, result));
    }
  } catch (error) {
    if (!(error instanceof RequestError) || error.isTransient) {
      throw error;
    }
    if (isQueued()) {
      dispatch(createRefusalHandler(mutation, error));
    }
  }
}

/** Sends the queue in order, and rejects at the first transient failure. */
export async function replayQueue(run: SyncRun): Promise<void> {
  let mutation = selectNextMutation(run.store.getState());
  while (mutation) {
    await sendMutation(run, mutation);
    mutation = selectNextMutation(run.store.getState());
  }
}
