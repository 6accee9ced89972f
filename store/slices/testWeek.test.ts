import { addList, playRound } from '@/dev/scenarios/simulation';
import { countReadyWords } from '@/domain/testWeek';
import { buildList, FRIDAY } from '@/test/helpers/builders';
import { setUpStore } from '@/test/helpers/store';

import { selectReadiness } from '../selectors/base';
import { selectNextStep } from '../selectors/lists';
import { refreshDate } from '../thunks/refreshDate';

function pasteListOnMonday() {
  const { store, clock } = setUpStore();
  const texts = ['harbor', 'timid', 'cat'];
  const listId = addList(store, texts, { testDate: FRIDAY });
  const list = buildList(texts, { id: listId, testDate: FRIDAY });
  const getStatus = () => ({
    nextStep: selectNextStep(store.getState(), list),
    readyCount: countReadyWords(list, selectReadiness(store.getState())),
  });
  return { store, clock, listId, getStatus };
}

it('starts the week with learning', () => {
  expect(pasteListOnMonday().getStatus()).toEqual({ nextStep: 'learn', readyCount: 0 });
});

it('follows learning with practice', () => {
  const { store, listId, getStatus } = pasteListOnMonday();

  playRound(store, { kind: 'learn', listId });

  expect(getStatus().nextStep).toBe('list');
});

it('does not count learning toward readiness', () => {
  const { store, clock, listId, getStatus } = pasteListOnMonday();
  playRound(store, { kind: 'learn', listId });

  clock.advanceDays(1);
  playRound(store, { kind: 'list', listId });

  expect(getStatus().readyCount).toBe(0);
});

it('offers the practice test on Thursday', () => {
  const { store, clock, listId, getStatus } = pasteListOnMonday();
  playRound(store, { kind: 'list', listId });

  clock.advanceDays(3);
  store.dispatch(refreshDate());

  expect(getStatus().nextStep).toBe('test');
});

it("has every word ready after Monday's practice and Thursday's practice test", () => {
  const { store, clock, listId, getStatus } = pasteListOnMonday();
  playRound(store, { kind: 'list', listId });

  clock.advanceDays(3);
  playRound(store, { kind: 'test', listId });

  expect(getStatus().readyCount).toBe(3);
});

it('returns to practice after a miss in the practice test', () => {
  const { store, clock, listId, getStatus } = pasteListOnMonday();
  playRound(store, { kind: 'list', listId });

  clock.advanceDays(3);
  playRound(store, { kind: 'test', listId }, (text) => (text === 'timid' ? 'miss' : 'first'));

  expect(getStatus()).toEqual({ nextStep: 'list', readyCount: 2 });
});
