import { useCallback, useRef, useState } from 'react';
import { describeError, type ErrorDescription } from '../api/describeError';
import { showFlash } from '../services/flashMessage';

interface RequestOptions {
  /** Shows an error as a flash message, for an action with no form to hold it. */
  isErrorFlashed?: boolean;
}

/** The progress and the error of an online action. */
export function useRequest({ isErrorFlashed }: RequestOptions = {}) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ErrorDescription>();
  const isPendingRef = useRef(false);

  /** Never rejects. A call during another one, as from a double tap, is ignored. */
  const run = useCallback(
    async (action: () => Promise<unknown>) => {
      if (isPendingRef.current) {
        return;
      }
      isPendingRef.current = true;
      setIsPending(true);
      setError(undefined);
      try {
        await action();
      } catch (thrownError) {
        const description = describeError(thrownError);
        setError(description);
        if (isErrorFlashed) {
          showFlash({ type: 'danger', message: description.message });
        }
      } finally {
        isPendingRef.current = false;
        setIsPending(false);
      }
    },
    [isErrorFlashed],
  );

  const clearError = useCallback(() => setError(undefined), []);

  return { run, isPending, error, clearError };
}
