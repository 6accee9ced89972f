import { router, type Href } from 'expo-router';
import * as z from 'zod';

import { FREE_LIST_COUNT } from '@/domain/freeLimits';

export const premiumReasonSchema = z.enum(['lists', 'math', 'world']);

export type PremiumReason = z.infer<typeof premiumReasonSchema>;

export const UNVERIFIED_TITLE = 'Connect to confirm your purchase';

/** Children read these, so they name no price. */
export const PREMIUM_PROMPTS: Record<PremiumReason, { title: string; message: string }> = {
  lists: {
    title: 'More lists with Premium',
    message: `${FREE_LIST_COUNT} lists are free. Premium has no limit.`,
  },
  math: {
    title: "That's today's math!",
    message: 'Come back tomorrow, or play more rounds with Premium.',
  },
  world: { title: 'A Premium world', message: 'Moonlight and Rainbow open with Premium.' },
};

export function getPremiumHref(reason?: PremiumReason): Href {
  return reason ? `/premium?reason=${reason}` : '/premium';
}

export function openPremiumScreen(reason?: PremiumReason): void {
  router.navigate(getPremiumHref(reason));
}
