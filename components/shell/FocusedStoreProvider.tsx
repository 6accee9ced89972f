import { useIsFocused } from 'expo-router';
import noop from 'lodash/noop';
import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/store/hooks';

/** Withholds store updates from a hidden screen, so that an answer never recomputes the tabs. */
export function FocusedStoreProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const unsubscribedStore = useMemo(() => ({ ...store, subscribe: () => noop }), [store]);
  return <Provider store={isFocused ? store : unsubscribedStore}>{children}</Provider>;
}
