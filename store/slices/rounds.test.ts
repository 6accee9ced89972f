import {
  addList,
  answerPrompt,
  getActiveRound,
  playRound,
  submitInput,
} from '@/dev/scenarios/simulation';
import { getStepId } from '@/domain/round';
import { setUpStore, startListRound } from '@/test/helpers/store';

import { listDeleted } from '../events';
import { roundAdvanced, roundModeChanged } from './rounds';
import { selectActiveRound, selectUnfinishedRound } from '../selectors/rounds';
import { saveList } from '../thunks/lists';
import { startRound } from '../thunks/startRound';

it("does not skip the next word's study phase on a second tap on Continue", () => {
  const { store } = setUpStore();
  startListRound(store, ['cat', 'dog'], 'learn');
  store.dispatch(roundAdvanced(getStepId(getActiveRound(store))));
  submitInput(store, 'cat');
  const continueAction = roundAdvanced(getStepId(getActiveRound(store)));

  store.dispatch(continueAction);
  store.dispatch(continueAction);

  expect(getActiveRound(store)).toMatchObject({ promptIndex: 1, phase: 'study' });
});

it.each([
  ['list', 'tiles'],
  ['test', 'type'],
] as const)('choosing tiles in a %s round gives %s mode', (kind, expectedMode) => {
  const { store } = setUpStore();
  startListRound(store, ['cat'], kind);

  store.dispatch(roundModeChanged('tiles'));

  expect(getActiveRound(store).mode).toBe(expectedMode);
});

it('keeps the attempts of a round that another round replaces', () => {
  const { store } = setUpStore();
  startListRound(store, ['cat', 'dog']);
  answerPrompt(store, 'first');

  store.dispatch(startRound({ kind: 'daily' }));

  expect(store.getState().child.attempts).toHaveLength(1);
});

it('discards the round of a deleted list', () => {
  const { store } = setUpStore();
  const listId = startListRound(store, ['cat']);

  store.dispatch(listDeleted(listId));

  expect(selectActiveRound(store.getState())).toBeUndefined();
});

describe('the round to resume', () => {
  it('survives an edit that keeps its words', () => {
    const { store } = setUpStore();
    const listId = startListRound(store, ['harbor']);

    store.dispatch(
      saveList({ name: 'Renamed', words: [{ text: 'harbor' }, { text: 'cat' }] }, listId),
    );

    expect(selectUnfinishedRound(store.getState())).toBe(getActiveRound(store));
  });

  it('is dropped when a parent corrects a word that it has yet to ask', () => {
    const { store } = setUpStore();
    const listId = startListRound(store, ['recieve']);

    store.dispatch(saveList({ name: 'Week 14', words: [{ text: 'receive' }] }, listId));

    expect(selectUnfinishedRound(store.getState())).toBeUndefined();
  });

  it('is dropped when it reviews a custom word that is no longer in any list', () => {
    const { store } = setUpStore();
    const listId = addList(store, ['recieve']);
    playRound(store, { kind: 'list', listId }, () => 'miss');
    store.dispatch(startRound({ kind: 'daily' }));

    store.dispatch(listDeleted(listId));

    expect(selectUnfinishedRound(store.getState())).toBeUndefined();
  });
});
