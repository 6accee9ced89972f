import type { ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '@/constants/tokens';

import { useEntranceProgress } from './useEntranceProgress';

const AMPLITUDE = 10;
const CYCLE_COUNT = 3;

/** Shakes once after mounting. */
export function ShakeView({ children }: { children: ReactNode }) {
  const progress = useEntranceProgress(durations.shakeMs, Easing.linear);
  const animatedStyle = useAnimatedStyle(() => {
    const wave = Math.sin(progress.get() * CYCLE_COUNT * 2 * Math.PI);
    return { transform: [{ translateX: wave * AMPLITUDE * (1 - progress.get()) }] };
  });
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
