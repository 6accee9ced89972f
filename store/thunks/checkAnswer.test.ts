import {
  answerPrompt,
  continueRound,
  getActiveRound,
  submitInput,
} from '@/dev/scenarios/simulation';
import { MAX_ATTEMPT_COUNT } from '@/domain/attempt';
import { getStepId } from '@/domain/round';
import { NUMBER_ROUND, playResults, setUpStore, startListRound } from '@/test/helpers/store';

import { checkAnswer } from './checkAnswer';
import { startRound } from './startRound';
import { selectHoney, selectProgress, selectStatistics } from '../selectors/base';

it.each([
  ['first', 10],
  ['retry', 5],
  ['miss', 0],
] as const)('awards a %s %i honey', (result, expectedHoney) => {
  const { store } = setUpStore();
  startListRound(store, ['cat']);

  answerPrompt(store, result);

  expect(selectHoney(store.getState())).toBe(expectedHoney);
});

it('records a retry as one attempt with the first answer and its pattern', () => {
  const { store } = setUpStore();
  startListRound(store, ['Rabbit']);

  answerPrompt(store, 'retry');

  expect(store.getState().child.attempts).toMatchObject([
    {
      wordId: 'rabbit',
      result: 'retry',
      context: 'list',
      answerText: 'Rabit',
      patternId: 'doubledConsonant',
    },
  ]);
});

it.each(['', '  ', '-', '\u200B'])('ignores the blank input %j', (input) => {
  const { store } = setUpStore();
  store.dispatch(startRound(NUMBER_ROUND));

  submitInput(store, input);

  expect(getActiveRound(store).phase).toBe('answering');
});

it.each(['list', 'test'] as const)('ignores a second tap on Check in a %s round', (kind) => {
  const { store } = setUpStore();
  startListRound(store, ['cat', 'dog'], kind);
  const checkAction = checkAnswer(getStepId(getActiveRound(store)), 'kat', 'type');
  store.dispatch(checkAction);
  const stateAfterFirstTap = store.getState();

  store.dispatch(checkAction);

  expect(store.getState()).toBe(stateAfterFirstTap);
});

it('ignores an answer while the spelling is shown', () => {
  const { store } = setUpStore();
  startListRound(store, ['cat']);
  submitInput(store, 'kat');

  submitInput(store, 'cat');

  expect(getActiveRound(store).submissions).toEqual(['kat']);
});

it('records the mode of the answer that settles the word', () => {
  const { store } = setUpStore();
  startListRound(store, ['cat']);
  submitInput(store, 'kat');
  continueRound(store);

  store.dispatch(checkAnswer(getStepId(getActiveRound(store)), 'cat', 'tiles'));

  expect(selectStatistics(store.getState()).correctCountByMode).toEqual({
    type: 0,
    tiles: 1,
    speak: 0,
  });
});

it.each(['learn', 'test'] as const)('changes no box, total or reward in a %s round', (kind) => {
  const { store } = setUpStore();
  startListRound(store, ['cat'], kind);
  const { profile, progress, attempts, statistics, quests, badges } = store.getState().child;

  answerPrompt(store, 'first');

  expect(store.getState().child).toEqual(
    expect.objectContaining({ profile, progress, attempts, statistics, quests, badges }),
  );
});

it('awards honey for a number round', () => {
  const { store } = setUpStore();

  playResults(store, ['miss', 'retry']);

  expect(selectHoney(store.getState())).toBe(85);
});

it('records no word progress for a number round', () => {
  const { store } = setUpStore();

  playResults(store, ['miss']);

  expect(selectProgress(store.getState())).toEqual({});
});

it('keeps counting totals after the attempt log is full', () => {
  const { store } = setUpStore();

  for (let count = 0; count <= MAX_ATTEMPT_COUNT; count += 10) playResults(store);

  expect(store.getState().child.attempts).toHaveLength(MAX_ATTEMPT_COUNT);
  expect(selectStatistics(store.getState()).totals.first).toBe(MAX_ATTEMPT_COUNT + 10);
});
