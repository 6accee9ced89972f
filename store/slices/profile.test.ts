import { addList, answerPrompt, playRound, submitInput } from '@/dev/scenarios/simulation';
import { buildSpellings } from '@/test/helpers/builders';
import { playResults, setUpStore, startListRound } from '@/test/helpers/store';

import { levelChosen } from './profile';
import { selectProfile } from '../selectors/base';
import { refreshDate } from '../thunks/refreshDate';

describe('the best run', () => {
  it('spans rounds', () => {
    const { store } = setUpStore();

    playResults(store);
    playResults(store);

    expect(selectProfile(store.getState()).bestRun).toBe(20);
  });

  it.each(['retry', 'miss'] as const)('ends on a %s', (result) => {
    const { store } = setUpStore();
    playResults(store);

    playResults(store, ['first', result]);

    expect(selectProfile(store.getState())).toMatchObject({ bestRun: 11, currentRun: 8 });
  });

  it('ends on a wrong answer whose retry is abandoned', () => {
    const { store } = setUpStore();
    playResults(store);
    startListRound(store, ['cat']);
    submitInput(store, 'kat');

    playResults(store);

    expect(selectProfile(store.getState()).bestRun).toBe(10);
  });
});

describe('the perfect streak', () => {
  it.each([
    ['retry', 2],
    ['miss', 0],
  ] as const)('after a second round with one %s is %i', (result, expectedStreak) => {
    const { store } = setUpStore();
    playResults(store);

    playResults(store, [result]);

    expect(selectProfile(store.getState()).perfectStreak).toBe(expectedStreak);
  });

  it.each([
    ['first', 1],
    ['miss', 0],
  ] as const)('after a %s in an unfinished second round is %i', (result, expectedStreak) => {
    const { store } = setUpStore();
    playResults(store);
    startListRound(store, ['cat', 'dog']);

    answerPrompt(store, result);

    expect(selectProfile(store.getState()).perfectStreak).toBe(expectedStreak);
  });
});

describe('the level', () => {
  function setUpAfterTwoStrongDays() {
    const { store, clock } = setUpStore({ level: 3 });
    playRound(store, { kind: 'daily' });
    clock.advanceDays(1);
    playRound(store, { kind: 'daily' });
    clock.advanceDays(1);
    return store;
  }

  it('rises with the third strong daily session', () => {
    const store = setUpAfterTwoStrongDays();

    playRound(store, { kind: 'daily' });

    expect(selectProfile(store.getState()).level).toBe(4);
  });

  it('does not rise with words of an easier level', () => {
    const store = setUpAfterTwoStrongDays();

    playRound(store, { kind: 'level', level: 1 });

    expect(selectProfile(store.getState()).level).toBe(3);
  });

  it('restarts its count when a parent sets it', () => {
    const store = setUpAfterTwoStrongDays();

    store.dispatch(levelChosen(5));
    playRound(store, { kind: 'level', level: 5 });

    expect(selectProfile(store.getState()).level).toBe(5);
  });

  it('drops once a weak day is over', () => {
    const { store, clock } = setUpStore({ level: 3 });
    playRound(store, { kind: 'daily' }, () => 'retry');

    clock.advanceDays(1);
    store.dispatch(refreshDate());

    expect(selectProfile(store.getState()).level).toBe(2);
  });

  it('does not drop after a hard school list', () => {
    const { store, clock } = setUpStore({ level: 3 });
    playRound(store, { kind: 'list', listId: addList(store, buildSpellings(10)) }, () => 'miss');

    clock.advanceDays(1);
    store.dispatch(refreshDate());

    expect(selectProfile(store.getState()).level).toBe(3);
  });
});
