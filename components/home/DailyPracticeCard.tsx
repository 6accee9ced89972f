import { StyleSheet, View } from 'react-native';

import { Otto } from '@/components/mascot/Otto';
import { useStartRound } from '@/components/round/useStartRound';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Hexagon } from '@/components/ui/Hexagon';
import { Text } from '@/components/ui/Text';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors, radii, spacing } from '@/constants/tokens';
import { SESSION_WORD_COUNT } from '@/domain/dailySession';
import { useAppSelector } from '@/store/hooks';
import { selectProfile, selectToday } from '@/store/selectors/base';
import { selectDueWords } from '@/store/selectors/review';

const MAX_DISPLAYED_DUE_COUNT = 20;

export function DailyPracticeCard() {
  const startRound = useStartRound();
  const { isNarrow } = useLayoutMetrics();
  const { level, lastDailySessionDate } = useAppSelector(selectProfile);
  const isDone = lastDailySessionDate === useAppSelector(selectToday);
  const dueCount = useAppSelector(selectDueWords).length;
  const dueCountText =
    dueCount > MAX_DISPLAYED_DUE_COUNT ? `${MAX_DISPLAYED_DUE_COUNT}+` : dueCount;
  return (
    <Card color={colors.primary.solid} style={styles.card}>
      <View style={styles.backdrop}>
        <Hexagon width={isNarrow ? 160 : 210} color={colors.highlight} />
      </View>
      <Row gap={0}>
        <Column isFlexible gap={6}>
          <Chip label="Today's practice" tone="primary" color={colors.card} />
          <Text variant={isNarrow ? 'heading' : 'title'} color={colors.textOnDark} role="heading">
            {isDone ? 'All done\nfor today!' : `${SESSION_WORD_COUNT} words\nto spell`}
          </Text>
          <Text variant="caption" color={colors.textOnDark}>
            {dueCount > 0 ? `${dueCountText} due for review` : `Level ${level} words`}
          </Text>
        </Column>
        <Otto pose={isDone ? 'cheering' : 'greeting'} size={isNarrow ? 100 : 138} />
      </Row>
      <Button
        label={isDone ? 'Spell some more' : "Let's spell"}
        icon="play"
        variant="honey"
        onPress={() => startRound({ kind: 'daily' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: radii.hero, overflow: 'hidden' },
  backdrop: { position: 'absolute', top: -34, right: -30 },
});
