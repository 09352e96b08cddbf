import { useEffect, useEffectEvent, useState } from 'react';
import type { Api } from '../api/createApi';
import { RequestError } from '../api/RequestError';
import { listReceiptClubs } from '../domain/club/subscription';
import type { Club } from '../domain/documents/types';
import {
  LAST_ANSWERED_RECEIPT,
  LAST_PURCHASE_CLUB_ID,
} from '../store/purchases';
import { useAdminClubs } from './useAdminClubs';
import { useApi, useSyncNow } from './useApi';
import { usePersistedValue } from './usePersistedValue';
import { useServices } from './useServices';
import { useSyncStatus } from './useSyncStatus';

/** Offers `receipt` to each of `clubs` until one accepts it. Returns false if that must be repeated. */
async function submitReceipt(api: Api, clubs: Club[], receipt: string) {
  for (const club of clubs) {
    try {
      await api.clubs.submitReceipt(club.id, receipt);
      return true;
    } catch (error) {
      if (!(error instanceof RequestError) || error.isTransient) {
        return false;
      }
    }
  }
  return clubs.length > 0;
}

function useStoreReceipt(): string | null {
  const { billing } = useServices();
  const [receipt, setReceipt] = useState<string | null>(null);
  useEffect(() => {
    billing.getStatus().then(
      state => setReceipt(state.receipt),
      // Without an answer from the store, the club keeps its last known status.
      () => undefined,
    );
    return billing.onChange(state => setReceipt(state.receipt));
  }, [billing]);
  return receipt;
}

/** Sends the server each new receipt: a renewal, a cancellation, or a purchase that it missed. Each sync retries. */
export function useReceiptForwarding(): void {
  const api = useApi();
  const syncNow = useSyncNow();
  const receipt = useStoreReceipt();
  const adminClubs = useAdminClubs();
  const { lastSuccessMs } = useSyncStatus();
  const [purchaseClubId] = usePersistedValue(LAST_PURCHASE_CLUB_ID);
  const [answeredReceipt, setAnsweredReceipt] = usePersistedValue(
    LAST_ANSWERED_RECEIPT,
  );

  const forwardReceipt = useEffectEvent(async (newReceipt: string) => {
    const clubs = listReceiptClubs(adminClubs, purchaseClubId);
    if (await submitReceipt(api, clubs, newReceipt)) {
      setAnsweredReceipt(newReceipt);
      await syncNow();
    }
  });

  useEffect(() => {
    if (receipt && receipt !== answeredReceipt) {
      void forwardReceipt(receipt);
    }
  }, [receipt, answeredReceipt, lastSuccessMs]);
}
