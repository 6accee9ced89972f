import { colors, spacing } from '@/constants/tokens';

import { Column, Row } from './Flex';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type LabeledProgressProps = { label: string; valueText: string; value: number; color: string };

export function LabeledProgress({ label, valueText, value, color }: LabeledProgressProps) {
  return (
    <Column gap={spacing.xs} accessible aria-label={`${label}, ${valueText}`}>
      <Row gap={spacing.sm}>
        <Column isFlexible>
          <Text variant="label">{label}</Text>
        </Column>
        <Text variant="small" color={colors.textMuted}>
          {valueText}
        </Text>
      </Row>
      <ProgressBar value={value} color={color} />
    </Column>
  );
}
