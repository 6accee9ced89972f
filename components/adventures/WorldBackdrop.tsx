import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Picture } from '@/components/ui/Picture';
import { SCENE_HEIGHT, SCENE_WIDTH, type WorldScene } from '@/constants/worldScenes';

import { getScenePosition, useSceneScale } from './sceneLayout';

function createTrailPath({ start, stops }: WorldScene['trail']): string {
  const curves = stops.map((point, index) => {
    const previous = stops[index - 1] ?? start;
    const middleY = (previous.y + point.y) / 2;
    return `C${previous.x} ${middleY} ${point.x} ${middleY} ${point.x} ${point.y}`;
  });
  return `M${start.x} ${start.y}${curves.join('')}`;
}

export const WorldBackdrop = memo(function WorldBackdrop({ scene }: { scene: WorldScene }) {
  const scale = useSceneScale();
  const trailPath = createTrailPath(scene.trail);
  return (
    <LinearGradient colors={scene.sky} style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <G strokeLinecap="round">
          {scene.shapes.map(({ path, fill = 'none', ...paint }) => (
            <Path key={path} d={path} fill={fill} {...paint} />
          ))}
          <Path d={trailPath} fill="none" stroke={scene.trail.edgeColor} strokeWidth={42} />
          <Path d={trailPath} fill="none" stroke={scene.trail.color} strokeWidth={33} />
        </G>
      </Svg>
      {scene.scenery.map(([picture, x, y, size]) => (
        <Picture
          key={`${x},${y}`}
          name={picture}
          size={size * scale}
          style={getScenePosition({ x, y }, size * scale)}
        />
      ))}
    </LinearGradient>
  );
});
