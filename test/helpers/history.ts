import * as fc from 'fast-check';

import { answerPrompt } from '@/dev/scenarios/simulation';
import { resultSchema, type Result } from '@/domain/answer';
import type { AppStore } from '@/store/createStore';
import { selectUnfinishedRound } from '@/store/selectors/rounds';
import { startRound } from '@/store/thunks/startRound';

const ROUND_KINDS = [
  'daily',
  'dailyWord',
  'focus',
  'learn',
  'list',
  'test',
  'number',
  'math',
  'adventure',
] as const;

/** A round with fewer `results` than prompts stays unfinished. */
type History = { kind: (typeof ROUND_KINDS)[number]; results: Result[] }[];

export const historyArbitrary: fc.Arbitrary<History> = fc.array(
  fc.record({
    kind: fc.constantFrom(...ROUND_KINDS),
    results: fc.array(fc.constantFrom(...resultSchema.options), { maxLength: 15, size: 'max' }),
  }),
  { minLength: 1, maxLength: 4 },
);

export function playHistory(store: AppStore, listId: string, history: History): void {
  for (const { kind, results } of history) {
    const request = { kind, listId, maxValue: 1000, worldId: 'meadow', stopIndex: 0 } as const;
    store.dispatch(startRound(request));
    for (const result of results) {
      if (selectUnfinishedRound(store.getState())) answerPrompt(store, result);
    }
  }
}
