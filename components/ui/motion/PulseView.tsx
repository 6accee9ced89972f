import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useOscillation } from './useOscillation';

type PulseViewProps = ViewProps & { maxScale: number; isActive?: boolean };

export function PulseView({ maxScale, isActive, style, ...props }: PulseViewProps) {
  const phase = useOscillation(700, isActive);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + phase.get() * (maxScale - 1) }],
  }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
