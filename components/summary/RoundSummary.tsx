import { StyleSheet, View } from 'react-native';

import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import { openPremiumScreen } from '@/components/premium/premiumReasons';
import { CelebrationDialog } from '@/components/rewards/CelebrationDialog';
import { navigateBack } from '@/components/shell/navigation';
import { ContinueButton } from '@/components/ui/ContinueButton';
import { Grid } from '@/components/ui/Grid';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { Confetti } from '@/components/ui/motion/Confetti';
import { Picture } from '@/components/ui/Picture';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { spacing } from '@/constants/tokens';
import { formatCount } from '@/domain/format';
import type { Round } from '@/domain/round';
import { countResults, isGoodRound, listAnsweredPrompts, sumHoney } from '@/domain/roundSummary';
import { useAppSelector } from '@/store/hooks';
import { selectHasPremiumNote } from '@/store/selectors/premium';
import { selectBadges, selectPendingCelebration } from '@/store/selectors/rewards';

import { RESULT_LABELS } from './resultLabels';
import { HoneyCard, NewBadgeCard } from './RewardCards';
import { WordReviewCard } from './WordReviewCard';

export function RoundSummary({ round }: { round: Round }) {
  const hasPremiumNote = useAppSelector((state) => selectHasPremiumNote(state, round.id));
  const celebration = useAppSelector(selectPendingCelebration);
  const newBadges = useAppSelector(selectBadges).filter((badge) =>
    round.badgeIds.includes(badge.id),
  );
  const counts = countResults(round);
  const answers = listAnsweredPrompts(round);
  const phrase = newBadges.length > 0 ? 'newBadge' : 'roundDone';
  useSpokenPhrase(celebration ? undefined : phrase, 'reward');

  return (
    <>
      <Screen footer={<ContinueButton label="Done" icon="check" onPress={navigateBack} />}>
        <View>
          <MascotMessage
            pose={isGoodRound(round) ? 'cheering' : 'greeting'}
            title={isGoodRound(round) ? 'Sweet spelling!' : 'Good practice!'}
            message={`${round.title} · ${formatCount(round.prompts.length, 'word')} done`}
          />
          <Picture name="sparkles" size={40} style={styles.sparkles} />
          <Picture name="partyPopper" size={44} style={styles.partyPopper} />
        </View>
        <Grid columnCount={3} gap={spacing.sm}>
          {RESULT_LABELS.map(({ result, label, tone }) => (
            <StatTile key={result} label={label} value={counts[result]} tone={tone} />
          ))}
        </Grid>
        <HoneyCard earnedHoney={sumHoney(round)} />
        {newBadges.map((badge) => (
          <NewBadgeCard key={badge.id} badge={badge} />
        ))}
        <WordReviewCard
          title="Words to look at again"
          answers={answers.filter(({ result }) => result === 'miss')}
        />
        <WordReviewCard
          title="Right after a retry"
          answers={answers.filter(({ result }) => result === 'retry')}
        />
        {hasPremiumNote && (
          <RowCard
            picture="crown"
            icon="lock"
            title="For grown-ups"
            subtitle="See what Spellcomb Premium adds"
            onPress={() => openPremiumScreen()}
          />
        )}
      </Screen>
      {!celebration && (isGoodRound(round) || newBadges.length > 0) && <Confetti />}
      <CelebrationDialog />
    </>
  );
}

const styles = StyleSheet.create({
  sparkles: { position: 'absolute', top: '10%', left: '9%' },
  partyPopper: { position: 'absolute', top: '34%', right: '8%' },
});
