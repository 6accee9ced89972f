import { router } from 'expo-router';
import { useState } from 'react';

import { AvatarImage } from '@/components/family/AvatarImage';
import { ProfileSwitchSheet } from '@/components/family/ProfileSwitchSheet';
import { navigateBack } from '@/components/shell/navigation';
import { CardGrid } from '@/components/ui/CardGrid';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ScoreCard } from '@/components/ui/ScoreCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, layout, spacing } from '@/constants/tokens';
import { countAsked, countCorrect } from '@/domain/answer';
import { formatCount } from '@/domain/format';
import { getDisplayName } from '@/domain/profileIndex';
import { useAppSelector } from '@/store/hooks';
import { selectActiveIdentity, selectProfile, selectStatistics } from '@/store/selectors/base';
import { selectPastWeek } from '@/store/selectors/week';

import { AttentionCard } from './AttentionCard';
import { ListProgressCard } from './ListProgressCard';
import { PatternsCard } from './PatternsCard';
import { WeekChart } from './WeekChart';

export function ParentScreen() {
  const identity = useAppSelector(selectActiveIdentity);
  const { level, bestRun, perfectStreak } = useAppSelector(selectProfile);
  const { totals } = useAppSelector(selectStatistics);
  const week = useAppSelector(selectPastWeek);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!identity) return null;

  const headerButtons = (
    <Row gap={6}>
      <Touchable label="Switch child" onPress={() => setIsSheetOpen(true)}>
        <AvatarImage avatar={identity.avatar} size={layout.touchTarget} />
      </Touchable>
      <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
    </Row>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title="Progress"
          subtitle={`${getDisplayName(identity)} · Level ${level}`}
          onBack={navigateBack}
          trailing={headerButtons}
        />
      }
    >
      {week.askedCount > 0 ? (
        <ScoreCard
          value={week.firstTryCount / week.askedCount}
          title="Right on the first try"
          subtitle={`${week.firstTryCount} of ${formatCount(week.askedCount, 'word')} in the last 7 days`}
        />
      ) : (
        <ScoreCard
          value={undefined}
          title="No practice this week"
          subtitle="Results appear here after the next round."
        />
      )}
      <CardGrid gap={spacing.sm}>
        <StatTile label="Words asked" value={countAsked(totals)} />
        <StatTile label="Words correct" value={countCorrect(totals)} />
        <StatTile label="Best run" value={bestRun} />
        <StatTile label="Perfect streak" value={perfectStreak} />
      </CardGrid>
      <Text variant="small" color={colors.textMuted} isCentered>
        Best run counts first tries in a row. Perfect streak counts rounds in a row with no miss.
      </Text>
      <WeekChart days={week.days} />
      <AttentionCard />
      <PatternsCard />
      <ListProgressCard />
      {isSheetOpen && <ProfileSwitchSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
