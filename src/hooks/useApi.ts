import { useCallback } from 'react';
import type { Api } from '../api/createApi';
import { useDataLayer } from './useDataLayer';

/**
 * Typed online calls, such as `api.invites.create(clubId, { email, role })`.
 * Pass what they throw to `describeError`. After a call that changes a club or
 * its staff, await `useSyncNow()` to bring the change into the store.
 */
export function useApi(): Api {
  return useDataLayer().api;
}

/** Returns a function that syncs and resolves with its success. It never rejects. */
export function useSyncNow(): () => Promise<boolean> {
  const { scheduler } = useDataLayer();
  return useCallback(() => scheduler.requestSync(), [scheduler]);
}
