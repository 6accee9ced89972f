import { useStartRound } from '@/components/round/useStartRound';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import type { PracticedWord } from '@/domain/dailySession';
import { formatCount } from '@/domain/format';
import { useAppSelector } from '@/store/hooks';
import { selectRecentMisspellings } from '@/store/selectors/mistakes';
import { selectAttentionWords } from '@/store/selectors/review';

import { PagedItems } from './PagedItems';

export function AttentionCard() {
  const startRound = useStartRound('replace');
  const words = useAppSelector(selectAttentionWords);
  return (
    <Card>
      <SectionHeader title="Needs attention" detail={formatCount(words.length, 'word')} />
      <PagedItems
        items={words}
        moreLabel="Show more words"
        renderItem={(item) => <AttentionRow key={item.progress.wordId} {...item} />}
      />
      {words.length > 0 ? (
        <Button
          label="Practice these words"
          icon="play"
          onPress={() => startRound({ kind: 'attention' })}
        />
      ) : (
        <Text variant="caption" color={colors.textMuted}>
          Nothing right now. Words that keep being missed will be listed here.
        </Text>
      )}
    </Card>
  );
}

function AttentionRow({ word, progress }: PracticedWord) {
  const misspellings = useAppSelector((state) => selectRecentMisspellings(state, progress.wordId));
  return (
    <Row accessible>
      <Column isFlexible>
        <Text variant="spelling">{word.text}</Text>
        {misspellings.length > 0 && (
          <Text variant="caption" color={colors.textMuted}>
            Wrote: {misspellings.join(', ')}
          </Text>
        )}
      </Column>
      <Column>
        {progress.misses > 0 ? (
          <Chip label={formatCount(progress.misses, 'miss', 'misses')} tone="miss" />
        ) : (
          <Chip label={formatCount(progress.retryCorrect, 'retry', 'retries')} tone="honey" />
        )}
      </Column>
    </Row>
  );
}
