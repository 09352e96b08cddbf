import type { Api } from '../api/createApi';
import { RequestError } from '../api/RequestError';
import type { AppStore, StoreContext } from '../store/createStore';
import { selectClub } from '../store/selectors/account';
import {
  syncFailed,
  syncStarted,
  syncSucceeded,
  type SyncFailure,
} from '../store/slices/sync';
import { updateAccount } from '../store/thunks/account';
import { pullChanges } from './pullChanges';
import { replayQueue } from './replayQueue';
import { sendSupportMessages } from './sendSupportMessages';
import type { SyncRun } from './SyncRun';

export interface SyncDependencies extends StoreContext {
  api: Api;
  store: AppStore;
}

/** Releases the held clubs that the last pull shows as writable again. */
function releaseHeldClubs({ store }: SyncRun): boolean {
  const state = store.getState();
  const heldClubIds = state.account.heldClubIds.filter(
    clubId => selectClub(state, clubId)?.subscriptionStatus === 'expired',
  );
  store.dispatch(updateAccount({ heldClubIds }));
  return heldClubIds.length < state.account.heldClubIds.length;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof RequestError) {
    return error.code === 'unreachable' ? 'unreachable' : 'server';
  }
  return 'device';
}

/**
 * One sync run: replays the queue, then pulls. It records its progress in the
 * store and rejects when it fails. Two runs must not overlap.
 */
export async function synchronize({
  api,
  store,
  persistence,
  getDeviceTimeMs,
}: SyncDependencies): Promise<void> {
  const storage = persistence.requireUser();
  const isSameUser = () => persistence.user === storage;
  const run: SyncRun = {
    api,
    store,
    storage,
    getDeviceTimeMs,
    awaitResponse: request =>
      request.finally(() => {
        if (!isSameUser()) {
          throw new Error('sync aborted: the user signed out');
        }
      }),
  };

  store.dispatch(syncStarted());
  try {
    await replayQueue(run);
    await pullChanges(run);
    if (releaseHeldClubs(run)) {
      await replayQueue(run);
    }
    await sendSupportMessages(run);
    storage.cache.compactIndexes();
    store.dispatch(syncSucceeded(getDeviceTimeMs()));
  } catch (error) {
    if (isSameUser()) {
      store.dispatch(syncFailed(classifyFailure(error)));
    }
    throw error;
  }
}
