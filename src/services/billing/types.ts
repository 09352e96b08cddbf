export type BillingStatus = 'trial' | 'active' | 'expired' | 'canceled';

export type PlanId = 'monthly' | 'yearly';

export interface BillingState {
  status: BillingStatus;
  /** An RFC 3339 instant, or null when the store knows of no purchase. */
  expiresAt: string | null;
  /** The proof of purchase that the server verifies, or null without one. */
  receipt: string | null;
}

/** The only route to a store's billing. Each method rejects with BillingError. */
export interface BillingService {
  getStatus(): Promise<BillingState>;
  purchase(planId: PlanId): Promise<BillingState>;
  restore(): Promise<BillingState>;
  /** Returns a function that removes the listener. */
  onChange(listener: (state: BillingState) => void): () => void;
}
