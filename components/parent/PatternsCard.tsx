import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { formatCount } from '@/domain/format';
import { useAppSelector } from '@/store/hooks';
import { selectFrequentPatterns } from '@/store/selectors/mistakes';

export function PatternsCard() {
  const patterns = useAppSelector(selectFrequentPatterns);
  if (patterns.length === 0) return null;
  return (
    <Card>
      <SectionHeader title="Most common mistakes" />
      {patterns.map(({ name, advice, count, latestAttempt }) => (
        <Column key={name} accessible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color={colors.rank.text}>
            {formatCount(count, 'time')}, as in “{latestAttempt.answerText}” for “
            {latestAttempt.wordId}”
          </Text>
          <Text variant="small" color={colors.textMuted}>
            {advice}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
