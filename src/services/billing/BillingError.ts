/** `unavailable` means that this build has no store adapter. */
export type BillingErrorCode = 'cancelled' | 'network' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`billing request failed with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}
