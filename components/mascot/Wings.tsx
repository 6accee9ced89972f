import { useAnimatedStyle } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { useOscillation } from '@/components/ui/motion/useOscillation';
import { mascotColors } from '@/constants/mascotColors';

import { MascotLayer, MIRROR_TRANSFORM, useGradient } from './MascotLayer';

export function Wings() {
  const wing = useGradient('wing');
  const phase = useOscillation(220);
  const flapStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - phase.get() * 0.1 }] }));
  const leftWings = (
    <G fill={wing.fill} stroke={mascotColors.wingOutline} strokeWidth={2.5}>
      <Path d="M90 158C56 160 14 140 14 108c0-20 22-26 40-14 20 14 32 40 36 64z" />
      <Path d="M88 164c-20-6-54-2-56 16-1 14 16 17 30 10 12-6 21-16 26-26z" />
    </G>
  );
  return (
    <MascotLayer style={flapStyle}>
      {wing.definition}
      {leftWings}
      <G transform={MIRROR_TRANSFORM}>{leftWings}</G>
    </MascotLayer>
  );
}
