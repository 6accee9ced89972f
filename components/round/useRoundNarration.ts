import { useEffectEvent, useLayoutEffect } from 'react';

import { useNarrator } from '@/components/audio/NarratorProvider';
import { findBuiltInWord } from '@/data/builtInWords';
import type { AnswerMode } from '@/domain/answer';
import { getStepId, isAwaitingAnswer, type Round } from '@/domain/round';

import { listStepSounds } from './stepSounds';

/** Narrates each step once. Hands-free, the end of the narration advances a step that needs no answer. */
export function useRoundNarration(
  round: Round,
  mode: AnswerMode,
  isHandsFree: boolean,
  advanceStep: () => void,
): void {
  const narrator = useNarrator();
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
  useLayoutEffect(() => narrateStep(), [stepId]);
}
