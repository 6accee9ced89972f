import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/constants/tokens';

import { Text } from './Text';

type ChipProps = { label: string; tone: Tone; color?: string };

export function Chip({ label, tone, color = colors[tone].soft }: ChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: color }]}>
      <Text variant="overline" color={colors[tone].text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});
