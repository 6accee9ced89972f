import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hexagon } from '@/components/ui/Hexagon';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { PictureName } from '@/constants/pictures';
import { colors, spacing } from '@/constants/tokens';
import type { WordContent } from '@/domain/word';
import { countSecureWords } from '@/domain/wordSecurity';
import { useAppSelector } from '@/store/hooks';
import { selectProgress } from '@/store/selectors/base';

type WordSetCardProps = {
  title: string;
  subtitle: string;
  picture: PictureName;
  words: WordContent[];
  isCurrent?: boolean;
  onPress: () => void;
};

export function WordSetCard({
  title,
  subtitle,
  picture,
  words,
  isCurrent,
  onPress,
}: WordSetCardProps) {
  const secureCount = countSecureWords(words, useAppSelector(selectProgress));
  return (
    <TouchableCard
      label={`${title}, ${subtitle}, ${secureCount} of ${words.length} words`}
      onPress={onPress}
      style={[styles.card, isCurrent && styles.currentCard]}
    >
      <Row style={styles.top}>
        <Hexagon width={52} color={isCurrent ? colors.honey.solid : colors.honey.soft}>
          <Picture name={picture} size={36} />
        </Hexagon>
        <Text variant="small" color={colors.textMuted} maxFontSizeMultiplier={1.2}>
          {secureCount} / {words.length}
        </Text>
      </Row>
      <Column style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color={colors.textMuted}>
          {subtitle}
        </Text>
      </Column>
      <ProgressBar value={secureCount / words.length} color={colors.correct.solid} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: spacing.md, borderWidth: 2, borderColor: colors.card },
  currentCard: { borderColor: colors.primary.solid },
  top: { alignItems: 'flex-start', justifyContent: 'space-between', gap: 0 },
  labels: { flexGrow: 1 },
});
