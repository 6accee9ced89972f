import { useState } from 'react';

import { useSystemDialog } from '@/components/gate/SystemDialogContext';
import type { NoticeContent } from '@/components/ui/Notice';
import type { PaidPlan } from '@/domain/entitlement';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/selectors/premium';
import { purchasePlan, restorePurchases, type PurchaseStatus } from '@/store/thunks/purchases';

type FlowStatus = PurchaseStatus | 'waiting';

const PURCHASE_NOTICES: Record<FlowStatus, NoticeContent> = {
  waiting: { tone: 'primary', icon: 'loader', message: 'Waiting for the store…' },
  purchased: { tone: 'correct', icon: 'check-circle', message: 'Thank you! Premium is on.' },
  restored: { tone: 'correct', icon: 'check-circle', message: 'Your purchase is restored.' },
  pending: {
    tone: 'honey',
    icon: 'clock',
    message: 'Your purchase is waiting for approval. Premium starts as soon as it goes through.',
  },
  cancelled: { tone: 'primary', icon: 'info', message: 'Purchase canceled. You were not charged.' },
  failed: {
    tone: 'miss',
    icon: 'alert-circle',
    message: "The purchase didn't go through. Please try again.",
  },
  unavailable: {
    tone: 'miss',
    icon: 'wifi-off',
    message: 'The store is unavailable. Check your connection and try again.',
  },
  nothingToRestore: {
    tone: 'honey',
    icon: 'info',
    message: 'This store account has no Spellcomb purchase to restore.',
  },
};

export type PurchaseFlow = {
  notice: NoticeContent | undefined;
  isWaiting: boolean;
  purchase: (plan: PaidPlan) => void;
  restore: () => void;
};

export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const runSystemDialog = useSystemDialog();
  const isPremium = useAppSelector(selectIsPremium);
  const [status, setStatus] = useState<FlowStatus>();
  const displayedStatus = status === 'pending' && isPremium ? 'purchased' : status;

  async function runRequest(request: AppThunk<Promise<PurchaseStatus>>): Promise<void> {
    if (status === 'waiting') return;
    setStatus('waiting');
    setStatus(await runSystemDialog(() => dispatch(request)));
  }

  return {
    notice: displayedStatus && PURCHASE_NOTICES[displayedStatus],
    isWaiting: status === 'waiting',
    purchase: (plan) => void runRequest(purchasePlan(plan)),
    restore: () => void runRequest(restorePurchases()),
  };
}
