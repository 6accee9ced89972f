import * as z from 'zod';

import { STOPS_PER_WORLD, worldIdSchema } from './adventure';
import { answerModeSchema, resultSchema, type AnswerMode, type Result } from './answer';
import { localTimeSchema } from './calendar';
import { isCorrectForPrompt, promptSchema, type Prompt } from './prompt';

const roundSourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['daily', 'dailyWord', 'focus', 'level', 'pack', 'number', 'math']) }),
  z.object({ kind: z.enum(['list', 'learn', 'test']), listId: z.string() }),
  z.object({
    kind: z.literal('adventure'),
    worldId: worldIdSchema,
    stopIndex: z.int().min(0).lt(STOPS_PER_WORLD),
  }),
]);

export const roundSchema = z
  .object({
    id: z.string(),
    source: roundSourceSchema,
    title: z.string(),
    startTime: localTimeSchema,
    mode: answerModeSchema,
    prompts: z.array(promptSchema),
    promptIndex: z.int().min(0),
    phase: z.enum(['study', 'answering', 'retryFeedback', 'retrying', 'feedback', 'summary']),
    /** The answers checked so far for the current prompt. */
    submissions: z.array(z.string()),
    /** One per settled prompt. `answerText` is the first answer given. */
    outcomes: z.array(z.object({ result: resultSchema, answerText: z.string() })),
    badgeIds: z.array(z.string()),
  })
  .refine((round) => round.promptIndex < round.prompts.length, 'promptIndex is outside prompts')
  .refine(({ phase, promptIndex, outcomes }) => {
    const isPromptSettled = phase === 'feedback' || phase === 'summary';
    return outcomes.length === promptIndex + (isPromptSettled ? 1 : 0);
  }, 'outcomes does not have one entry per settled prompt');

export type Round = z.infer<typeof roundSchema>;
export type RoundSource = Round['source'];
export type RoundKind = RoundSource['kind'];
export type Outcome = Round['outcomes'][number];

type RoundSetup = Pick<Round, 'id' | 'source' | 'title' | 'startTime' | 'mode' | 'prompts'>;

function getInitialPhase(source: RoundSource): Round['phase'] {
  return source.kind === 'learn' ? 'study' : 'answering';
}

/** A practice test has no tiles. */
export function isModeAllowed(source: RoundSource, mode: AnswerMode): boolean {
  return source.kind !== 'test' || mode !== 'tiles';
}

export function createRound(setup: RoundSetup): Round {
  return {
    ...setup,
    mode: isModeAllowed(setup.source, setup.mode) ? setup.mode : 'type',
    promptIndex: 0,
    phase: getInitialPhase(setup.source),
    submissions: [],
    outcomes: [],
    badgeIds: [],
  };
}

export function getCurrentPrompt({ prompts, promptIndex }: Round): Prompt {
  const prompt = prompts[promptIndex];
  if (!prompt)
    throw new RangeError(`promptIndex ${promptIndex} is outside ${prompts.length} prompts`);
  return prompt;
}

/** Identifies the state that an input was made in, so that a repeated tap can be ignored. */
export function getStepId(round: Round): string {
  return `${round.id}:${round.promptIndex}:${round.phase}`;
}

export function isAwaitingAnswer(round: Round): boolean {
  return round.phase === 'answering' || round.phase === 'retrying';
}

export function isRoundFinished(round: Round): boolean {
  return round.outcomes.length === round.prompts.length;
}

/** Learn and practice test rounds change no boxes, totals or rewards. */
export function isScoredRound(round: Round): boolean {
  return round.source.kind !== 'learn' && round.source.kind !== 'test';
}

/** Checks `answer` against the current prompt of a round that awaits one. */
export function submitAnswer(round: Round, answer: string): Round {
  const isCorrect = isCorrectForPrompt(answer, getCurrentPrompt(round));
  const isFirstTry = round.phase === 'answering';
  const isTest = round.source.kind === 'test';
  const submissions = [...round.submissions, answer];
  if (!isCorrect && isFirstTry && !isTest) return { ...round, submissions, phase: 'retryFeedback' };

  const correctResult: Result = isFirstTry ? 'first' : 'retry';
  const outcome: Outcome = {
    result: isCorrect ? correctResult : 'miss',
    answerText: round.submissions[0] ?? answer,
  };
  const outcomes = [...round.outcomes, outcome];
  const settledRound: Round = { ...round, submissions, outcomes, phase: 'feedback' };
  return isTest ? advanceRound(settledRound) : settledRound;
}

/** Leaves a phase that shows the spelling. Other phases are unchanged. */
export function advanceRound(round: Round): Round {
  switch (round.phase) {
    case 'study':
      return { ...round, phase: 'answering' };
    case 'retryFeedback':
      return { ...round, phase: 'retrying' };
    case 'feedback':
      if (isRoundFinished(round)) return { ...round, phase: 'summary' };
      return {
        ...round,
        promptIndex: round.promptIndex + 1,
        phase: getInitialPhase(round.source),
        submissions: [],
      };
    default:
      return round;
  }
}
