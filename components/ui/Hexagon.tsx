import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/tokens';

type HexagonProps = {
  width: number;
  color?: string;
  /** The colour of the raised lower edge. Without it the hexagon is flat. */
  edgeColor?: string;
  children?: ReactNode;
};

const OUTLINE =
  'M44 1.6a12 12 0 0 1 12 0l38 22a12 12 0 0 1 6 10.4v44a12 12 0 0 1-6 10.4l-38 22a12 12 0 0 1-12 0l-38-22A12 12 0 0 1 0 78V34a12 12 0 0 1 6-10.4z';
const FACE_HEIGHT = 112;
const EDGE_HEIGHT = 8;

export const HEXAGON_ASPECT_RATIO = (FACE_HEIGHT + EDGE_HEIGHT) / 100;

export function Hexagon({ width, color = colors.track, edgeColor, children }: HexagonProps) {
  const viewBoxHeight = edgeColor ? FACE_HEIGHT + EDGE_HEIGHT : FACE_HEIGHT;
  const height = (width * viewBoxHeight) / 100;
  return (
    <View style={{ width, height }}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 100 ${viewBoxHeight}`}
        style={StyleSheet.absoluteFill}
      >
        {edgeColor && (
          <Path d={OUTLINE} fill={edgeColor} transform={`translate(0 ${EDGE_HEIGHT})`} />
        )}
        <Path d={OUTLINE} fill={color} />
      </Svg>
      <View style={[styles.face, { height: (width * FACE_HEIGHT) / 100 }]}>{children}</View>
    </View>
  );
}

export function HoneyHexagon(props: Pick<HexagonProps, 'width' | 'children'>) {
  return <Hexagon {...props} color={colors.honey.solid} edgeColor={colors.honey.edge} />;
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});
