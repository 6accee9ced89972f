import { getActiveRound, grantPremium } from '@/dev/scenarios/simulation';
import { playResults, setUpStore } from '@/test/helpers/store';

import { selectHasPremiumNote } from './premium';

describe('the premium note', () => {
  it.each([
    [['miss', 'miss'], true],
    [['retry', 'retry', 'retry'], false],
  ] as const)('follows ten words that include %j: %s', (results, expected) => {
    const { store } = setUpStore();

    playResults(store, results);

    expect(selectHasPremiumNote(store.getState(), getActiveRound(store).id)).toBe(expected);
  });

  it.each([
    [0, false],
    [1, true],
  ])('appears again after %i days: %s', (elapsedDays, expected) => {
    const { store, clock } = setUpStore();
    playResults(store);

    clock.advanceDays(elapsedDays);
    playResults(store);

    expect(selectHasPremiumNote(store.getState(), getActiveRound(store).id)).toBe(expected);
  });

  it('disappears after a purchase', () => {
    const { store, ...services } = setUpStore();
    playResults(store);

    grantPremium(store, services);

    expect(selectHasPremiumNote(store.getState(), getActiveRound(store).id)).toBe(false);
  });
});
