import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useIsSpeaking } from '@/components/audio/IsSpeakingContext';
import { useOscillation } from '@/components/ui/motion/useOscillation';
import { mascotColors } from '@/constants/mascotColors';

import { MascotLayer, Outline, useGradient } from './MascotLayer';
import type { Eyes, MouthShape } from './poses';

type OpenEyeProps = { centerX: number; pupilX: number; pupilY: number; pupilFill: string };

function OpenEye({ centerX, pupilX, pupilY, pupilFill }: OpenEyeProps) {
  return (
    <G fill={mascotColors.white}>
      <Ellipse cx={centerX} cy={97} rx={15} ry={17.5} />
      <Ellipse cx={pupilX} cy={pupilY} rx={11} ry={13} fill={pupilFill} />
      <Circle cx={pupilX - 3.5} cy={pupilY - 6} r={4.4} />
      <Circle cx={pupilX + 4} cy={pupilY + 6} r={2} />
    </G>
  );
}

export function EyesLayer({ eyes }: { eyes: Eyes }) {
  const dark = useGradient('dark');
  const phase = useOscillation(2000, eyes.kind === 'open');
  // The eyes close only at the peak of the cycle, which gives one short blink every four seconds.
  const blinkStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(phase.get(), [0, 0.992, 1], [1, 1, 0.1]) }],
  }));
  return (
    <MascotLayer style={[styles.eyes, blinkStyle]}>
      {dark.definition}
      {eyes.kind === 'closed' ? (
        <Outline path={eyes.path} width={5.5} />
      ) : (
        <G>
          <OpenEye
            centerX={95}
            pupilX={eyes.leftPupilX}
            pupilY={eyes.pupilY}
            pupilFill={dark.fill}
          />
          <OpenEye
            centerX={145}
            pupilX={eyes.rightPupilX}
            pupilY={eyes.pupilY}
            pupilFill={dark.fill}
          />
        </G>
      )}
    </MascotLayer>
  );
}

const MOUTHS: Record<MouthShape, ReactNode> = {
  grin: (
    <G>
      <Path d="M105 119q15 5 30 0c0 13-7 20-15 20s-15-7-15-20z" fill={mascotColors.mouth} />
      <Path d="M110 134q10-9 20 0q-4 5-10 5t-10-5z" fill={mascotColors.tongue} />
    </G>
  ),
  open: (
    <G>
      <Ellipse cx={120} cy={128} rx={9} ry={10} fill={mascotColors.mouth} />
      <Ellipse cx={120} cy={133} rx={6} ry={4} fill={mascotColors.tongue} />
    </G>
  ),
  smile: <Outline path="M110 123q10 9 20 0" width={4.5} />,
  flat: <Outline path="M113 128q8-3 16-1" width={4.5} />,
  small: <Ellipse cx={120} cy={126} rx={5} ry={4} fill={mascotColors.mouth} />,
};

export function MouthLayer({ shape }: { shape: MouthShape }) {
  const isTalking = useIsSpeaking();
  const phase = useOscillation(140, isTalking);
  const talkStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: 1 - phase.get() * 0.6 }] }));
  const isOpened = isTalking && shape !== 'grin';
  return (
    <MascotLayer style={[styles.mouth, talkStyle]}>{MOUTHS[isOpened ? 'open' : shape]}</MascotLayer>
  );
}

const styles = StyleSheet.create({
  eyes: { transformOrigin: '50% 41%' },
  mouth: { transformOrigin: '50% 51%' },
});
