import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type EasingFunction,
  type SharedValue,
} from 'react-native-reanimated';

const EASE_OUT = Easing.out(Easing.cubic);

/** Runs from 0 to 1 once after mounting. With Reduce Motion it starts at 1. */
export function useEntranceProgress(
  durationMs: number,
  easing: EasingFunction = EASE_OUT,
): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing }));
  }, [progress, durationMs, easing]);
  return progress;
}
