import { BillingError } from './BillingError';
import type { BillingService } from './types';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable');
}

/** The billing of a build that has no store adapter. */
export const unavailableBilling: BillingService = {
  getStatus: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onChange: () => () => {},
};
