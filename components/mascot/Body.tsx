import { memo, useId } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { mascotColors } from '@/constants/mascotColors';

import { MascotLayer, MIRROR_TRANSFORM, Outline, useGradient } from './MascotLayer';

/** The parts that every pose shares. */
export const Body = memo(function Body() {
  const fur = useGradient('fur');
  const dark = useGradient('dark');
  const scarf = useGradient('scarf');
  const torsoId = useId();
  const cheekId = useId();
  const leftAntennaAndLeg = (
    <G>
      <Outline path="M102 48q-3-20-19-26" width={5} />
      <Circle cx={80} cy={21} r={9} fill={fur.fill} />
      <Outline path="M104 208l-3 15" width={9} />
      <Ellipse cx={97} cy={226} rx={12} ry={7.5} fill={dark.fill} />
    </G>
  );
  return (
    <MascotLayer>
      {fur.definition}
      {dark.definition}
      {scarf.definition}
      <Defs>
        <ClipPath id={torsoId}>
          <Path d="M76 166c0-26 20-38 44-38s44 12 44 38c0 30-20 52-44 52s-44-22-44-52z" />
        </ClipPath>
        <RadialGradient id={cheekId}>
          <Stop offset={0} stopColor={mascotColors.cheek} stopOpacity={0.75} />
          <Stop offset={1} stopColor={mascotColors.cheek} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {leftAntennaAndLeg}
      <G transform={MIRROR_TRANSFORM}>{leftAntennaAndLeg}</G>
      <G clipPath={`url(#${torsoId})`}>
        <Rect x={70} y={125} width={100} height={96} fill={fur.fill} />
        <Path d="M70 166q50 20 100 0v14q-50 20-100 0zM70 193q50 20 100 0v30H70z" fill={dark.fill} />
      </G>
      <Path d="M82 143q38 16 76 0l2 12q-40 20-80 0z" fill={scarf.fill} />
      <Path d="M98 160l14 3-5 23-8-5-9 1z" fill={scarf.fill} />
      <Path
        d="M54 102c0-38 29-60 66-60s66 22 66 60c0 33-29 51-66 51s-66-18-66-51z"
        fill={fur.fill}
      />
      <Path
        d="M106 46q2-14 12-17-1 7 2 10 5-7 13-6-4 6 0 13q-13 6-27 0z"
        fill={mascotColors.hair}
      />
      <Ellipse
        cx={90}
        cy={62}
        rx={17}
        ry={7}
        fill={mascotColors.white}
        opacity={0.45}
        transform="rotate(-24 90 62)"
      />
      <Ellipse cx={77} cy={121} rx={16} ry={12} fill={`url(#${cheekId})`} />
      <Ellipse cx={163} cy={121} rx={16} ry={12} fill={`url(#${cheekId})`} />
    </MascotLayer>
  );
});
