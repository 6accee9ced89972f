import { hasSevenDayTrial, selectOffer, type StoreOffer } from './storeOffers';
import { PRODUCT_IDS } from './storeTransactions';

const REGULAR_OFFER: StoreOffer = { productId: PRODUCT_IDS.yearly, localizedPrice: '29,99 €' };
const TRIAL_OFFER: StoreOffer = { ...REGULAR_OFFER, freeTrialPeriod: 'P1W' };

describe('hasSevenDayTrial', () => {
  it.each([
    [true, 'P1W'],
    [true, 'P7D'],
    [false, 'P3D'],
    [false, undefined],
  ])('is %s for the period %s', (expected, freeTrialPeriod) => {
    expect(hasSevenDayTrial({ ...REGULAR_OFFER, freeTrialPeriod })).toBe(expected);
  });
});

describe('selectOffer', () => {
  it('prefers the offer with the trial', () => {
    expect(selectOffer([REGULAR_OFFER, TRIAL_OFFER], 'yearly')).toBe(TRIAL_OFFER);
  });

  it('selects the regular offer when the store lists no trial', () => {
    expect(selectOffer([REGULAR_OFFER], 'yearly')).toBe(REGULAR_OFFER);
  });

  it('ignores the offers of other plans', () => {
    expect(selectOffer([REGULAR_OFFER, TRIAL_OFFER], 'monthly')).toBeUndefined();
  });
});
