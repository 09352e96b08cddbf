import { useCallback } from 'react';
import { showFlash } from '../services/flashMessage';
import type { AppThunk } from '../store/createStore';
import { StorageError } from '../store/persistence/RecordStore';
import { useAppDispatch } from './useDataLayer';

/** Undefined when the write failed. */
type StorageWrite = <Result>(
  thunk: AppThunk<Result>,
) => { result: Result } | undefined;

/** Dispatches a thunk that writes to storage, and tells the coach if it fails. */
export function useStorageWrite(): StorageWrite {
  const dispatch = useAppDispatch();
  return useCallback<StorageWrite>(
    thunk => {
      try {
        return { result: dispatch(thunk) };
      } catch (error) {
        if (!(error instanceof StorageError)) {
          throw error;
        }
        showFlash({
          type: 'danger',
          message: 'Couldn’t save on this device. Free up space and try again.',
        });
        return undefined;
      }
    },
    [dispatch],
  );
}
