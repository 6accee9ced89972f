import { useWindowDimensions } from 'react-native';

import { layout, spacing } from '@/constants/tokens';

type LayoutMetrics = { isShort: boolean; isTall: boolean; isNarrow: boolean; contentWidth: number };

const MIN_REGULAR_HEIGHT = 740;
const MIN_TALL_HEIGHT = 1080;
const MIN_REGULAR_WIDTH = 360;

export function useLayoutMetrics(): LayoutMetrics {
  const { width, height } = useWindowDimensions();
  return {
    isShort: height < MIN_REGULAR_HEIGHT,
    isTall: height >= MIN_TALL_HEIGHT,
    isNarrow: width < MIN_REGULAR_WIDTH,
    contentWidth: Math.min(width, layout.maxContentWidth) - 2 * spacing.gutter,
  };
}
