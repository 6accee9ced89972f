import type { Entitlement, PaidPlan } from '@/domain/entitlement';

/** The timeout of a store request that shows no dialog. */
export const STORE_TIMEOUT_MS = 15_000;

export type Product = {
  plan: PaidPlan;
  /** The regular price, formatted by the store for the account's country. */
  localizedPrice: string;
  /** Whether this store account starts the plan with the 7-day free trial. */
  isTrialEligible: boolean;
};

export type ProductsResult = { status: 'loaded'; products: Product[] } | { status: 'unavailable' };

/** `unverified` means that ownership is unknown, so the caller keeps its saved entitlement. */
export type VerificationResult =
  { status: 'verified'; entitlement: Entitlement } | { status: 'unverified' };

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'failed' | 'unavailable' };

/** No method rejects or waits forever: errors and timeouts are results. */
export type BillingService = {
  /** Resolves with the plans on sale, in the order monthly, yearly, lifetime. */
  getProducts(): Promise<ProductsResult>;
  purchase(plan: PaidPlan): Promise<PurchaseResult>;
  /** May show the store's sign-in dialog. A verified free entitlement means nothing to restore. */
  restore(): Promise<VerificationResult>;
  /** Never shows a dialog. */
  getCurrentEntitlement(): Promise<VerificationResult>;
  /**
   * Calls `listener` when the store reports a change outside `purchase`, such as an approval, a
   * renewal or a refund. Returns the function that unsubscribes.
   */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
};
