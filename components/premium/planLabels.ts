import type { PaidPlan, Plan } from '@/domain/entitlement';
import type { Product } from '@/services/billing/types';

export const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
  none: 'Free',
};

const BILLING_PERIODS: Record<PaidPlan, string> = {
  monthly: 'a month',
  yearly: 'a year',
  lifetime: 'once',
};

export function describePrice({ plan, localizedPrice, isTrialEligible }: Product): string {
  const price = `${localizedPrice} ${BILLING_PERIODS[plan]}`;
  return isTrialEligible ? `7 days free, then ${price}` : price;
}
