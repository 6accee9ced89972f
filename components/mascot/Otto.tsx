import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

import { useOscillation } from '@/components/ui/motion/useOscillation';

import { Body } from './Body';
import { EyesLayer, MouthLayer } from './Face';
import { MascotLayer, Outline, useGradient } from './MascotLayer';
import { POSES, type OttoPose } from './poses';
import { Wings } from './Wings';

type OttoProps = { pose: OttoPose; size: number };

export const Otto = memo(function Otto({ pose, size }: OttoProps) {
  const { tiltDegrees, eyes, eyebrowPath, mouth, arms } = POSES[pose];
  const dark = useGradient('dark');
  const phase = useOscillation(1300);
  const hoverStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -phase.get() * size * 0.03 }, { rotate: `${tiltDegrees}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.otto, { width: size, height: size }, hoverStyle]}>
      <Wings />
      <Body />
      <EyesLayer eyes={eyes} />
      <MouthLayer shape={mouth} />
      <MascotLayer>
        {dark.definition}
        {eyebrowPath && <Outline path={eyebrowPath} width={4} />}
        {arms.map((arm) => (
          <G key={arm.path}>
            <Outline path={arm.path} width={9} />
            <Circle cx={arm.handX} cy={arm.handY} r={9} fill={dark.fill} />
          </G>
        ))}
      </MascotLayer>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  otto: { pointerEvents: 'none', transformOrigin: '50% 58%' },
});
