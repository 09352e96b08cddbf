import { v4 as createUuid } from 'uuid';
import type { ClubDocument } from '../../domain/documents/types';
import type { AppThunk } from '../createStore';
import {
  mutationRemoved,
  mutationsWritten,
  type PendingMutation,
} from '../slices/mutationQueue';
import { syncRequested } from '../slices/sync';

/** Writes all of the mutations or, when storage fails, none. */
export function writeMutations(mutations: PendingMutation[]): AppThunk {
  return (dispatch, getState, { persistence }) => {
    const records = persistence.requireUser().mutations;
    const writtenSequences: number[] = [];
    try {
      for (const mutation of mutations) {
        records.write(String(mutation.sequence), mutation);
        writtenSequences.push(mutation.sequence);
      }
    } catch (error) {
      for (const sequence of writtenSequences) {
        const previous = getState().mutationQueue.find(
          mutation => mutation.sequence === sequence,
        );
        if (previous) {
          records.write(String(sequence), previous);
        } else {
          records.remove(String(sequence));
        }
      }
      throw error;
    }
    dispatch(mutationsWritten(mutations));
  };
}

export function removeMutation({ sequence }: PendingMutation): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    persistence.requireUser().mutations.remove(String(sequence));
    dispatch(mutationRemoved(sequence));
  };
}

/**
 * Queues a write of each document. It takes the position of the document's
 * last mutation when it is built on that one and that one is not in flight.
 *
 * Every edit on a device reaches both the saved document and its draft, so an
 * edit is built on each earlier mutation that has the same version.
 */
export function enqueueMutations(documents: ClubDocument[]): AppThunk {
  return (dispatch, getState) => {
    const queue = getState().mutationQueue;
    const lastMutations = new Map(queue.map(item => [item.document.id, item]));
    let lastSequence = queue[queue.length - 1]?.sequence ?? 0;

    const mutations = documents.map((document): PendingMutation => {
      const last = lastMutations.get(document.id);
      const isMergeable =
        last !== undefined &&
        last.state !== 'sent' &&
        last.document.version === document.version;
      return {
        sequence: isMergeable ? last.sequence : ++lastSequence,
        idempotencyKey: createUuid(),
        state: 'unsent',
        document,
      };
    });
    dispatch(writeMutations(mutations));
    dispatch(syncRequested());
  };
}

function findRejectedMutation(
  queue: PendingMutation[],
  sequence: number,
): PendingMutation | undefined {
  return queue.find(
    item => item.sequence === sequence && item.state === 'rejected',
  );
}

/** Uses a new key, since the server may have recorded the refusal. */
export function retryRejectedMutation(sequence: number): AppThunk {
  return (dispatch, getState) => {
    const mutation = findRejectedMutation(getState().mutationQueue, sequence);
    if (mutation) {
      const { document } = mutation;
      const idempotencyKey = createUuid();
      dispatch(
        writeMutations([
          { sequence, idempotencyKey, state: 'unsent', document },
        ]),
      );
      dispatch(syncRequested());
    }
  };
}

export function discardRejectedMutation(sequence: number): AppThunk {
  return (dispatch, getState) => {
    const mutation = findRejectedMutation(getState().mutationQueue, sequence);
    if (mutation) {
      dispatch(removeMutation(mutation));
    }
  };
}
