import { screen } from 'expo-router/testing-library';

import { grantPremium } from '@/dev/scenarios/simulation';
import { STORE_TIMEOUT_MS } from '@/services/billing/types';
import {
  advanceTime,
  getControl,
  renderApp,
  renderGatedRoute,
  runAndSettle,
  tapControls,
} from '@/test/helpers/renderApp';

function renderPremiumScreen(configureBilling) {
  return renderGatedRoute('/premium', {
    prepare: (_store, { billing }) => configureBilling?.(billing),
  });
}

describe('loading the plans', () => {
  it('never delays Home for a hanging store', async () => {
    await renderApp({ prepare: (_store, { billing }) => billing.setStoreState('hanging') });

    expect(getControl("Let's spell")).toBeVisible();
  });

  it('shows placeholders until a hanging store times out', async () => {
    await renderPremiumScreen((billing) => billing.setStoreState('hanging'));
    expect(screen.getByLabelText('Loading plans')).toBeVisible();

    await advanceTime(STORE_TIMEOUT_MS);

    expect(screen.getByText('The store is unavailable')).toBeVisible();
  });

  it('shows the prices after a retry', async () => {
    const services = await renderPremiumScreen((billing) => billing.setStoreState('unavailable'));
    services.billing.setStoreState('available');

    await tapControls('Try again');

    expect(getControl('Yearly, 7 days free, then $29.99 a year')).toBeChecked();
  });

  it('offers no trial to a former subscriber', async () => {
    await renderPremiumScreen((billing) => billing.setTrialEligible(false));

    expect(getControl('Buy for $29.99 a year')).toBeVisible();
  });
});

describe('buying', () => {
  it('grants the chosen plan', async () => {
    await renderPremiumScreen();

    await tapControls(/^Lifetime/, 'Buy for $59.99 once');

    expect(screen.getByText('Lifetime plan, for every child on this device.')).toBeVisible();
  });

  it.each([
    ['cancelled', /You were not charged/],
    ['failed', /didn't go through/],
  ])('keeps the offer after a %s purchase', async (outcome, expectedMessage) => {
    await renderPremiumScreen((billing) => billing.setPurchaseOutcome(outcome));

    await tapControls('Start 7-day free trial');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getControl('Start 7-day free trial')).toBeEnabled();
  });

  it('grants a pending purchase once it is approved', async () => {
    const services = await renderPremiumScreen((billing) => billing.setPurchaseOutcome('pending'));
    await tapControls('Start 7-day free trial');
    expect(screen.getByText(/waiting for approval/)).toBeVisible();

    await runAndSettle(services.billing.approvePendingPurchase);

    expect(screen.getByText('Thank you! Premium is on.')).toBeVisible();
  });
});

describe('earlier purchases', () => {
  it('says when there is nothing to restore', async () => {
    await renderPremiumScreen();

    await tapControls('Restore purchases');

    expect(screen.getByText(/no Spellcomb purchase to restore/)).toBeVisible();
  });

  it('offers no plans to a subscriber', async () => {
    await renderGatedRoute('/premium', { prepare: grantPremium });

    expect(screen.getByText('You have Premium')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('asks to confirm the purchase after eight unverified days', async () => {
    await renderGatedRoute('/premium', {
      prepare(store, services) {
        grantPremium(store, services);
        services.billing.setStoreState('unavailable');
        services.clock.advanceDays(8);
      },
    });

    expect(screen.getByText('Connect to confirm your purchase')).toBeVisible();
  });
});
