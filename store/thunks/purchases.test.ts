import { waitForTimeout } from '@/dev/fakes/waitForTimeout';
import { grantPremium } from '@/dev/scenarios/simulation';
import { setUpStore } from '@/test/helpers/store';

import { purchasePlan, restorePurchases, verifyEntitlement } from './purchases';
import { refreshDate } from './refreshDate';
import { selectPremiumStatus } from '../selectors/premium';

jest.useFakeTimers();

async function setUpOfflineSubscriber(elapsedDays = 0) {
  const { store, billing, clock } = setUpStore();
  grantPremium(store, { billing, clock });
  billing.setStoreState('unavailable');
  clock.advanceDays(elapsedDays);
  store.dispatch(refreshDate());
  await store.dispatch(verifyEntitlement());
  return { store, billing };
}

it.each([
  [7, 'premium'],
  [8, 'unverified'],
])('after %i days without verification has the status %s', async (elapsedDays, expectedStatus) => {
  const { store } = await setUpOfflineSubscriber(elapsedDays);

  expect(selectPremiumStatus(store.getState())).toBe(expectedStatus);
});

it('resumes premium at the next successful verification', async () => {
  const { store, billing } = await setUpOfflineSubscriber(8);
  billing.setStoreState('available');

  await store.dispatch(verifyEntitlement());

  expect(selectPremiumStatus(store.getState())).toBe('premium');
});

it.each([
  ['purchased', 'premium'],
  ['pending', 'free'],
  ['cancelled', 'free'],
  ['failed', 'free'],
] as const)('after the purchase outcome %s has the status %s', async (outcome, expectedStatus) => {
  const { store, billing } = setUpStore();
  billing.setPurchaseOutcome(outcome);

  await store.dispatch(purchasePlan('monthly'));

  expect(selectPremiumStatus(store.getState())).toBe(expectedStatus);
});

it('keeps a purchase when an earlier verification responds after it', async () => {
  const { store, billing } = setUpStore();
  const freeResult = await billing.getCurrentEntitlement();
  billing.getCurrentEntitlement = () => waitForTimeout(1000).then(() => freeResult);
  const verification = store.dispatch(verifyEntitlement());
  await store.dispatch(purchasePlan('lifetime'));

  jest.runAllTimers();
  await verification;

  expect(selectPremiumStatus(store.getState())).toBe('premium');
});

it.each([
  ['lifetime', 'restored'],
  ['none', 'nothingToRestore'],
] as const)('restores the plan %s with the status %s', async (plan, expectedStatus) => {
  const { store, billing } = setUpStore();
  billing.setOwnedPlan(plan);

  expect(await store.dispatch(restorePurchases())).toBe(expectedStatus);
  expect(store.getState().device.entitlement.plan).toBe(plan);
});

it('keeps premium when a restore cannot reach the store', async () => {
  const { store } = await setUpOfflineSubscriber();

  expect(await store.dispatch(restorePurchases())).toBe('unavailable');
  expect(selectPremiumStatus(store.getState())).toBe('premium');
});
