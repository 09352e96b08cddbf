import { useCallback, useRef, useState } from 'react';
import { describeError, type ErrorDescription } from '../api/describeError';

/** The progress and the error of an online action. */
export function useRequest() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ErrorDescription>();
  const isPendingRef = useRef(false);

  /** Never rejects. A call during another one, as from a double tap, is ignored. */
  const run = useCallback(async (action: () => Promise<unknown>) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await action();
    } catch (thrownError) {
      setError(describeError(thrownError));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }, []);

  const clearError = useCallback(() => setError(undefined), []);

  return { run, isPending, error, clearError };
}
