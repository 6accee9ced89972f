import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl, type Segment } from '@/components/ui/SegmentedControl';
import { HoneyPill } from '@/components/ui/StatPill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/tokens';
import { getRank, getRankProgress } from '@/domain/ranks';
import { useAppSelector } from '@/store/hooks';
import { selectHoney } from '@/store/selectors/base';

import { BadgeGrid } from './BadgeGrid';
import { Emblem, RANK_EMBLEMS } from './Emblem';
import { RankLadder } from './RankLadder';

type Section = 'badges' | 'ranks';

const SECTIONS: Segment<Section>[] = [
  { value: 'badges', label: 'My badges', picture: 'star' },
  { value: 'ranks', label: 'Ranks', picture: 'crown' },
];

export function RewardsScreen() {
  const honey = useAppSelector(selectHoney);
  const [section, setSection] = useState<Section>('badges');
  const rank = getRank(honey);
  const rankProgress = getRankProgress(honey);
  return (
    <Screen
      header={<ScreenHeader title="Badges" trailing={<HoneyPill value={honey} />} />}
      hasBottomInset={false}
    >
      <Card color={colors.rank.solid}>
        <Row gap={spacing.lg}>
          <Emblem {...RANK_EMBLEMS[rank.name]} width={76} />
          <Column isFlexible gap={spacing.xs}>
            <Text variant="overline" color={colors.textOnDark}>
              Your rank
            </Text>
            <Text variant="title" color={colors.textOnDark}>
              {rank.name}
            </Text>
            <ProgressBar
              value={rankProgress.fraction}
              color={colors.honey.solid}
              trackColor={colors.rank.edge}
            />
            <Text variant="small" color={colors.textOnDark}>
              {rankProgress.description}
            </Text>
          </Column>
        </Row>
      </Card>
      <SegmentedControl label="Section" segments={SECTIONS} value={section} onChange={setSection} />
      {section === 'badges' ? <BadgeGrid /> : <RankLadder currentRank={rank} />}
    </Screen>
  );
}
