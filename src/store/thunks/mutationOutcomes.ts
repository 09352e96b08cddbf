import type { WriteResult } from '../../api/types';
import type { AppThunk } from '../createStore';
import type { RootState } from '../rootReducer';
import type { PendingMutation, Rejection } from '../slices/mutationQueue';
import { noticeAdded } from '../slices/notices';
import { storageChanged } from '../slices/session';
import { writeDraft } from './drafts';
import { removeMutation, writeMutations } from './mutations';

/** The later mutations that are built on `mutation`. */
function selectDependents(
  state: RootState,
  { sequence, document }: PendingMutation,
): PendingMutation[] {
  return state.mutationQueue.filter(
    other =>
      other.sequence > sequence &&
      other.state !== 'sent' &&
      other.document.id === document.id &&
      other.document.version === document.version,
  );
}

/** Gives `version` to the mutations and the draft built on `mutation`. */
function rebaseDependents(
  mutation: PendingMutation,
  version: number,
): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().drafts[mutation.document.id];
    if (draft?.document.version === mutation.document.version) {
      const document = { ...draft.document, version };
      dispatch(writeDraft({ ...draft, document }));
    }
    for (const dependent of selectDependents(getState(), mutation)) {
      const document = { ...dependent.document, version };
      dispatch(writeMutations([{ ...dependent, document }]));
    }
  };
}

/**
 * The mutation is removed last. After an interruption it is sent again, the
 * server repeats its outcome, and the remaining steps are completed.
 */
export function acknowledgeMutation(
  mutation: PendingMutation,
  { outcome, document, conflictCopy }: WriteResult,
): AppThunk {
  return (dispatch, getState, { persistence }) => {
    // A club enters the cache only through a pull.
    if (getState().account.clubs.some(club => club.id === document.clubId)) {
      const documents = conflictCopy ? [document, conflictCopy] : [document];
      persistence.requireUser().cache.storeDocuments(documents);
      dispatch(storageChanged());
    }
    if (outcome === 'stored') {
      dispatch(rebaseDependents(mutation, document.version));
    }
    dispatch(removeMutation(mutation));
    if (conflictCopy && !conflictCopy.deleted) {
      const { id: copyId, documentType } = conflictCopy;
      dispatch(
        noticeAdded({ kind: 'conflictCopyCreated', documentType, copyId }),
      );
    }
  };
}

/** Keeps a refused mutation visible, unless the coach has saved over it. */
export function rejectMutation(
  mutation: PendingMutation,
  rejection: Rejection,
): AppThunk {
  return (dispatch, getState) => {
    if (selectDependents(getState(), mutation).length > 0) {
      dispatch(removeMutation(mutation));
      return;
    }
    dispatch(writeMutations([{ ...mutation, state: 'rejected', rejection }]));
    dispatch(noticeAdded({ kind: 'mutationRejected' }));
  };
}
