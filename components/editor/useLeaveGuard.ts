import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

type LeaveGuard = {
  isConfirming: boolean;
  confirm: () => void;
  cancel: () => void;
  /** Runs `leave` unguarded. Once it has returned true, further calls, as from a double tap, do nothing. */
  leaveOnce: (leave: () => boolean) => void;
};

/** Intercepts the back button, the back gesture and links while `hasChanges` is true. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== undefined,
    confirm() {
      setBlockedAction(undefined);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel: () => setBlockedAction(undefined),
    leaveOnce(leave) {
      if (isLeaving.current) return;
      isLeaving.current = true;
      isLeaving.current = leave();
    },
  };
}
