import { PRODUCT_IDS, type StoreTransaction } from '@/domain/storeTransactions';
import { getStoreBillingModule } from '@/modules/store-billing';
import { createDeviceBilling } from '@/services/billing/deviceBilling';
import { STORE_TIMEOUT_MS } from '@/services/billing/types';

jest.mock('@/modules/store-billing', () => ({ getStoreBillingModule: jest.fn() }));
jest.useFakeTimers();

const NOW = new Date('2027-01-11T09:00:00.000Z');
const TRANSACTION: StoreTransaction = {
  id: '7',
  productId: PRODUCT_IDS.lifetime,
  state: 'active',
  isFinished: true,
};
const LIFETIME_ENTITLEMENT = { premium: true, plan: 'lifetime', lastVerified: NOW.toISOString() };
const LIFETIME_RESULT = { status: 'verified', entitlement: LIFETIME_ENTITLEMENT };

function setUpBilling() {
  const nativeListeners = new Set<() => void>();
  const nativeModule = {
    getOffers: jest.fn(),
    getTransactions: jest.fn().mockResolvedValue([TRANSACTION]),
    purchase: jest.fn(),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    addListener(_eventName: string, listener: () => void) {
      nativeListeners.add(listener);
      return { remove: () => nativeListeners.delete(listener) };
    },
  };
  jest.mocked(getStoreBillingModule).mockReturnValue(nativeModule);

  async function emitTransactionsChanged() {
    nativeListeners.forEach((listener) => listener());
    await jest.advanceTimersByTimeAsync(0);
  }

  return { nativeModule, emitTransactionsChanged, billing: createDeviceBilling(() => NOW) };
}

describe('getCurrentEntitlement', () => {
  it('verifies the owned plan at the current time', async () => {
    const { billing } = setUpBilling();

    expect(await billing.getCurrentEntitlement()).toEqual(LIFETIME_RESULT);
  });

  it('finishes a purchase that completed while the app was closed', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getTransactions.mockResolvedValue([{ ...TRANSACTION, isFinished: false }]);

    await billing.getCurrentEntitlement();

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
  });

  it('is unverified after a store error', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getTransactions.mockRejectedValue(new Error('service disconnected'));

    expect(await billing.getCurrentEntitlement()).toEqual({ status: 'unverified' });
  });

  it('is unverified after a timeout', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getTransactions.mockReturnValue(new Promise(() => {}));

    const result = billing.getCurrentEntitlement();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unverified' });
  });
});

describe('restore', () => {
  it('finds a purchase that the device already has', async () => {
    const { billing } = setUpBilling();

    expect(await billing.restore()).toEqual(LIFETIME_RESULT);
  });

  it('skips the sync when the device already has the purchase', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.restore();

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });

  it('finds a purchase that appears after the sync', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getTransactions.mockResolvedValue([]);
    nativeModule.syncTransactions.mockImplementation(async () => {
      nativeModule.getTransactions.mockResolvedValue([TRANSACTION]);
    });

    expect(await billing.restore()).toEqual(LIFETIME_RESULT);
  });

  it('verifies an account without purchases as free', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getTransactions.mockResolvedValue([]);

    expect(await billing.restore()).toMatchObject({ entitlement: { premium: false } });
  });

  it('is unverified when the sync fails', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getTransactions.mockResolvedValue([]);
    nativeModule.syncTransactions.mockRejectedValue(new Error('sign-in cancelled'));

    expect(await billing.restore()).toEqual({ status: 'unverified' });
  });

  it('is unverified after two short timeouts when the store does not respond', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getTransactions.mockReturnValue(new Promise(() => {}));
    nativeModule.syncTransactions.mockReturnValue(new Promise(() => {}));

    const result = billing.restore();
    await jest.advanceTimersByTimeAsync(2 * STORE_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unverified' });
  });
});

describe('subscribeToEntitlement', () => {
  it('reports a purchase that completes later', async () => {
    const { billing, emitTransactionsChanged } = setUpBilling();
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);

    await emitTransactionsChanged();

    expect(listener).toHaveBeenCalledWith(LIFETIME_ENTITLEMENT);
  });

  it('reports nothing when the change cannot be verified', async () => {
    const { billing, nativeModule, emitTransactionsChanged } = setUpBilling();
    nativeModule.getTransactions.mockRejectedValue(new Error('service disconnected'));
    const listener = jest.fn();
    billing.subscribeToEntitlement(listener);

    await emitTransactionsChanged();

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', async () => {
    const { billing, emitTransactionsChanged } = setUpBilling();
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlement(listener);

    unsubscribe();
    await emitTransactionsChanged();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('without the native module', () => {
  it.each(['getCurrentEntitlement', 'restore'] as const)('%s is unverified', async (method) => {
    jest.mocked(getStoreBillingModule).mockReturnValue(null);

    expect(await createDeviceBilling()[method]()).toEqual({ status: 'unverified' });
  });
});
