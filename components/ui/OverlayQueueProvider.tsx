import {
  createContext,
  useCallback,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { useRequiredContext } from '@/components/shell/useRequiredContext';

type OverlayQueue = {
  firstId: string | undefined;
  /** Returns the function that removes `overlayId` from the queue. */
  enqueueOverlay: (overlayId: string) => () => void;
};

const OverlayQueueContext = createContext<OverlayQueue | undefined>(undefined);

/** Orders the mounted overlays, because iOS refuses to present a second modal beside the first. */
export function OverlayQueueProvider({ children }: { children: ReactNode }) {
  const [[firstId], setOverlayIds] = useState<string[]>([]);
  const enqueueOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const queue = useMemo(() => ({ firstId, enqueueOverlay }), [firstId, enqueueOverlay]);
  return <OverlayQueueContext value={queue}>{children}</OverlayQueueContext>;
}

/** Queues the calling overlay while it is mounted, and returns whether it may be presented. */
export function useIsFirstOverlay(): boolean {
  const { firstId, enqueueOverlay } = useRequiredContext(
    OverlayQueueContext,
    'OverlayQueueContext',
  );
  const overlayId = useId();
  useLayoutEffect(() => enqueueOverlay(overlayId), [enqueueOverlay, overlayId]);
  return overlayId === firstId;
}
