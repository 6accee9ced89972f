import type { AnswerMode } from './answer';
import type { LocalTime } from './calendar';
import type { Prompt } from './prompt';
import { isScoredRound, type Outcome, type Round } from './round';

/** Everything that one Check changes is derived from this event. */
export type CheckedAnswer = {
  /** The round after the check. */
  round: Round;
  prompt: Prompt;
  mode: AnswerMode;
  time: LocalTime;
  /** Absent after a wrong first answer, while the retry is pending. */
  outcome?: Outcome;
};

export type ScoredAnswer = Required<CheckedAnswer>;

export function isScoredAnswer(answer: CheckedAnswer): answer is ScoredAnswer {
  return answer.outcome !== undefined && isScoredRound(answer.round);
}
