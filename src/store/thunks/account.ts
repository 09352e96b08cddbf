import { isDeepEqual } from '../../domain/documents/content';
import type { AppThunk } from '../createStore';
import { accountChanged, type Account } from '../slices/account';
import { noticeAdded } from '../slices/notices';
import { deleteDraft } from './drafts';
import { removeMutation } from './mutations';

export const ACCOUNT_KEY = 'account';

/** Unchanged fields keep their identity, so an empty pull renders nothing. */
export function updateAccount(changes: Partial<Account>): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const { account } = getState();
    const changedEntries = Object.entries(changes).filter(
      ([key, value]) => !isDeepEqual(account[key as keyof Account], value),
    );
    if (changedEntries.length > 0) {
      const newAccount = { ...account, ...Object.fromEntries(changedEntries) };
      persistence.requireUser().records.write(ACCOUNT_KEY, newAccount);
      dispatch(accountChanged(newAccount));
    }
  };
}

/** Holds a club's mutations after a 402, and tells the coach once. */
export function holdClub(clubId: string): AppThunk {
  return (dispatch, getState) => {
    const { heldClubIds } = getState().account;
    dispatch(updateAccount({ heldClubIds: [...heldClubIds, clubId] }));
    dispatch(noticeAdded({ kind: 'subscriptionExpired', clubId }));
  };
}

/**
 * Removes a club's documents, mutations and drafts. The club itself goes last,
 * so that the next pull completes an interrupted drop.
 */
export function removeClub(clubId: string): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const { account, drafts, mutationQueue } = getState();
    persistence.requireUser().cache.dropClub(clubId);
    mutationQueue
      .filter(mutation => mutation.document.clubId === clubId)
      .forEach(mutation => dispatch(removeMutation(mutation)));
    Object.values(drafts)
      .filter(draft => draft.document.clubId === clubId)
      .forEach(draft => dispatch(deleteDraft(draft.document.id)));
    dispatch(
      updateAccount({
        clubs: account.clubs.filter(club => club.id !== clubId),
        memberships: account.memberships.filter(item => item.clubId !== clubId),
        heldClubIds: account.heldClubIds.filter(id => id !== clubId),
      }),
    );
  };
}

/** Removes a club that the user did not choose to leave, and says so. */
export function dropRevokedClub(clubId: string): AppThunk {
  return (dispatch, getState) => {
    const club = getState().account.clubs.find(({ id }) => id === clubId);
    dispatch(removeClub(clubId));
    dispatch(noticeAdded({ kind: 'clubDropped', clubName: club?.name }));
  };
}
