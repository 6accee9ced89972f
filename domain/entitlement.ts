import dayjs from 'dayjs';
import * as z from 'zod';

/** The plans on sale, from the shortest to the longest. */
export const PAID_PLANS = ['monthly', 'yearly', 'lifetime'] as const;

/** The number of calendar days after `lastVerified` on which premium still applies. */
const VERIFICATION_GRACE_DAYS = 7;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum([...PAID_PLANS, 'none']),
  expiresAt: z.iso.datetime({ offset: true }).optional(),
  lastVerified: z.iso.datetime({ offset: true }),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = Entitlement['plan'];
export type PaidPlan = (typeof PAID_PLANS)[number];
export type PremiumStatus = 'free' | 'premium' | 'unverified';

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: 'none',
  lastVerified: new Date(0).toISOString(),
};

/**
 * Returns whether the saved `entitlement` grants premium at `now`.
 *
 * `expiresAt` is ignored, because only the store knows whether a subscription has renewed. The
 * grace period applies on both sides of `lastVerified`: a clock moved back a few days keeps
 * premium, and a clock moved back by years does not extend it by years.
 */
export function getPremiumStatus(entitlement: Entitlement, now: Date): PremiumStatus {
  if (!entitlement.premium) return 'free';

  const verifiedDay = dayjs(entitlement.lastVerified).startOf('day');
  const elapsedDays = dayjs(now).startOf('day').diff(verifiedDay, 'day');
  return Math.abs(elapsedDays) <= VERIFICATION_GRACE_DAYS ? 'premium' : 'unverified';
}
