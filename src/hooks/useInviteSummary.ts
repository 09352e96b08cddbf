import { useEffect, useState } from 'react';
import { describeError, type ErrorDescription } from '../api/describeError';
import type { Schemas } from '../api/types';
import { useApi } from './useApi';

export type InviteSummary = Schemas['InviteSummary'];

interface InviteResult {
  token: string;
  invite?: InviteSummary;
  error?: ErrorDescription;
}

/** Describes the invite of `token`. While it loads, `invite` and `error` are undefined. */
export function useInviteSummary(token: string | undefined) {
  const api = useApi();
  const [latestResult, setLatestResult] = useState<InviteResult>();
  const result = latestResult?.token === token ? latestResult : undefined;

  useEffect(() => {
    if (token !== undefined && result === undefined) {
      api.invites.get(token).then(
        invite => setLatestResult({ token, invite }),
        error => setLatestResult({ token, error: describeError(error) }),
      );
    }
  }, [api, token, result]);

  return {
    invite: result?.invite,
    error: result?.error,
    retry: () => setLatestResult(undefined),
  };
}
