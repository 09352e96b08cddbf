import { useMemo } from 'react';
import { createAuthActions, type AuthActions } from '../sync/authActions';
import { useDataLayer } from './useDataLayer';

/** Each action updates the store. Pass what it throws to `describeError`. */
export function useAuthActions(): AuthActions {
  const dataLayer = useDataLayer();
  return useMemo(() => createAuthActions(dataLayer), [dataLayer]);
}
