import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/tokens';

type ProgressBarProps = {
  /** The filled fraction, from 0 to 1. Adjacent text states the value for screen readers. */
  value: number;
  color?: string;
  trackColor?: string;
};

export function ProgressBar({
  value,
  color = colors.primary.solid,
  trackColor = colors.track,
}: ProgressBarProps) {
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <View
        style={[styles.bar, { backgroundColor: color, width: `${clamp(value, 0, 1) * 100}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.full, overflow: 'hidden' },
});
