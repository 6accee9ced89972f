import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Otto } from '@/components/mascot/Otto';
import type { OttoPose } from '@/components/mascot/poses';
import type { WorldScene } from '@/constants/worldScenes';

import { getScenePosition, useSceneScale } from './sceneLayout';

const TRAVEL_DURATION_MS = 1600;
/** Otto hovers to the left of a stop, in scene units, so that he does not cover it. */
const HORIZONTAL_OFFSET = -72;

type TravelingOttoProps = { trail: WorldScene['trail']; stopIndex: number; pose: OttoPose };

/** Flies along the trail from the previous stop to `stopIndex`. */
export function TravelingOtto({ trail: { start, stops }, stopIndex, pose }: TravelingOttoProps) {
  const size = 88 * useSceneScale();
  const trailPosition = useSharedValue(stopIndex - 1);

  useEffect(() => {
    trailPosition.set(withTiming(stopIndex, { duration: TRAVEL_DURATION_MS }));
  }, [trailPosition, stopIndex]);

  const positionStyle = useAnimatedStyle(() => {
    const segmentIndex = Math.floor(trailPosition.get());
    const from = stops[segmentIndex] ?? start;
    const to = stops[segmentIndex + 1] ?? from;
    const fraction = trailPosition.get() - segmentIndex;
    // Smoothstep is the horizontal component of the trail's Bézier curves.
    const curvedFraction = fraction * fraction * (3 - 2 * fraction);
    const point = {
      x: from.x + (to.x - from.x) * curvedFraction + HORIZONTAL_OFFSET,
      y: from.y + (to.y - from.y) * fraction,
    };
    return getScenePosition(point, size, size * 1.3);
  });

  return (
    <Animated.View style={[styles.otto, positionStyle]}>
      <Otto pose={pose} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  otto: { pointerEvents: 'none' },
});
