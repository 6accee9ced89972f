import { PAID_PLANS, type Entitlement, type PaidPlan, type Plan } from '@/domain/entitlement';
import {
  STORE_TIMEOUT_MS,
  type BillingService,
  type PurchaseResult,
  type VerificationResult,
} from '@/services/billing/types';
import dayjs from 'dayjs';

/** `unavailable` fails every request at once; `hanging` fails it after `STORE_TIMEOUT_MS`. */
export type FakeStoreState = 'available' | 'unavailable' | 'hanging';
export type FakePurchaseOutcome = Exclude<PurchaseResult['status'], 'unavailable'>;

export type FakeBilling = BillingService & {
  /** Sets the plan that the store account owns. The app sees it at its next verification. */
  setOwnedPlan(plan: Plan): void;
  setTrialEligible(isEligible: boolean): void;
  setStoreState(state: FakeStoreState): void;
  setPurchaseOutcome(outcome: FakePurchaseOutcome): void;
  /** Completes the pending purchase, if there is one, and notifies the subscribers. */
  approvePendingPurchase(): void;
  /** The `plan` argument of each `purchase` call. */
  readonly purchaseRequests: PaidPlan[];
};

const FAKE_PRICES: Record<PaidPlan, string> = {
  monthly: '$4.99',
  yearly: '$29.99',
  lifetime: '$59.99',
};

export function createFakeBilling(getNow: () => Date = () => new Date()): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  const purchaseRequests: PaidPlan[] = [];
  let ownedPlan: Plan = 'none';
  let pendingPlan: PaidPlan | null = null;
  let isTrialEligible = true;
  let storeState: FakeStoreState = 'available';
  let purchaseOutcome: FakePurchaseOutcome = 'purchased';

  async function connectToStore(): Promise<boolean> {
    if (storeState !== 'hanging') return storeState === 'available';
    await new Promise((resolve) => setTimeout(resolve, STORE_TIMEOUT_MS));
    return false;
  }

  function buildEntitlement(): Entitlement {
    const now = dayjs(getNow());
    const entitlement: Entitlement = {
      premium: ownedPlan !== 'none',
      plan: ownedPlan,
      lastVerified: now.toISOString(),
    };
    if (ownedPlan === 'monthly') entitlement.expiresAt = now.add(1, 'month').toISOString();
    if (ownedPlan === 'yearly') entitlement.expiresAt = now.add(1, 'year').toISOString();
    return entitlement;
  }

  function grantPlan(plan: PaidPlan): Entitlement {
    ownedPlan = plan;
    pendingPlan = null;
    if (plan !== 'lifetime') isTrialEligible = false;
    return buildEntitlement();
  }

  async function verifyEntitlement(): Promise<VerificationResult> {
    if (!(await connectToStore())) return { status: 'unverified' };
    return { status: 'verified', entitlement: buildEntitlement() };
  }

  return {
    async getProducts() {
      if (!(await connectToStore())) return { status: 'unavailable' };
      const products = PAID_PLANS.map((plan) => ({
        plan,
        localizedPrice: FAKE_PRICES[plan],
        isTrialEligible: plan === 'yearly' && isTrialEligible,
      }));
      return { status: 'loaded', products };
    },
    async purchase(plan) {
      purchaseRequests.push(plan);
      if (!(await connectToStore())) return { status: 'unavailable' };
      if (purchaseOutcome === 'purchased') {
        return { status: 'purchased', entitlement: grantPlan(plan) };
      }
      if (purchaseOutcome === 'pending') pendingPlan = plan;
      return { status: purchaseOutcome };
    },
    restore: verifyEntitlement,
    getCurrentEntitlement: verifyEntitlement,
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    purchaseRequests,
    setOwnedPlan(plan) {
      ownedPlan = plan;
    },
    setTrialEligible(isEligible) {
      isTrialEligible = isEligible;
    },
    setStoreState(state) {
      storeState = state;
    },
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    approvePendingPurchase() {
      if (!pendingPlan) return;
      const entitlement = grantPlan(pendingPlan);
      listeners.forEach((listener) => listener(entitlement));
    },
  };
}
