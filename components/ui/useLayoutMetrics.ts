import { useWindowDimensions } from 'react-native';

import { layout, spacing } from '@/constants/tokens';

type LayoutMetrics = { isShort: boolean; isNarrow: boolean; contentWidth: number };

const MIN_REGULAR_HEIGHT = 780;
const MIN_REGULAR_WIDTH = 360;

export function useLayoutMetrics(): LayoutMetrics {
  const { width, height } = useWindowDimensions();
  return {
    isShort: height < MIN_REGULAR_HEIGHT,
    isNarrow: width < MIN_REGULAR_WIDTH,
    contentWidth: Math.min(width, layout.maxContentWidth) - 2 * spacing.gutter,
  };
}
