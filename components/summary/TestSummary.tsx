import { FlatList, StyleSheet, View } from 'react-native';

import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import { describeReadiness } from '@/components/lists/listLabels';
import { Otto } from '@/components/mascot/Otto';
import { SpellingText } from '@/components/round/SpellingText';
import { navigateBack } from '@/components/shell/navigation';
import { Card } from '@/components/ui/Card';
import { ContinueButton } from '@/components/ui/ContinueButton';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Confetti } from '@/components/ui/motion/Confetti';
import { ScoreCard } from '@/components/ui/ScoreCard';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/tokens';
import { analyzeMisspelling } from '@/domain/misspellingAnalysis';
import type { Round } from '@/domain/round';
import {
  countResults,
  isGoodRound,
  listAnsweredPrompts,
  type AnsweredPrompt,
} from '@/domain/roundSummary';
import { useAppSelector } from '@/store/hooks';
import { selectReadiness } from '@/store/selectors/base';
import { selectListById } from '@/store/selectors/lists';

export function TestSummary({ round, listId }: { round: Round; listId: string }) {
  const list = useAppSelector((state) => selectListById(state, listId));
  const readiness = useAppSelector(selectReadiness);
  const correctCount = countResults(round).first;
  useSpokenPhrase('testDone', 'reward');
  return (
    <>
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader
            title={round.mode === 'speak' ? 'Spelling bee' : 'Practice test'}
            subtitle={round.title}
            trailing={<Otto pose={isGoodRound(round) ? 'cheering' : 'greeting'} size={72} />}
          />
        }
        footer={<ContinueButton label="Done" icon="check" onPress={navigateBack} />}
      >
        <FlatList
          data={listAnsweredPrompts(round)}
          keyExtractor={({ prompt }) => prompt.text}
          renderItem={({ item, index }) => <MarkedAnswer answer={item} number={index + 1} />}
          contentContainerStyle={screenStyles.content}
          ListHeaderComponent={
            <ScoreCard
              value={correctCount / round.prompts.length}
              title={`${correctCount} of ${round.prompts.length} correct`}
              subtitle={list ? describeReadiness(list, readiness) : ''}
            />
          }
        />
      </Screen>
      {isGoodRound(round) && <Confetti />}
    </>
  );
}

function MarkedAnswer({
  answer: { prompt, result, answerText },
  number,
}: {
  answer: AnsweredPrompt;
  number: number;
}) {
  const isCorrect = result === 'first';
  const { tip } = analyzeMisspelling(answerText, prompt.text);
  return (
    <Card style={styles.answer}>
      <Row>
        <Text variant="label" color={colors.textMuted}>
          {number}
        </Text>
        <Column isFlexible>
          <SpellingText text={prompt.text} comparedAnswer={answerText} />
        </Column>
        <View accessible role="img" aria-label={isCorrect ? 'Correct' : 'Missed'}>
          <Icon
            name={isCorrect ? 'check-circle' : 'x-circle'}
            color={isCorrect ? colors.correct.text : colors.miss.text}
          />
        </View>
      </Row>
      {!isCorrect && (
        <View style={styles.mistake}>
          <Text variant="overline" color={colors.miss.text}>
            Your answer
          </Text>
          <SpellingText text={answerText} color={colors.miss.text} />
        </View>
      )}
      {tip !== undefined && (
        <Text variant="caption" color={colors.textMuted}>
          {tip}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.sm, paddingVertical: spacing.md, borderRadius: radii.field },
  mistake: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.miss.soft,
  },
});
