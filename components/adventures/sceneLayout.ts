import { useWindowDimensions, type ViewStyle } from 'react-native';

import { SCENE_HEIGHT, SCENE_WIDTH, type ScenePoint } from '@/constants/worldScenes';

const REFERENCE_WINDOW_HEIGHT = 844;

/** Returns the factor by which pictures grow or shrink with the window. */
export function useSceneScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width / SCENE_WIDTH, height / REFERENCE_WINDOW_HEIGHT);
}

/** Centres a box of `width` by `height` points on `point`. */
export function getScenePosition({ x, y }: ScenePoint, width: number, height = width) {
  'worklet';
  return {
    position: 'absolute',
    left: `${(x / SCENE_WIDTH) * 100}%`,
    top: `${(y / SCENE_HEIGHT) * 100}%`,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  } satisfies ViewStyle;
}
