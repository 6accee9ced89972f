import range from 'lodash/range';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { colors, durations } from '@/constants/tokens';

import { useEntranceProgress } from './useEntranceProgress';

const PIECE_COUNT = 32;
const PIECE_COLORS = [
  colors.honey.solid,
  colors.primary.solid,
  colors.correct.solid,
  colors.streak.solid,
  colors.rank.solid,
];

/** Drops confetti over its parent once. */
export function Confetti() {
  const progress = useEntranceProgress(durations.confettiMs, Easing.linear);
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {range(PIECE_COUNT).map((index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { height } = useWindowDimensions();
  // Multiples of the golden ratio give neighbouring pieces evenly spread, unrelated values.
  const variation = (index * 0.618) % 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, (1 - progress.get()) * 5),
    transform: [
      { translateY: progress.get() * height * (0.6 + variation) },
      { translateX: Math.sin(progress.get() * 8 + index) * 18 },
      { rotate: `${progress.get() * 1400 * (variation - 0.5)}deg` },
    ],
  }));
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return (
    <Animated.View
      style={[
        styles.piece,
        { backgroundColor, left: `${(index / PIECE_COUNT) * 100}%` },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -16, width: 9, height: 14, borderRadius: 3 },
});
