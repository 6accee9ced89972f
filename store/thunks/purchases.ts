import type { PaidPlan } from '@/domain/entitlement';
import type { PurchaseResult } from '@/services/billing/types';

import type { AppThunk } from '../createStore';
import { entitlementVerified } from '../slices/device';

export type PurchaseStatus = PurchaseResult['status'] | 'restored' | 'nothingToRestore';

/** Keeps the saved entitlement if the store cannot be reached. */
export function verifyEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const savedEntitlement = getState().device.entitlement;
    const result = await billing.getCurrentEntitlement();
    if (result.status === 'unverified') return;
    // A response that predates a purchase must not revoke it.
    const isOutdated = getState().device.entitlement !== savedEntitlement;
    if (isOutdated && !result.entitlement.premium) return;
    dispatch(entitlementVerified(result.entitlement));
  };
}

export function purchasePlan(plan: PaidPlan): AppThunk<Promise<PurchaseStatus>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(plan);
    if (result.status === 'purchased') dispatch(entitlementVerified(result.entitlement));
    return result.status;
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseStatus>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.restore();
    if (result.status === 'unverified') return 'unavailable';
    dispatch(entitlementVerified(result.entitlement));
    return result.entitlement.premium ? 'restored' : 'nothingToRestore';
  };
}
