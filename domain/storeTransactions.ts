import { PAID_PLANS, type Entitlement, type PaidPlan } from './entitlement';

/** The product IDs configured in App Store Connect and in the Google Play Console. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  monthly: 'spellcomb.premium.monthly',
  yearly: 'spellcomb.premium.yearly',
  lifetime: 'spellcomb.premium.lifetime',
};

export type StoreTransaction = {
  /** The StoreKit transaction ID or the Google Play purchase token. */
  id: string;
  productId: string;
  /**
   * - `active`: the store account owns the product, a billing grace period included.
   * - `pending`: the purchase awaits approval or payment.
   * - `inactive`: expired, refunded, suspended or replaced by another plan.
   * - `unverified`: the signature failed StoreKit's verification.
   */
  state: 'active' | 'pending' | 'inactive' | 'unverified';
  /** Whether the transaction is finished (StoreKit) or acknowledged (Google Play). */
  isFinished: boolean;
  /** Milliseconds since the Unix epoch. Google Play does not report it to the device. */
  expiresAtMs?: number;
};

/**
 * Returns the entitlement for the longest active plan in `transactions`, or `null` when ownership
 * is unknown because no plan is active and a transaction failed verification.
 */
export function deriveEntitlement(transactions: StoreTransaction[], now: Date): Entitlement | null {
  const lastVerified = now.toISOString();

  for (const plan of [...PAID_PLANS].reverse()) {
    const transaction = transactions.find(
      ({ productId, state }) => productId === PRODUCT_IDS[plan] && state === 'active',
    );
    if (!transaction) continue;

    const { expiresAtMs } = transaction;
    const expiresAt = expiresAtMs === undefined ? undefined : new Date(expiresAtMs).toISOString();
    return { premium: true, plan, expiresAt, lastVerified };
  }

  if (transactions.some(({ state }) => state === 'unverified')) return null;
  return { premium: false, plan: 'none', lastVerified };
}

/** Returns the transactions that the store expects the app to finish or acknowledge. */
export function selectTransactionsToFinish(transactions: StoreTransaction[]): StoreTransaction[] {
  return transactions.filter(
    ({ state, isFinished }) => !isFinished && (state === 'active' || state === 'inactive'),
  );
}
