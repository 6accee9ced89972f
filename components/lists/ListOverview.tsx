import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/tokens';
import { getUpcomingTestDate } from '@/domain/testWeek';
import type { WordList } from '@/domain/word';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/base';

import { describeTestDate } from './listLabels';

type ListOverviewProps = {
  list: WordList;
  summary: string;
  progress?: number;
  onPress: () => void;
  children?: ReactNode;
};

export function ListOverview({ list, summary, progress, onPress, children }: ListOverviewProps) {
  const today = useAppSelector(selectToday);
  const testDate = getUpcomingTestDate(list, today);
  const countdown = testDate && describeTestDate(testDate, today);
  return (
    <Touchable
      label={`${list.name}, ${summary}`}
      accessibilityHint={countdown}
      onPress={onPress}
      style={styles.overview}
    >
      <Picture name="memo" size={44} />
      <Column isFlexible gap={spacing.xs}>
        <Column>
          <Text variant="bodyStrong">{list.name}</Text>
          {countdown !== undefined && (
            <Text variant="small" color={colors.streak.text}>
              {countdown}
            </Text>
          )}
          <Text variant="small" color={colors.textMuted}>
            {summary}
          </Text>
        </Column>
        {progress !== undefined && <ProgressBar value={progress} color={colors.correct.solid} />}
      </Column>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
