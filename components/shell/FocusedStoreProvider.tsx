import { useNavigation } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/store/hooks';

/** Withholds store updates from a hidden screen, so that an answer never recomputes the tabs. */
export function FocusedStoreProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const navigation = useNavigation();

  const focusedStore = useMemo(() => {
    function subscribeWhileFocused(listener: () => void): () => void {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    }
    return { ...store, subscribe: subscribeWhileFocused };
  }, [store, navigation]);

  return <Provider store={focusedStore}>{children}</Provider>;
}
