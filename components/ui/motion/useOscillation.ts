import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Oscillates between 0 and 1. It stays at 0 while inactive and with Reduce Motion. */
export function useOscillation(halfPeriodMs: number, isActive = true): SharedValue<number> {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isActive || isMotionReduced) return;
    const halfPeriod = withTiming(1, { duration: halfPeriodMs, easing: Easing.inOut(Easing.sin) });
    phase.set(withRepeat(halfPeriod, -1, true));
    return () => phase.set(0);
  }, [phase, halfPeriodMs, isActive, isMotionReduced]);
  return phase;
}
