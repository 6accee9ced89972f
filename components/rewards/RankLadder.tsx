import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { RANKS, type Rank } from '@/domain/ranks';

import { Emblem, RANK_EMBLEMS } from './Emblem';

function describeRank(rank: Rank, currentRank: Rank): string {
  const requirement = `${rank.name}, ${rank.minHoney} honey`;
  if (rank === currentRank) return `${requirement}, you are here`;
  return `${requirement}, ${rank.minHoney < currentRank.minHoney ? 'reached' : 'locked'}`;
}

export function RankLadder({ currentRank }: { currentRank: Rank }) {
  return (
    <RowGroup>
      {RANKS.map((rank) => (
        <Row
          key={rank.name}
          accessible
          aria-label={describeRank(rank, currentRank)}
          style={[styles.row, rank === currentRank && styles.currentRow]}
        >
          <Emblem {...RANK_EMBLEMS[rank.name]} width={42} />
          <Column isFlexible>
            <Text variant="bodyStrong">{rank.name}</Text>
            <Text variant="small" color={colors.textMuted}>
              {rank.minHoney.toLocaleString('en-US')} honey
            </Text>
          </Column>
          {rank.minHoney < currentRank.minHoney && (
            <Icon name="check-circle" color={colors.correct.text} />
          )}
          {rank === currentRank && (
            <Text variant="label" color={colors.rank.text}>
              You are here
            </Text>
          )}
          {rank.minHoney > currentRank.minHoney && (
            <Icon name="lock" size={18} color={colors.textMuted} />
          )}
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  currentRow: { backgroundColor: colors.rank.soft },
});
