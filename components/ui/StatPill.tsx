import { StyleSheet } from 'react-native';

import type { PictureName } from '@/constants/pictures';
import { colors, layout, radii, spacing, type Tone } from '@/constants/tokens';

import { Row } from './Flex';
import { Picture } from './Picture';
import { Text } from './Text';

type StatPillProps = { picture: PictureName; value: number; label: string; tone: Tone };

const MAX_UNABBREVIATED_VALUE = 9999;

export function StatPill({ picture, value, label, tone }: StatPillProps) {
  return (
    <Row gap={spacing.xs} style={styles.pill} accessible aria-label={`${value} ${label}`}>
      <Picture name={picture} size={22} />
      <Text variant="bodyStrong" color={colors[tone].text} maxFontSizeMultiplier={1.2}>
        {value > MAX_UNABBREVIATED_VALUE ? `${Math.floor(value / 1000)}k` : value}
      </Text>
    </Row>
  );
}

export function HoneyPill({ value }: { value: number }) {
  return <StatPill picture="honeyPot" value={value} label="honey" tone="honey" />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
});
