import { StyleSheet } from 'react-native';

import { useIsSpeaking } from '@/components/audio/IsSpeakingContext';
import { useNarrator } from '@/components/audio/NarratorProvider';
import { findHint, listPromptSounds } from '@/components/audio/sounds';
import { Otto } from '@/components/mascot/Otto';
import type { OttoPose } from '@/components/mascot/poses';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import type { PictureName } from '@/constants/pictures';
import { colors, spacing } from '@/constants/tokens';
import { findWordPicture } from '@/data/wordPictureIndex';
import type { AnswerMode } from '@/domain/answer';
import { formatQuestion, type Prompt } from '@/domain/prompt';
import { getCurrentPrompt, isAwaitingAnswer, type Round, type RoundKind } from '@/domain/round';
import { chooseLabel } from '@/domain/wordMask';

import { ANSWER_MODES } from './answerModes';
import { HintButtons } from './HintButtons';
import { useRoundSizes } from './useRoundSizes';

const NUMBER_INSTRUCTIONS: Partial<Record<RoundKind, string>> = {
  number: 'Spell the number',
  math: 'Spell the answer',
};

function describeStep(round: Round, mode: AnswerMode): { title: string; pose?: OttoPose } {
  switch (round.phase) {
    case 'study':
      return { title: 'Look and listen' };
    case 'retryFeedback':
      return { title: 'Not quite!', pose: 'thinking' };
    case 'retrying':
      return { title: 'One more try' };
    case 'feedback':
      if (round.outcomes.at(-1)?.result === 'miss')
        return { title: 'A tricky one!', pose: 'thinking' };
      return { title: 'Hooray!', pose: 'cheering' };
    default:
      return {
        title: NUMBER_INSTRUCTIONS[round.source.kind] ?? ANSWER_MODES[mode].instruction,
      };
  }
}

/** A parent's own definition may be another sense of the word than the picture shows. */
function findPromptPicture(prompt: Prompt): PictureName | undefined {
  return findHint(prompt, 'definition')?.sound.kind === 'clip'
    ? findWordPicture(prompt.text)
    : undefined;
}

export function PromptCard({ round, mode }: { round: Round; mode: AnswerMode }) {
  const narrator = useNarrator();
  const isSpeaking = useIsSpeaking();
  const { isShort } = useLayoutMetrics();
  const sizes = useRoundSizes();
  const prompt = getCurrentPrompt(round);
  const picture = findPromptPicture(prompt);
  const { title, pose = isSpeaking ? 'speaking' : 'listening' } = describeStep(round, mode);
  return (
    <Card style={isShort ? styles.shortCard : styles.card}>
      <Row gap={spacing.sm}>
        <Otto pose={pose} size={sizes.mascot} />
        <Column isFlexible gap={isShort ? spacing.xs : spacing.sm}>
          <Row gap={spacing.xs}>
            <Column isFlexible>
              <Text variant={isShort ? 'bodyStrong' : 'subheading'} role="heading">
                {isAwaitingAnswer(round) ? chooseLabel(title, 'Your turn', prompt.text) : title}
              </Text>
              {prompt.kind !== 'word' && (
                <Text variant="display" color={colors.primary.text}>
                  {formatQuestion(prompt)}
                </Text>
              )}
            </Column>
            {picture && <Picture name={picture} size={sizes.wordPicture} />}
          </Row>
          <Button
            label={chooseLabel('Hear it again', 'Replay', prompt.text)}
            icon="volume-2"
            variant="soft"
            isSmall={isShort}
            onPress={() => narrator.play(listPromptSounds(prompt))}
          />
        </Column>
      </Row>
      {prompt.kind === 'word' && <HintButtons key={prompt.text} prompt={prompt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14 },
  shortCard: { gap: 6, padding: spacing.sm },
});
