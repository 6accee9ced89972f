import { StyleSheet, View } from 'react-native';

import { findFunFact } from '@/components/audio/sounds';
import { Card } from '@/components/ui/Card';
import { ContinueButton } from '@/components/ui/ContinueButton';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ShakeView } from '@/components/ui/motion/ShakeView';
import { SpringUpView } from '@/components/ui/motion/SpringUpView';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import { colors, radii, spacing } from '@/constants/tokens';
import { HONEY_BY_RESULT } from '@/domain/answer';
import { analyzeMisspelling, describeEdits } from '@/domain/misspellingAnalysis';
import { getCurrentPrompt, isRoundFinished, isScoredRound, type Round } from '@/domain/round';

import { AnswerArea } from './AnswerArea';
import { RoundPanel } from './RoundPanel';
import { BoxedSpelling } from './SpellingText';

type Verdict = {
  tone: 'correct' | 'honey' | 'miss';
  icon: IconName;
  title: string;
  detail?: string;
};

function getVerdict(round: Round, answer: string): Verdict {
  const result = round.outcomes[round.promptIndex]?.result;
  if (result === 'first' || result === 'retry') {
    const detail = isScoredRound(round) ? `+${HONEY_BY_RESULT[result]} honey` : undefined;
    return {
      tone: 'correct',
      icon: 'check',
      title: result === 'first' ? 'Correct!' : 'You fixed it!',
      detail,
    };
  }
  const { edits, tip } = analyzeMisspelling(answer, getCurrentPrompt(round).text);
  if (result === 'miss')
    return { tone: 'miss', icon: 'x', title: "Here's how it's spelled", detail: tip };
  return { tone: 'honey', icon: 'rotate-cw', title: describeEdits(edits), detail: tip };
}

export function FeedbackPanel({ round, onContinue }: { round: Round; onContinue: () => void }) {
  const { isShort } = useLayoutMetrics();
  const prompt = getCurrentPrompt(round);
  const answer = round.submissions.at(-1) ?? '';
  const { tone, icon, title, detail } = getVerdict(round, answer);
  const palette = colors[tone];
  const isCorrect = tone === 'correct';
  const fact = isCorrect ? findFunFact(prompt) : undefined;
  useAnnouncement(`${title} ${detail ?? ''}`);

  return (
    <>
      <AnswerArea>
        {isCorrect ? (
          <BoxedSpelling text={prompt.text} color={palette.text} borderColor={palette.solid} />
        ) : (
          <ShakeView>
            <BoxedSpelling text={answer} color={colors.textMuted} borderColor={palette.solid} />
          </ShakeView>
        )}
      </AnswerArea>
      <SpringUpView>
        <RoundPanel color={palette.soft} isRounded>
          <Row>
            <View style={[styles.icon, { backgroundColor: palette.solid }]}>
              <Icon name={icon} color={tone === 'honey' ? colors.text : colors.textOnDark} />
            </View>
            <Column isFlexible>
              <Text
                variant={isShort ? 'bodyStrong' : 'subheading'}
                color={palette.text}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              {detail !== undefined && (
                <Text variant="caption" color={palette.text} maxFontSizeMultiplier={1.4}>
                  {detail}
                </Text>
              )}
            </Column>
          </Row>
          {!isCorrect && <BoxedSpelling text={prompt.text} comparedAnswer={answer} />}
          {fact && <FunFactCard text={fact.text} />}
          {round.phase === 'retryFeedback' ? (
            <ContinueButton
              label="Hide it and try again"
              icon="eye-off"
              variant={tone}
              onPress={onContinue}
            />
          ) : (
            <ContinueButton
              label={isRoundFinished(round) ? 'Finish' : 'Next'}
              icon="arrow-right"
              variant={tone}
              onPress={onContinue}
            />
          )}
        </RoundPanel>
      </SpringUpView>
    </>
  );
}

function FunFactCard({ text }: { text: string }) {
  return (
    <Card style={styles.fact}>
      <Row gap={spacing.sm}>
        <Picture name="lightBulb" size={36} />
        <Column isFlexible>
          <Text variant="overline" color={colors.correct.text} maxFontSizeMultiplier={1.4}>
            Did you know?
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {text}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  fact: { padding: 10, borderRadius: radii.field },
});
