import { createFakeServices, type FakeServices } from '@/dev/fakes/fakeServices';
import {
  addList,
  createChildStore,
  playRound,
  type ChildOptions,
} from '@/dev/scenarios/simulation';
import type { Result } from '@/domain/answer';
import type { ListRoundKind } from '@/domain/testWeek';
import type { AppStore } from '@/store/createStore';
import type { RoundRequest } from '@/store/thunks/planRound';
import { startRound } from '@/store/thunks/startRound';

export const NUMBER_ROUND: RoundRequest = { kind: 'number', maxValue: 20 };
export const MATH_ROUND: RoundRequest = { kind: 'math', maxValue: 20 };

/** Creates a new child's store, without persistence. */
export function setUpStore(options?: ChildOptions): FakeServices & { store: AppStore } {
  const services = createFakeServices();
  return { ...services, store: createChildStore(services, options) };
}

/** Saves a list of `texts`, starts a round of it and returns the list's ID. */
export function startListRound(
  store: AppStore,
  texts: string[],
  kind: ListRoundKind = 'list',
): string {
  const listId = addList(store, texts);
  store.dispatch(startRound({ kind, listId }));
  return listId;
}

/** Plays ten prompts that move no box or level. Prompts beyond `results` are right first time. */
export function playResults(store: AppStore, results: readonly Result[] = []): void {
  playRound(store, NUMBER_ROUND, (_text, promptIndex) => results[promptIndex] ?? 'first');
}
