import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/constants/tokens';

import { Text } from './Text';

type StatTileProps = { label: string; value: number; tone?: Tone };

export function StatTile({ label, value, tone }: StatTileProps) {
  const palette = tone && colors[tone];
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: palette?.soft ?? colors.card }]}
    >
      <Text variant="title" color={palette?.text}>
        {value.toLocaleString('en-US')}
      </Text>
      <Text variant="caption" color={palette?.text ?? colors.textMuted} isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
});
