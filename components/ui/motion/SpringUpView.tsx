import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const START_OFFSET = 90;

export function SpringUpView({ style, ...props }: ViewProps) {
  const offset = useSharedValue(useReducedMotion() ? 0 : START_OFFSET);
  useEffect(() => {
    offset.set(withSpring(0, { duration: 260, dampingRatio: 1 }));
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
