import { useState, type ComponentProps } from 'react';

import { useForegroundListener } from '@/components/shell/useForegroundListener';
import { BottomSheet } from '@/components/ui/BottomSheet';

import { ParentalGate } from './ParentalGate';

/** Guards one action outside the parent screens: `children` appear once the gate is passed. */
export function GatedSheet({ title, onClose, children }: ComponentProps<typeof BottomSheet>) {
  const [isUnlocked, setIsUnlocked] = useState(false);
  useForegroundListener((isForeground) => {
    if (!isForeground) setIsUnlocked(false);
  });
  return (
    <BottomSheet title={isUnlocked ? title : 'Grown-up check'} onClose={onClose}>
      {isUnlocked ? children : <ParentalGate onPass={() => setIsUnlocked(true)} />}
    </BottomSheet>
  );
}
