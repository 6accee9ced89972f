import { addList, continueRound, playRound, submitInput } from '@/dev/scenarios/simulation';
import { setUpStore } from '@/test/helpers/store';

import { selectFrequentPatterns, selectRecentMisspellings } from './mistakes';
import { startRound } from '../thunks/startRound';

it('lists the three latest distinct misspellings of a word', () => {
  const { store } = setUpStore();
  const listId = addList(store, ['said']);
  for (const answer of ['sad', 'siad', 'sayd', 'sed', 'sed']) {
    store.dispatch(startRound({ kind: 'list', listId }));
    submitInput(store, answer);
    continueRound(store);
    submitInput(store, 'said');
  }

  expect(selectRecentMisspellings(store.getState(), 'said')).toEqual(['sed', 'sayd', 'siad']);
});

it('counts one pattern across words', () => {
  const { store } = setUpStore();

  playRound(store, { kind: 'list', listId: addList(store, ['rabbit', 'running']) }, () => 'miss');

  expect(selectFrequentPatterns(store.getState())).toMatchObject([
    { count: 2, latestAttempt: { patternId: 'doubledConsonant' } },
  ]);
});
