import { PAID_PLANS, type PaidPlan } from '@/domain/entitlement';
import { hasSevenDayTrial, selectOffer, type StoreOffer } from '@/domain/storeOffers';
import {
  deriveEntitlement,
  PRODUCT_IDS,
  selectTransactionsToFinish,
  type StoreTransaction,
} from '@/domain/storeTransactions';
import {
  getStoreBillingModule,
  type NativePurchaseResult,
  type StoreBillingModule,
} from '@/modules/store-billing';
import {
  STORE_TIMEOUT_MS,
  type BillingService,
  type ProductsResult,
  type PurchaseResult,
  type VerificationResult,
} from '@/services/billing/types';

/** The timeout of a store request in which a parent may sign in or enter card details. */
export const STORE_DIALOG_TIMEOUT_MS = 10 * 60_000;

const UNAVAILABLE_BILLING: BillingService = {
  getProducts: async () => ({ status: 'unavailable' }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unverified' }),
  getCurrentEntitlement: async () => ({ status: 'unverified' }),
  subscribeToEntitlement: () => () => {},
};

export function createDeviceBilling(getNow: () => Date = () => new Date()): BillingService {
  const nativeModule = getStoreBillingModule();
  return nativeModule ? createStoreBilling(nativeModule, getNow) : UNAVAILABLE_BILLING;
}

function createStoreBilling(nativeModule: StoreBillingModule, getNow: () => Date): BillingService {
  function loadOffers(): Promise<StoreOffer[]> {
    const { monthly, yearly, lifetime } = PRODUCT_IDS;
    const request = nativeModule.getOffers([monthly, yearly], [lifetime]).catch(() => []);
    return resolveWithTimeout(request, STORE_TIMEOUT_MS, []);
  }

  function processTransactions(transactions: StoreTransaction[]): VerificationResult {
    for (const { id } of selectTransactionsToFinish(transactions)) {
      // After a failure the store still lists the transaction, so the next verification retries.
      nativeModule.finishTransaction(id).catch(() => {});
    }
    const entitlement = deriveEntitlement(transactions, getNow());
    return entitlement ? { status: 'verified', entitlement } : { status: 'unverified' };
  }

  async function getCurrentEntitlement(): Promise<VerificationResult> {
    const request = nativeModule.getTransactions().catch(() => null);
    const transactions = await resolveWithTimeout(request, STORE_TIMEOUT_MS, null);
    return transactions ? processTransactions(transactions) : { status: 'unverified' };
  }

  async function getProducts(): Promise<ProductsResult> {
    const offers = await loadOffers();
    const products = PAID_PLANS.flatMap((plan) => {
      const offer = selectOffer(offers, plan);
      if (!offer) return [];
      return {
        plan,
        localizedPrice: offer.localizedPrice,
        isTrialEligible: hasSevenDayTrial(offer),
      };
    });
    return products.length > 0 ? { status: 'loaded', products } : { status: 'unavailable' };
  }

  async function completePurchase(result: NativePurchaseResult): Promise<PurchaseResult> {
    switch (result.outcome) {
      case 'pending':
      case 'cancelled':
        return { status: result.outcome };
      case 'alreadyOwned':
        return convertToPurchaseResult(await getCurrentEntitlement());
      case 'completed':
        return result.transactions.some(({ state }) => state === 'pending')
          ? { status: 'pending' }
          : convertToPurchaseResult(processTransactions(result.transactions));
    }
  }

  async function purchase(plan: PaidPlan): Promise<PurchaseResult> {
    const offer = selectOffer(await loadOffers(), plan);
    if (!offer) return { status: 'unavailable' };

    const request = nativeModule
      .purchase(offer.productId, offer.offerToken ?? null)
      .then(completePurchase, (): PurchaseResult => ({ status: 'failed' }));
    // The store can still complete a purchase after the timeout, so it is pending, not failed.
    return resolveWithTimeout(request, STORE_DIALOG_TIMEOUT_MS, { status: 'pending' });
  }

  async function restore(): Promise<VerificationResult> {
    // The device usually has the transactions already, which avoids the sign-in dialog.
    const cachedResult = await getCurrentEntitlement();
    if (cachedResult.status === 'verified' && cachedResult.entitlement.premium) return cachedResult;

    const request = nativeModule
      .syncTransactions()
      .then(getCurrentEntitlement, (): VerificationResult => ({ status: 'unverified' }));
    // A store that did not answer the first request gets the short timeout.
    const timeoutMs =
      cachedResult.status === 'verified' ? STORE_DIALOG_TIMEOUT_MS : STORE_TIMEOUT_MS;
    return resolveWithTimeout(request, timeoutMs, { status: 'unverified' });
  }

  return {
    getProducts,
    purchase,
    restore,
    getCurrentEntitlement,
    subscribeToEntitlement(listener) {
      let isSubscribed = true;
      const subscription = nativeModule.addListener('onTransactionsChanged', async () => {
        const result = await getCurrentEntitlement();
        if (isSubscribed && result.status === 'verified') listener(result.entitlement);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}

function convertToPurchaseResult(result: VerificationResult): PurchaseResult {
  return result.status === 'verified' && result.entitlement.premium
    ? { status: 'purchased', entitlement: result.entitlement }
    : { status: 'failed' };
}

/** Settles like `request`, or resolves with `timeoutValue` after `timeoutMs`. */
function resolveWithTimeout<T>(
  request: Promise<T>,
  timeoutMs: number,
  timeoutValue: T,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
