import type { AnswerMode, Result } from '@/domain/answer';
import type { ProfileIdentity } from '@/domain/profileIndex';
import { getCurrentPrompt, getStepId, isAwaitingAnswer, type Round } from '@/domain/round';
import type { Services } from '@/services/types';
import { createStore, type AppStore, type Documents } from '@/store/createStore';
import { celebrationSeen, dayStarted, profileCreated } from '@/store/events';
import type { StorageEntry } from '@/store/persistence/chunkedStorage';
import {
  createStorageEntry,
  DEVICE_FORMAT,
  getChildFormat,
  getInitialDocument,
  LISTS_FORMAT,
} from '@/store/persistence/documents';
import { selectPendingCelebration } from '@/store/selectors/rewards';
import { selectActiveRound } from '@/store/selectors/rounds';
import { entitlementVerified } from '@/store/slices/device';
import { roundAdvanced } from '@/store/slices/rounds';
import { checkAnswer } from '@/store/thunks/checkAnswer';
import { saveList, type ListContent } from '@/store/thunks/lists';
import type { RoundRequest } from '@/store/thunks/planRound';
import { startRound } from '@/store/thunks/startRound';

import type { FakeServices } from '../fakes/fakeServices';

// These functions act as a family would, through the real thunks and reducers.

export type ChildOptions = Partial<ProfileIdentity> & { level?: number; answerMode?: AnswerMode };
export type ChooseResult = (text: string, promptIndex: number) => Result;

/** Creates the store of a new child. `household` holds the device and lists of any siblings. */
export function createChildStore(
  services: Services,
  { level = 1, answerMode = 'type', ...identityOptions }: ChildOptions = {},
  household?: Documents,
): AppStore {
  const identity: ProfileIdentity = { id: '1', avatar: 'Fox', nickname: '', ...identityOptions };
  const device = household?.device ?? getInitialDocument(DEVICE_FORMAT);
  const store = createStore(services, {
    device: { ...device, profileIndex: { ...device.profileIndex, activeId: identity.id } },
    lists: household?.lists ?? getInitialDocument(LISTS_FORMAT),
    child: getInitialDocument(getChildFormat(identity.id)),
  });
  store.dispatch(dayStarted(services.clock.getLocalTime()));
  store.dispatch(profileCreated({ identity, level, answerMode }));
  return store;
}

export function grantPremium(
  store: AppStore,
  { billing, clock }: Pick<FakeServices, 'billing' | 'clock'>,
): void {
  billing.setOwnedPlan('yearly');
  store.dispatch(
    entitlementVerified({
      premium: true,
      plan: 'yearly',
      lastVerified: clock.getLocalTime().timestamp,
    }),
  );
}

export function addList(
  store: AppStore,
  texts: string[],
  details: Partial<ListContent> = {},
): string {
  const listId = store.dispatch(
    saveList({ name: 'Week 14', words: texts.map((text) => ({ text })), ...details }),
  );
  if (!listId) throw new Error('saveList refused the list, because the free limit is reached');
  return listId;
}

export function getActiveRound(store: AppStore): Round {
  const round = selectActiveRound(store.getState());
  if (!round) throw new Error('The store has no active round');
  return round;
}

export function continueRound(store: AppStore): void {
  store.dispatch(roundAdvanced(getStepId(getActiveRound(store))));
}

export function submitInput(store: AppStore, input: string): void {
  const round = getActiveRound(store);
  store.dispatch(checkAnswer(getStepId(round), input, round.mode));
}

/** Drops one of a doubled letter, or else changes the last vowel. */
export function misspellWord(text: string): string {
  const candidates = [
    text.replace(/(\p{L})\1/u, '$1'),
    text.replace(/[aeiouy](?=[^aeiouy]*$)/, (vowel) => (vowel === 'i' ? 'e' : 'i')),
  ];
  return candidates.find((candidate) => candidate !== text) ?? `${text}e`;
}

/** Answers the current prompt so that it ends with `result`, and moves past its feedback. */
export function answerPrompt(store: AppStore, result: Result): void {
  const round = getActiveRound(store);
  const { text } = getCurrentPrompt(round);
  if (!isAwaitingAnswer(round)) continueRound(store);
  submitInput(store, result === 'first' ? text : misspellWord(text));
  if (getActiveRound(store).phase === 'retryFeedback') {
    continueRound(store);
    submitInput(store, result === 'retry' ? text : misspellWord(text));
  }
  continueRound(store);
}

export function finishRound(store: AppStore, chooseResult: ChooseResult = () => 'first'): void {
  const { prompts, promptIndex } = getActiveRound(store);
  prompts
    .slice(promptIndex)
    .forEach(({ text }, index) => answerPrompt(store, chooseResult(text, promptIndex + index)));
}

export function playRound(
  store: AppStore,
  request: RoundRequest,
  chooseResult?: ChooseResult,
): void {
  if (!store.dispatch(startRound(request)))
    throw new Error(`startRound refused the kind "${request.kind}"`);
  finishRound(store, chooseResult);
}

export function dismissCelebrations(store: AppStore): void {
  const celebration = selectPendingCelebration(store.getState());
  if (!celebration) return;
  store.dispatch(celebrationSeen(celebration));
  dismissCelebrations(store);
}

export function exportStorageEntries(store: AppStore): StorageEntry[] {
  const { device, lists, child, session } = store.getState();
  return [
    createStorageEntry(DEVICE_FORMAT, device),
    createStorageEntry(LISTS_FORMAT, lists),
    createStorageEntry(getChildFormat(session.profileId), child),
  ];
}
