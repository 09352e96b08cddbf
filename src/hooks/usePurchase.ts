import { useEffect, useState } from 'react';
import { describeError, getErrorMessage } from '../api/describeError';
import { RequestError } from '../api/RequestError';
import { BillingError } from '../services/billing/BillingError';
import type { BillingState, PlanId } from '../services/billing/types';
import { showFlash } from '../services/flashMessage';
import { LAST_PURCHASE_CLUB_ID } from '../store/purchases';
import { useApi, useSyncNow } from './useApi';
import { useSetPersistedValue } from './usePersistedValue';
import { useServices } from './useServices';

export interface PurchaseNotice {
  message: string;
  isError: boolean;
}

const BILLING_NOTICES: Record<BillingError['code'], PurchaseNotice> = {
  cancelled: {
    message: 'Cancelled. You haven’t been charged.',
    isError: false,
  },
  network: {
    message: 'Can’t reach the store. Check your connection and try again.',
    isError: true,
  },
  unavailable: {
    message: getErrorMessage('purchase_unavailable'),
    isError: true,
  },
};

const NO_PURCHASE_NOTICE: PurchaseNotice = {
  message: 'The store has no current subscription for this store account.',
  isError: false,
};

const UNRECORDED_NOTICE: PurchaseNotice = {
  message:
    'Your purchase is safe. The club is updated as soon as Chalkline can be reached.',
  isError: false,
};

/** False once the build or the server has said that it has no store adapter. */
export function useIsPurchaseAvailable(): boolean {
  const api = useApi();
  const { billing } = useServices();
  const [hasStore, setHasStore] = useState(true);
  const [hasVerifier, setHasVerifier] = useState(true);
  useEffect(() => {
    billing
      .getStatus()
      .catch(error => setHasStore(error.code !== 'unavailable'));
    api.capabilities.get().then(
      ({ isPurchaseAvailable }) => setHasVerifier(isPurchaseAvailable),
      // `usePurchase` asks again before it opens the store.
      () => undefined,
    );
  }, [api, billing]);
  return hasStore && hasVerifier;
}

/** Buys or restores a subscription, and has the server record it on the club. */
export function usePurchase(clubId: string) {
  const api = useApi();
  const syncNow = useSyncNow();
  const { billing } = useServices();
  const setPurchaseClubId = useSetPersistedValue(LAST_PURCHASE_CLUB_ID);
  const [pendingAction, setPendingAction] = useState<'buy' | 'restore'>();
  const [notice, setNotice] = useState<PurchaseNotice>();

  async function recordPurchase({ status, receipt }: BillingState) {
    if (!receipt || status === 'expired') {
      return setNotice(NO_PURCHASE_NOTICE);
    }
    try {
      await api.clubs.submitReceipt(clubId, receipt);
    } catch (error) {
      if (error instanceof RequestError && error.isTransient) {
        return setNotice(UNRECORDED_NOTICE);
      }
      throw error;
    }
    await syncNow();
    showFlash({ message: 'Your club is subscribed' });
  }

  async function runStoreAction(
    action: 'buy' | 'restore',
    askStore: () => Promise<BillingState>,
  ) {
    setPendingAction(action);
    setNotice(undefined);
    try {
      // Nobody is charged while the server is known to be unable to record it.
      if (!(await api.capabilities.get()).isPurchaseAvailable) {
        throw new BillingError('unavailable');
      }
      setPurchaseClubId(clubId);
      await recordPurchase(await askStore());
    } catch (error) {
      setNotice(
        error instanceof BillingError
          ? BILLING_NOTICES[error.code]
          : { message: describeError(error).message, isError: true },
      );
    } finally {
      setPendingAction(undefined);
    }
  }

  return {
    pendingAction,
    notice,
    buy: (planId: PlanId) =>
      runStoreAction('buy', () => billing.purchase(planId)),
    restore: () => runStoreAction('restore', () => billing.restore()),
  };
}
