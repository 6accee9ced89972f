import type { StoreOffer } from '@/domain/storeOffers';
import { PRODUCT_IDS, type StoreTransaction } from '@/domain/storeTransactions';
import { getStoreBillingModule, type StoreBillingModule } from '@/modules/store-billing';
import { createDeviceBilling, STORE_DIALOG_TIMEOUT_MS } from '@/services/billing/deviceBilling';
import { STORE_TIMEOUT_MS } from '@/services/billing/types';

jest.mock('@/modules/store-billing', () => ({ getStoreBillingModule: jest.fn() }));
jest.useFakeTimers();

const { monthly, yearly, lifetime } = PRODUCT_IDS;
const OFFERS: StoreOffer[] = [
  { productId: lifetime, localizedPrice: '59,99 €' },
  { productId: yearly, localizedPrice: '29,99 €', offerToken: 'regular' },
  { productId: yearly, localizedPrice: '29,99 €', offerToken: 'trial', freeTrialPeriod: 'P1W' },
  { productId: monthly, localizedPrice: '4,99 €', offerToken: 'regular' },
];
const TRANSACTION: StoreTransaction = {
  id: '7',
  productId: yearly,
  state: 'active',
  isFinished: false,
};

function setUpBilling() {
  const nativeModule: jest.Mocked<StoreBillingModule> = {
    getOffers: jest.fn().mockResolvedValue(OFFERS),
    getTransactions: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue({ outcome: 'completed', transactions: [TRANSACTION] }),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: jest.fn(),
    addListener: jest.fn(),
  };
  jest.mocked(getStoreBillingModule).mockReturnValue(nativeModule);
  return { nativeModule, billing: createDeviceBilling() };
}

describe('getProducts', () => {
  it('lists each plan once with its localized price and trial eligibility', async () => {
    const { billing } = setUpBilling();

    expect(await billing.getProducts()).toEqual({
      status: 'loaded',
      products: [
        { plan: 'monthly', localizedPrice: '4,99 €', isTrialEligible: false },
        { plan: 'yearly', localizedPrice: '29,99 €', isTrialEligible: true },
        { plan: 'lifetime', localizedPrice: '59,99 €', isTrialEligible: false },
      ],
    });
  });

  it('is unavailable after a store error', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getOffers.mockRejectedValue(new Error('network error'));

    expect(await billing.getProducts()).toEqual({ status: 'unavailable' });
  });

  it('is unavailable after a timeout', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getOffers.mockReturnValue(new Promise(() => {}));

    const result = billing.getProducts();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('purchase', () => {
  it('grants the purchased plan', async () => {
    const { billing } = setUpBilling();

    expect(await billing.purchase('yearly')).toMatchObject({
      status: 'purchased',
      entitlement: { premium: true, plan: 'yearly' },
    });
  });

  it('buys the trial offer when the store lists it', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.purchase('yearly');

    expect(nativeModule.purchase).toHaveBeenCalledWith(yearly, 'trial');
  });

  it('finishes the transaction', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.purchase('yearly');

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  });

  it('grants the plan when finishing the transaction fails', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.finishTransaction.mockRejectedValue(new Error('network error'));

    expect(await billing.purchase('yearly')).toMatchObject({ status: 'purchased' });
  });

  it('grants a plan that the account already owns', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    nativeModule.getTransactions.mockResolvedValue([TRANSACTION]);

    expect(await billing.purchase('yearly')).toMatchObject({ status: 'purchased' });
  });

  it.each(['pending', 'cancelled'] as const)('reports the outcome %s', async (outcome) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockResolvedValue({ outcome });

    expect(await billing.purchase('yearly')).toEqual({ status: outcome });
  });

  it.each([
    ['pending', 'pending'],
    ['failed', 'unverified'],
  ] as const)('is %s when the transaction is %s', async (expectedStatus, state) => {
    const { billing, nativeModule } = setUpBilling();
    const transactions = [{ ...TRANSACTION, state }];
    nativeModule.purchase.mockResolvedValue({ outcome: 'completed', transactions });

    expect(await billing.purchase('yearly')).toEqual({ status: expectedStatus });
  });

  it('fails after a store error', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockRejectedValue(new Error('payment declined'));

    expect(await billing.purchase('yearly')).toEqual({ status: 'failed' });
  });

  it('is unavailable when the store does not list the plan', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getOffers.mockResolvedValue([]);

    expect(await billing.purchase('yearly')).toEqual({ status: 'unavailable' });
  });

  it('is pending after the dialog timeout', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchase.mockReturnValue(new Promise(() => {}));

    const result = billing.purchase('yearly');
    await jest.advanceTimersByTimeAsync(STORE_DIALOG_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'pending' });
  });
});

describe('without the native module', () => {
  beforeEach(() => {
    jest.mocked(getStoreBillingModule).mockReturnValue(null);
  });

  it('has no products', async () => {
    expect(await createDeviceBilling().getProducts()).toEqual({ status: 'unavailable' });
  });

  it('grants no purchase', async () => {
    expect(await createDeviceBilling().purchase('lifetime')).toEqual({ status: 'unavailable' });
  });
});
