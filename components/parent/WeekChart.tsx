import { StyleSheet, View } from 'react-native';

import { RESULT_LABELS } from '@/components/summary/resultLabels';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/tokens';
import { countAsked } from '@/domain/answer';
import { formatDate } from '@/domain/calendar';
import type { Statistics } from '@/domain/statistics';

const CHART_HEIGHT = 84;

export function WeekChart({ days }: Pick<Statistics, 'days'>) {
  const maxCount = Math.max(1, ...days.map(({ counts }) => countAsked(counts)));
  return (
    <Card>
      <SectionHeader title="Last 7 days" detail="Words each day" />
      <Row gap={spacing.sm}>
        {days.map(({ date, counts }) => (
          <Column
            key={date}
            isFlexible
            gap={2}
            accessible
            aria-label={`${formatDate(date, 'dddd')}: ${countAsked(counts)} asked, ${counts.first} on the first try`}
          >
            <Text variant="tab" isCentered maxFontSizeMultiplier={1.2}>
              {countAsked(counts)}
            </Text>
            <View style={styles.bar}>
              {RESULT_LABELS.map(({ result, tone }) => (
                <View
                  key={result}
                  style={{
                    height: (counts[result] / maxCount) * CHART_HEIGHT,
                    backgroundColor: colors[tone].solid,
                  }}
                />
              ))}
            </View>
            <Text variant="tab" color={colors.textMuted} isCentered maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'dd')}
            </Text>
          </Column>
        ))}
      </Row>
      <Row style={styles.legend}>
        {RESULT_LABELS.map(({ label, tone }) => (
          <Row key={label} gap={spacing.xs}>
            <View style={[styles.swatch, { backgroundColor: colors[tone].solid }]} />
            <Text variant="small" color={colors.textMuted}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'column-reverse',
    height: CHART_HEIGHT,
    borderRadius: radii.chip,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  legend: { flexWrap: 'wrap', justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: radii.full },
});
