import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, spacing } from '@/constants/tokens';
import { formatPercent } from '@/domain/format';

import { Card } from './Card';
import { Column, Row } from './Flex';
import { Text } from './Text';

type ScoreCardProps = {
  /** The fraction that the ring shows, from 0 to 1, or `undefined` when there is no score yet. */
  value: number | undefined;
  title: string;
  subtitle: string;
};

const RING_SIZE = 88;
const STROKE_WIDTH = 10;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ScoreCard({ value, title, subtitle }: ScoreCardProps) {
  return (
    <Card color={colors.darkCard}>
      <Row gap={spacing.lg}>
        <View style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
            <Circle {...RING} stroke={colors.darkTrack} />
            {value !== undefined && value > 0 && (
              <Circle
                {...RING}
                stroke={colors.correctOnDark}
                strokeLinecap="round"
                strokeDasharray={[value * CIRCUMFERENCE, CIRCUMFERENCE]}
                transform={`rotate(-90 ${CENTER} ${CENTER})`}
              />
            )}
          </Svg>
          <Text variant="subheading" color={colors.textOnDark} maxFontSizeMultiplier={1.1}>
            {value === undefined ? '–' : formatPercent(value)}
          </Text>
        </View>
        <Column isFlexible gap={spacing.xs}>
          <Text variant="subheading" color={colors.textOnDark}>
            {title}
          </Text>
          <Text variant="caption" color={colors.textOnDarkMuted}>
            {subtitle}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
