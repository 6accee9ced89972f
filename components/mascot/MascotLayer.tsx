import { useId, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { mascotColors } from '@/constants/mascotColors';

export const MIRROR_TRANSFORM = 'translate(240 0) scale(-1 1)';

type MascotLayerProps = {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
};

/** One independently animated SVG layer. Moving a view needs no SVG redraw. */
export function MascotLayer({ style, children }: MascotLayerProps) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 240 240">
        {children}
      </Svg>
    </Animated.View>
  );
}

export function Outline({ path, width }: { path: string; width: number }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={mascotColors.outline}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

const GRADIENTS = {
  fur: { Component: RadialGradient, geometry: { cx: '38%', cy: '28%', r: '80%' } },
  dark: { Component: RadialGradient, geometry: { cx: '35%', cy: '25%', r: '90%' } },
  wing: { Component: LinearGradient, geometry: { x1: '0', y1: '0', x2: '0.6', y2: '1' } },
  scarf: { Component: LinearGradient, geometry: { x1: '0', y1: '0', x2: '0', y2: '1' } },
};

/** Returns a gradient's `definition`, to render once in the layer, and its `fill` reference. */
export function useGradient(name: keyof typeof GRADIENTS): { definition: ReactNode; fill: string } {
  const id = useId();
  const { Component, geometry } = GRADIENTS[name];
  const stopColors = mascotColors[name];
  const definition = (
    <Defs>
      <Component id={id} {...geometry}>
        {stopColors.map((color, index) => (
          <Stop key={color} offset={index / (stopColors.length - 1)} stopColor={color} />
        ))}
      </Component>
    </Defs>
  );
  return { definition, fill: `url(#${id})` };
}
