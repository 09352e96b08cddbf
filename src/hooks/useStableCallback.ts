import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of constant identity that calls the latest `callback`, for gestures and memoized children. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(
    (...parameters: Parameters) => callbackRef.current(...parameters),
    [],
  );
}
