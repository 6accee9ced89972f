import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '@/constants/tokens';

import { useEntranceProgress } from './useEntranceProgress';

export function FadeInView({ style, ...props }: ViewProps) {
  const progress = useEntranceProgress(durations.fadeMs);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 12 }],
  }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
