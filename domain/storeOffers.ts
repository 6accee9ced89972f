import type { PaidPlan } from './entitlement';
import { PRODUCT_IDS } from './storeTransactions';

/** One way to buy a product. The stores list only the offers that the account is eligible for. */
export type StoreOffer = {
  productId: string;
  /** The regular price, formatted by the store for the account's country. */
  localizedPrice: string;
  /** The length of the free trial as an ISO 8601 duration, such as `P1W`. */
  freeTrialPeriod?: string;
  /** Identifies the offer in Google Play's purchase flow. */
  offerToken?: string;
};

const SEVEN_DAY_PERIODS = ['P1W', 'P7D'];

export function hasSevenDayTrial({ freeTrialPeriod }: StoreOffer): boolean {
  return freeTrialPeriod !== undefined && SEVEN_DAY_PERIODS.includes(freeTrialPeriod);
}

/** Returns the offer to show and to buy for `plan`, preferring the one with the 7-day trial. */
export function selectOffer(offers: StoreOffer[], plan: PaidPlan): StoreOffer | undefined {
  const planOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[plan]);
  return planOffers.find(hasSevenDayTrial) ?? planOffers[0];
}
