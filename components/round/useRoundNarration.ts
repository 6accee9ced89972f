import { useEffectEvent, useLayoutEffect, useSyncExternalStore } from 'react';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { findBuiltInWord } from '@/data/builtInWords';
import type { AnswerMode } from '@/domain/answer';
import { getStepId, isAwaitingAnswer, type Round } from '@/domain/round';

import { listStepSounds } from './stepSounds';

type RoundNarrationOptions = {
  round: Round;
  mode: AnswerMode;
  /** Narration waits while `mode` may still fall back, because the instruction names the mode. */
  isModePending: boolean;
  isHandsFree: boolean;
  advanceStep: () => void;
};

/**
 * Narrates each step when it starts and when the app returns to the foreground. Hands-free, the
 * end of the narration advances a step that needs no answer.
 */
export function useRoundNarration({
  round,
  mode,
  isModePending,
  isHandsFree,
  advanceStep,
}: RoundNarrationOptions): void {
  const narrator = useNarrator();
  const isForeground = useSyncExternalStore(narrator.subscribe, narrator.getIsForeground);
  const canNarrate = isForeground && !isModePending;
  const stepId = getStepId(round);

  const prefetchCustomWords = useEffectEvent(() => {
    const customWords = round.prompts
      .slice(round.promptIndex)
      .filter(
        (prompt) =>
          prompt.kind === 'word' && !prompt.recordingFile && !findBuiltInWord(prompt.text),
      );
    return narrator.prefetchClips(customWords.map((prompt) => prompt.text));
  });

  const narrateStep = useEffectEvent(() => {
    const shouldAdvance = isHandsFree && !isAwaitingAnswer(round);
    narrator.play(
      listStepSounds(round, mode, isHandsFree),
      shouldAdvance ? advanceStep : undefined,
    );
  });

  // Layout effects run before the effect of a child component that opens the microphone.
  useLayoutEffect(() => prefetchCustomWords(), []);
  useLayoutEffect(() => {
    if (canNarrate) narrateStep();
  }, [stepId, canNarrate]);
}
