import { router } from 'expo-router';

import { NumberShortcuts, ShortcutCard } from '@/components/practice/ShortcutCard';
import { CelebrationDialog } from '@/components/rewards/CelebrationDialog';
import { CardGrid } from '@/components/ui/CardGrid';
import { FadeInView } from '@/components/ui/motion/FadeInView';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/tokens';
import { useAppSelector } from '@/store/hooks';
import { selectUnfinishedRound } from '@/store/selectors/rounds';

import { CurrentListCard } from './CurrentListCard';
import { DailyPracticeCard } from './DailyPracticeCard';
import { DailyWordCard } from './DailyWordCard';
import { HomeHeader } from './HomeHeader';
import { QuestsCard } from './QuestsCard';

export function HomeScreen() {
  const round = useAppSelector(selectUnfinishedRound);
  return (
    <Screen header={<HomeHeader />} hasBottomInset={false}>
      <FadeInView style={{ gap: spacing.md }}>
        {round && (
          <RowCard
            picture="honeybee"
            icon="play-circle"
            title="Keep going"
            subtitle={`${round.title} · ${round.outcomes.length} of ${round.prompts.length} done`}
            color={colors.honey.soft}
            onPress={() => router.navigate('/round')}
          />
        )}
        <DailyPracticeCard />
        <CurrentListCard />
        <DailyWordCard />
        <QuestsCard />
        <CardGrid>
          <ShortcutCard
            picture="ladder"
            title="Levels"
            subtitle="Eight to climb"
            onPress={() => router.navigate('/practice')}
          />
          <ShortcutCard
            picture="target"
            title="Coach focus"
            subtitle="Tricky words"
            onPress={() => router.navigate('/coach-focus')}
          />
        </CardGrid>
        <NumberShortcuts />
      </FadeInView>
      <CelebrationDialog />
    </Screen>
  );
}
