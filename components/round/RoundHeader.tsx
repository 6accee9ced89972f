import { navigateBack } from '@/components/shell/navigation';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HoneyPill } from '@/components/ui/StatPill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { getCurrentPrompt, isScoredRound, type Round } from '@/domain/round';
import { sumHoney } from '@/domain/roundSummary';
import { maskWord } from '@/domain/wordMask';

export function RoundHeader({ round }: { round: Round }) {
  const promptNumber = round.promptIndex + 1;
  const promptCount = round.prompts.length;
  return (
    <Row>
      <IconButton icon="x" label="Leave round" onPress={navigateBack} />
      <Column isFlexible gap={spacing.xs}>
        <Row gap={spacing.sm}>
          <Column isFlexible>
            <Text variant="small" color={colors.textMuted} numberOfLines={1}>
              {maskWord(round.title, getCurrentPrompt(round).text)}
            </Text>
          </Column>
          <Text
            variant="small"
            color={colors.textMuted}
            aria-label={`${promptNumber} of ${promptCount}`}
          >
            {promptNumber} / {promptCount}
          </Text>
        </Row>
        <ProgressBar value={round.outcomes.length / promptCount} />
      </Column>
      {isScoredRound(round) && <HoneyPill value={sumHoney(round)} />}
    </Row>
  );
}
