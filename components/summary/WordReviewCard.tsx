import { StyleSheet } from 'react-native';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { SpellingText } from '@/components/round/SpellingText';
import { listStudySounds } from '@/components/round/stepSounds';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import type { AnsweredPrompt } from '@/domain/roundSummary';

export function WordReviewCard({ title, answers }: { title: string; answers: AnsweredPrompt[] }) {
  const narrator = useNarrator();
  if (answers.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="overline" color={colors.textMuted} role="heading">
        {title}
      </Text>
      {answers.map(({ prompt, answerText }) => (
        <Row key={prompt.text}>
          <Column isFlexible>
            <SpellingText text={prompt.text} comparedAnswer={answerText} />
          </Column>
          <IconButton
            icon="volume-2"
            label={`Hear ${prompt.text}`}
            variant="soft"
            onPress={() => narrator.play(listStudySounds(prompt))}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
