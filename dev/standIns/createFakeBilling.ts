import moment from 'moment';
import { v4 as createUuid } from 'uuid';
import {
  BillingError,
  type BillingErrorCode,
} from '../../src/services/billing/BillingError';
import type {
  BillingService,
  BillingState,
  BillingStatus,
} from '../../src/services/billing/types';

export interface FakeBilling extends BillingService {
  /** Changes the status as a store would, and notifies the listeners. */
  setStatus(status: BillingStatus, expiresAt?: string): void;
  /** Makes purchase and restore reject with `code`, until it is set to null. */
  setFailure(code: BillingErrorCode | null): void;
}

const NO_PURCHASE: BillingState = {
  status: 'trial',
  expiresAt: null,
  receipt: null,
};

function getDefaultExpiry(status: BillingStatus): string {
  return moment()
    .add(status === 'expired' ? -1 : 30, 'days')
    .toISOString();
}

/** An in-memory store whose receipts the development server accepts. */
export function createFakeBilling(): FakeBilling {
  const purchaseId = createUuid();
  const listeners = new Set<(state: BillingState) => void>();
  let state = NO_PURCHASE;
  let failureCode: BillingErrorCode | null = null;

  function setStatus(
    status: BillingStatus,
    expiresAt = getDefaultExpiry(status),
  ) {
    const receipt = `fake:${purchaseId}:${status}:${expiresAt}`;
    state = status === 'trial' ? NO_PURCHASE : { status, expiresAt, receipt };
    listeners.forEach(listener => listener(state));
  }

  function throwConfiguredFailure() {
    if (failureCode) {
      throw new BillingError(failureCode);
    }
  }

  return {
    setStatus,
    setFailure(code) {
      failureCode = code;
    },
    getStatus: async () => state,
    async purchase(planId) {
      throwConfiguredFailure();
      const period = planId === 'yearly' ? 'year' : 'month';
      setStatus('active', moment().add(1, period).toISOString());
      return state;
    },
    async restore() {
      throwConfiguredFailure();
      return state;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
