import { useEffect, useEffectEvent, useState } from 'react';

import { useSpokenPhrase } from '@/components/audio/NarratorProvider';
import { Otto } from '@/components/mascot/Otto';
import { PremiumPrompt } from '@/components/premium/PremiumPrompt';
import { useStartRound } from '@/components/round/useStartRound';
import { navigateBack } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { EmptyState } from '@/components/ui/MascotMessage';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useLayoutMetrics } from '@/components/ui/useLayoutMetrics';
import type { PictureName } from '@/constants/pictures';
import { NUMBER_RANGE_MAXIMUMS, type NumberRangeMaximum } from '@/domain/numberPrompts';
import { useAppSelector } from '@/store/hooks';
import { selectCanStartMathRound } from '@/store/selectors/premium';
import { selectUnfinishedMathRound } from '@/store/selectors/rounds';

const RANGE_LABELS: Record<NumberRangeMaximum, { subtitle: string; picture: PictureName }> = {
  20: { subtitle: 'Little numbers', picture: 'seedling' },
  100: { subtitle: 'Bigger numbers', picture: 'tulip' },
  1000: { subtitle: 'Giant numbers', picture: 'tree' },
};

export function NumberBeeScreen() {
  return (
    <RangeScreen kind="number" title="Number Bee" message="See a number, then spell it in words." />
  );
}

export function MathBeeScreen() {
  const startRound = useStartRound('replace');
  const canStart = useAppSelector(selectCanStartMathRound);
  const [shouldResume] = useState(useAppSelector(selectUnfinishedMathRound) !== undefined);

  // A math request resumes the unfinished round whatever its range.
  const resumeRound = useEffectEvent(() =>
    startRound({ kind: 'math', maxValue: NUMBER_RANGE_MAXIMUMS[0] }),
  );
  useEffect(() => {
    if (shouldResume) resumeRound();
  }, [shouldResume]);

  if (shouldResume) return null;
  if (canStart)
    return (
      <RangeScreen kind="math" title="Math Bee" message="Hear a sum, then spell the answer." />
    );
  return (
    <Screen header={<ScreenHeader title="Math Bee" onBack={navigateBack} />}>
      <PremiumPrompt reason="math" />
    </Screen>
  );
}

function RangeScreen({
  kind,
  title,
  message,
}: {
  kind: 'number' | 'math';
  title: string;
  message: string;
}) {
  const startRound = useStartRound('replace');
  const [maxValue, setMaxValue] = useState<NumberRangeMaximum>(NUMBER_RANGE_MAXIMUMS[0]);
  const { isShort } = useLayoutMetrics();
  useSpokenPhrase('chooseRange');
  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigateBack} />}
      footer={<Button label="Start" icon="play" onPress={() => startRound({ kind, maxValue })} />}
    >
      {isShort ? (
        <Row>
          <Otto pose="greeting" size={112} />
          <Column isFlexible>
            <Text variant="subheading">{message}</Text>
          </Column>
        </Row>
      ) : (
        <EmptyState pose="greeting" title="Pick your numbers" message={message} />
      )}
      {NUMBER_RANGE_MAXIMUMS.map((value) => (
        <OptionCard
          key={value}
          title={`0–${value}`}
          {...RANGE_LABELS[value]}
          isSelected={value === maxValue}
          onPress={() => setMaxValue(value)}
        />
      ))}
    </Screen>
  );
}
