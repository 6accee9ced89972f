import { STORE_TIMEOUT_MS } from '@/services/billing/types';

import { createFakeBilling } from '@/dev/fakes/fakeBilling';

jest.useFakeTimers();

it('restores the owned plan', async () => {
  const billing = createFakeBilling();
  billing.setOwnedPlan('lifetime');

  expect(await billing.restore()).toMatchObject({ entitlement: { plan: 'lifetime' } });
});

it.each(['pending', 'cancelled', 'failed'] as const)(
  'owns no plan after a %s purchase',
  async (outcome) => {
    const billing = createFakeBilling();
    billing.setPurchaseOutcome(outcome);

    await billing.purchase('monthly');

    expect(await billing.getCurrentEntitlement()).toMatchObject({ entitlement: { plan: 'none' } });
  },
);

it('notifies subscribers when a pending purchase is approved', async () => {
  const billing = createFakeBilling();
  const listener = jest.fn();
  billing.subscribeToEntitlement(listener);
  billing.setPurchaseOutcome('pending');
  await billing.purchase('yearly');

  billing.approvePendingPurchase();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ premium: true, plan: 'yearly' }));
});

it('is unverified after the timeout while the store hangs', async () => {
  const billing = createFakeBilling();
  billing.setStoreState('hanging');

  const result = billing.getCurrentEntitlement();
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unverified' });
});
