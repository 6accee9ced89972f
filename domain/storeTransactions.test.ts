import {
  deriveEntitlement,
  PRODUCT_IDS,
  selectTransactionsToFinish,
  type StoreTransaction,
} from './storeTransactions';

const NOW = new Date('2027-01-11T09:00:00.000Z');

function buildTransaction(overrides: Partial<StoreTransaction> = {}): StoreTransaction {
  return {
    id: '1',
    productId: PRODUCT_IDS.monthly,
    state: 'active',
    isFinished: true,
    ...overrides,
  };
}

describe('deriveEntitlement', () => {
  it('verifies an account without transactions as free', () => {
    expect(deriveEntitlement([], NOW)).toEqual({
      premium: false,
      plan: 'none',
      lastVerified: '2027-01-11T09:00:00.000Z',
    });
  });

  it('grants premium with the expiry date of an active subscription', () => {
    const transaction = buildTransaction({ expiresAtMs: Date.parse('2027-02-01T00:00:00.000Z') });

    expect(deriveEntitlement([transaction], NOW)).toEqual({
      premium: true,
      plan: 'monthly',
      expiresAt: '2027-02-01T00:00:00.000Z',
      lastVerified: '2027-01-11T09:00:00.000Z',
    });
  });

  it('grants premium during a billing grace period, when the expiry date has passed', () => {
    const transaction = buildTransaction({ expiresAtMs: Date.parse('2027-01-10T00:00:00.000Z') });

    expect(deriveEntitlement([transaction], NOW)?.premium).toBe(true);
  });

  it('selects the longest of several active plans', () => {
    const { monthly, lifetime, yearly } = PRODUCT_IDS;
    const transactions = [monthly, lifetime, yearly].map((productId) =>
      buildTransaction({ productId }),
    );

    expect(deriveEntitlement(transactions, NOW)?.plan).toBe('lifetime');
  });

  it.each(['pending', 'inactive'] as const)('grants nothing for the state %s', (state) => {
    expect(deriveEntitlement([buildTransaction({ state })], NOW)?.premium).toBe(false);
  });

  it('grants nothing for an unknown product', () => {
    expect(deriveEntitlement([buildTransaction({ productId: 'other' })], NOW)?.premium).toBe(false);
  });

  it('returns null when the only transaction failed verification', () => {
    expect(deriveEntitlement([buildTransaction({ state: 'unverified' })], NOW)).toBeNull();
  });

  it('grants an active plan when another transaction failed verification', () => {
    const unverified = buildTransaction({ productId: PRODUCT_IDS.lifetime, state: 'unverified' });

    expect(deriveEntitlement([unverified, buildTransaction()], NOW)?.plan).toBe('monthly');
  });
});

describe('selectTransactionsToFinish', () => {
  it.each(['active', 'inactive'] as const)('includes an unfinished %s transaction', (state) => {
    const transaction = buildTransaction({ state, isFinished: false });

    expect(selectTransactionsToFinish([transaction])).toEqual([transaction]);
  });

  it.each(['pending', 'unverified'] as const)('omits an unfinished %s transaction', (state) => {
    const transaction = buildTransaction({ state, isFinished: false });

    expect(selectTransactionsToFinish([transaction])).toEqual([]);
  });

  it('omits a finished transaction', () => {
    expect(selectTransactionsToFinish([buildTransaction({ isFinished: true })])).toEqual([]);
  });
});
