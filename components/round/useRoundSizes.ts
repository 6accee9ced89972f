import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';

const REGULAR_SIZES = {
  mascot: 132,
  wordPicture: 72,
  hintPicture: 30,
  boxHeight: 76,
  maxFontSize: 36,
  keyHeight: 58,
  trayHeight: 100,
  tileWidth: 62,
  placedTileWidth: 54,
  microphone: 96,
};

type RoundSizes = typeof REGULAR_SIZES;

const SHORT_SIZES: RoundSizes = {
  mascot: 76,
  wordPicture: 40,
  hintPicture: 20,
  boxHeight: 50,
  maxFontSize: 28,
  keyHeight: 44,
  trayHeight: 64,
  tileWidth: 48,
  placedTileWidth: 44,
  microphone: 68,
};

const TALL_SIZES: RoundSizes = {
  mascot: 270,
  wordPicture: 130,
  hintPicture: 56,
  boxHeight: 140,
  maxFontSize: 64,
  keyHeight: 80,
  trayHeight: 150,
  tileWidth: 96,
  placedTileWidth: 84,
  microphone: 150,
};

export function useRoundSizes(): RoundSizes {
  const { isShort, isTall } = useLayoutMetrics();
  if (isShort) return SHORT_SIZES;
  return isTall ? TALL_SIZES : REGULAR_SIZES;
}
