import { Redirect, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { LearnSummary } from '@/components/summary/LearnSummary';
import { RoundSummary } from '@/components/summary/RoundSummary';
import { TestSummary } from '@/components/summary/TestSummary';
import { useAppSelector } from '@/store/hooks';
import { selectActiveRound } from '@/store/selectors/rounds';

import { ActiveRound } from './ActiveRound';

export function RoundScreen() {
  const round = useAppSelector(selectActiveRound);
  const narrator = useNarrator();
  useFocusEffect(useCallback(() => narrator.stop, [narrator]));

  if (!round) return <Redirect href="/" />;
  if (round.phase !== 'summary') return <ActiveRound key={round.id} round={round} />;
  if (round.source.kind === 'test')
    return <TestSummary round={round} listId={round.source.listId} />;
  if (round.source.kind === 'learn')
    return <LearnSummary round={round} listId={round.source.listId} />;
  return <RoundSummary round={round} />;
}
