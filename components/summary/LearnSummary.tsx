import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import { useStartRound } from '@/components/round/useStartRound';
import { navigateBack } from '@/components/shell/navigation';
import { ContinueButton } from '@/components/ui/ContinueButton';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { Screen } from '@/components/ui/Screen';
import { formatCount } from '@/domain/format';
import type { Round } from '@/domain/round';
import { listAnsweredPrompts } from '@/domain/roundSummary';

import { WordReviewCard } from './WordReviewCard';

export function LearnSummary({ round, listId }: { round: Round; listId: string }) {
  const startRound = useStartRound();
  useSpokenPhrase('roundDone', 'reward');
  return (
    <Screen
      footer={
        <>
          <ContinueButton
            label="Practice now"
            icon="play"
            onPress={() => startRound({ kind: 'list', listId })}
          />
          <ContinueButton label="Done" icon="check" variant="soft" isSmall onPress={navigateBack} />
        </>
      }
    >
      <MascotMessage
        pose="cheering"
        title={`You met ${formatCount(round.prompts.length, 'word')}!`}
        message="Next, practice them without peeking."
      />
      <WordReviewCard title={round.title} answers={listAnsweredPrompts(round)} />
    </Screen>
  );
}
