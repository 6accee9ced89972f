import type { WorldId } from '@/domain/adventure';
import { getPremiumStatus, type PremiumStatus } from '@/domain/entitlement';
import { FREE_LIST_COUNT, FREE_MATH_ROUNDS_PER_DAY, isWorldLocked } from '@/domain/freeLimits';

import type { RootState } from '../createStore';
import { selectSettings, selectToday } from './base';

export function selectPremiumStatus(state: RootState): PremiumStatus {
  return getPremiumStatus(state.device.entitlement, new Date(state.session.time.timestamp));
}

export function selectIsPremium(state: RootState): boolean {
  return selectPremiumStatus(state) === 'premium';
}

export function selectCanAddList(state: RootState): boolean {
  return selectIsPremium(state) || state.lists.wordLists.length < FREE_LIST_COUNT;
}

export function selectCanStartMathRound(state: RootState): boolean {
  const { mathUsage } = state.device;
  const finishedCount = mathUsage?.date === selectToday(state) ? mathUsage.rounds : 0;
  return selectIsPremium(state) || finishedCount < FREE_MATH_ROUNDS_PER_DAY;
}

export function selectIsWorldLocked(state: RootState, worldId: WorldId): boolean {
  return isWorldLocked(worldId, selectIsPremium(state));
}

export function selectIsStudioVoiceActive(state: RootState): boolean {
  return selectSettings(state).studioVoice && selectIsPremium(state);
}

export function selectHasPremiumNote(state: RootState, roundId: string): boolean {
  return state.device.premiumNote?.roundId === roundId && selectPremiumStatus(state) === 'free';
}
