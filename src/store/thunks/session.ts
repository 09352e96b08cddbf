import { isClubDocument } from '../../domain/documents/guards';
import type { AppThunk } from '../createStore';
import { isAccount, isPendingMutation } from '../persistence/recordGuards';
import { stateReplaced } from '../rootReducer';
import { EMPTY_ACCOUNT } from '../slices/account';
import type { Draft } from '../slices/drafts';
import { ACCOUNT_KEY } from './account';

/** Reads the account, the queue and the drafts. Documents are read on demand. */
export function openSession(userId: string): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    const storage = persistence.openUser(userId);
    let hasUnreadableRecord = false;
    const onCorrupt = () => (hasUnreadableRecord = true);

    const mutationQueue = storage.mutations
      .readAll(isPendingMutation, onCorrupt)
      .sort((first, second) => first.sequence - second.sequence);
    const drafts: Record<string, Draft> = {};
    for (const document of storage.drafts.readAll(isClubDocument, onCorrupt)) {
      drafts[document.id] = {
        document,
        original: undefined,
        isDirty: true,
        openCount: 0,
      };
    }
    dispatch(
      stateReplaced({
        session: { userId, storageRevision: 0 },
        account: storage.records.read(ACCOUNT_KEY, isAccount) ?? EMPTY_ACCOUNT,
        mutationQueue,
        drafts,
        notices: hasUnreadableRecord ? [{ kind: 'recordUnreadable' }] : [],
      }),
    );
  };
}

/**
 * - `expired` keeps everything for the same user's next sign-in.
 * - `signedOut` keeps unsent changes, drafts and preferences.
 */
export type SessionEndReason = 'expired' | 'signedOut';

export function closeSession(reason: SessionEndReason): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    const { records, cache } = persistence.requireUser();
    if (reason === 'signedOut') {
      records.remove(ACCOUNT_KEY);
      cache.clear();
    }
    persistence.closeUser();
    dispatch(
      stateReplaced({
        notices: reason === 'expired' ? [{ kind: 'signInExpired' }] : [],
      }),
    );
  };
}
