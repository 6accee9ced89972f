import {
  createEffectSound,
  createPhraseSound,
  findFunFact,
  listDictationSounds,
  listLetterSounds,
  listPromptSounds,
  type PhraseName,
  type Sound,
} from '@/components/audio/sounds';
import type { AnswerMode } from '@/domain/answer';
import type { Prompt } from '@/domain/prompt';
import { getCurrentPrompt, type Round, type RoundKind } from '@/domain/round';

const PRAISE_PHRASES = [
  'praise1',
  'praise2',
  'praise3',
  'praise4',
  'praise5',
  'praise6',
  'praise7',
  'praise8',
] as const;

const INSTRUCTION_BY_ROUND_KIND: Partial<Record<RoundKind, PhraseName>> = {
  learn: 'learnInstruction',
  test: 'testInstruction',
  number: 'numberInstruction',
  math: 'mathInstruction',
};

export function listStudySounds(prompt: Prompt): Sound[] {
  return [
    ...listPromptSounds(prompt),
    ...listLetterSounds(prompt.text),
    ...listPromptSounds(prompt),
  ];
}

function listCorrectSounds(round: Round): Sound[] {
  const prompt = getCurrentPrompt(round);
  const praise =
    PRAISE_PHRASES[(round.promptIndex + round.title.length) % PRAISE_PHRASES.length] ?? 'praise1';
  const fact = findFunFact(prompt);
  const factSounds = fact ? [createPhraseSound('funFact'), fact.sound] : [];
  return [createEffectSound('correct'), createPhraseSound(praise), ...factSounds];
}

/** Returns what Otto says when `round` enters its current phase. */
export function listStepSounds(round: Round, mode: AnswerMode, isHandsFree: boolean): Sound[] {
  const prompt = getCurrentPrompt(round);
  const instruction = INSTRUCTION_BY_ROUND_KIND[round.source.kind] ?? `${mode}Instruction`;
  const introduction = round.promptIndex === 0 ? [createPhraseSound(instruction)] : [];
  const spelling = isHandsFree
    ? [createPhraseSound('spelledAs'), ...listLetterSounds(prompt.text)]
    : [];

  switch (round.phase) {
    case 'study':
      return [...introduction, ...listStudySounds(prompt)];
    case 'answering':
      return round.source.kind === 'learn'
        ? listPromptSounds(prompt)
        : [...introduction, ...listDictationSounds(prompt)];
    case 'retryFeedback':
      return [
        createEffectSound('retry'),
        createPhraseSound(isHandsFree ? 'retryAloud' : 'retry'),
        ...spelling,
      ];
    case 'retrying':
      return listPromptSounds(prompt);
    case 'feedback':
      if (round.outcomes.at(-1)?.result !== 'miss') return listCorrectSounds(round);
      return [createEffectSound('retry'), createPhraseSound('miss'), ...spelling];
    case 'summary':
      return [];
  }
}
