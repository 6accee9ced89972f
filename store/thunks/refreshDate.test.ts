import { answerPrompt, finishRound, getActiveRound, playRound } from '@/dev/scenarios/simulation';
import { findBySpelling } from '@/domain/spellingRecord';
import { MONDAY, TUESDAY, WEDNESDAY } from '@/test/helpers/builders';
import { MATH_ROUND, playResults, setUpStore } from '@/test/helpers/store';

import { refreshDate } from './refreshDate';
import { startRound } from './startRound';
import { selectProfile, selectProgress } from '../selectors/base';
import { selectDueWords } from '../selectors/review';
import { selectDailyWordStreak, selectTodaysQuests } from '../selectors/rewards';
import { selectPastWeek } from '../selectors/week';

describe('midnight during a round', () => {
  function playAcrossMidnight() {
    const { store, clock } = setUpStore();
    clock.setTime(`${MONDAY}T23:59Z`);
    store.dispatch(startRound({ kind: 'daily' }));
    answerPrompt(store, 'first');
    clock.setTime(`${TUESDAY}T00:01Z`);
    finishRound(store);
    return store;
  }

  it('counts each answer on its own date', () => {
    expect(selectPastWeek(playAcrossMidnight().getState()).days.slice(-2)).toMatchObject([
      { date: MONDAY, counts: { first: 1 } },
      { date: TUESDAY, counts: { first: 9 } },
    ]);
  });

  it('schedules each word from the date of its answer', () => {
    const store = playAcrossMidnight();

    const dueDates = getActiveRound(store).prompts.map(
      (prompt) => findBySpelling(selectProgress(store.getState()), prompt)?.dueDate,
    );

    expect(dueDates.slice(0, 2)).toEqual([TUESDAY, WEDNESDAY]);
  });

  it("leaves the new date's daily session to be played", () => {
    expect(selectProfile(playAcrossMidnight().getState()).lastDailySessionDate).toBe(MONDAY);
  });

  it('credits the daily word to the date on which it started', () => {
    const { store, clock } = setUpStore();
    store.dispatch(startRound({ kind: 'dailyWord' }));
    clock.setTime(`${TUESDAY}T00:01Z`);
    finishRound(store);

    playRound(store, { kind: 'dailyWord' });

    expect(selectDailyWordStreak(store.getState())).toBe(2);
  });
});

it('changes nothing later on the same date', () => {
  const { store, clock } = setUpStore();
  const previousState = store.getState();

  clock.setTime(`${MONDAY}T23:59Z`);
  store.dispatch(refreshDate());

  expect(store.getState()).toBe(previousState);
});

it.each([
  ['a new date', '2027-01-11T23:59-05:00', -300, '2027-01-12T00:00-05:00', -300, 10],
  ['a 23-hour day', '2027-03-14T00:30-05:00', -300, '2027-03-15T00:10-04:00', -240, 10],
  ['most of a 25-hour day', '2027-11-07T00:10-04:00', -240, '2027-11-07T23:50-05:00', -300, 0],
  ['travel east', '2027-01-11T08:00+00:00', 0, '2027-01-12T06:00+09:00', 540, 10],
  ['travel west', '2027-01-11T08:00+09:00', 540, '2027-01-11T20:00-08:00', -480, 0],
])(
  'uses the local date for due words after %s',
  (_change, startTime, startOffset, endTime, endOffset, expectedCount) => {
    const { store, clock } = setUpStore();
    clock.setTime(startTime, startOffset);
    playRound(store, { kind: 'daily' });

    clock.setTime(endTime, endOffset);
    store.dispatch(refreshDate());

    expect(selectDueWords(store.getState())).toHaveLength(expectedCount);
  },
);

it('shows the streak once the device adopts an eastern time zone on the same date', () => {
  const { store, clock } = setUpStore();
  playRound(store, { kind: 'dailyWord' });
  clock.setTime(`${WEDNESDAY}T01:00Z`);
  store.dispatch(refreshDate());

  clock.setTime(`${WEDNESDAY}T02:00Z`, 660);
  store.dispatch(refreshDate());

  expect(selectDailyWordStreak(store.getState())).toBe(1);
});

describe('travel west to the previous date', () => {
  function returnToMonday({ store, clock } = setUpStore()) {
    clock.setTime(`${TUESDAY}T01:00Z`);
    playRound(store, { kind: 'dailyWord' });
    clock.setTime(`${TUESDAY}T02:00Z`, -480);
    store.dispatch(refreshDate());
  }

  it("restores that date's quests", () => {
    const context = setUpStore();
    playResults(context.store);
    const mondayQuests = selectTodaysQuests(context.store.getState());

    returnToMonday(context);

    expect(selectTodaysQuests(context.store.getState())).toEqual(mondayQuests);
  });

  it("does not offer that date's daily word again", () => {
    const context = setUpStore();
    playRound(context.store, { kind: 'dailyWord' });

    returnToMonday(context);

    expect(context.store.dispatch(startRound({ kind: 'dailyWord' }))).toBe(false);
  });
});

describe('a clock moved back a month', () => {
  it('keeps the streak', () => {
    const { store, clock } = setUpStore();
    playRound(store, { kind: 'dailyWord' });

    clock.advanceDays(-30);
    store.dispatch(refreshDate());

    expect(selectDailyWordStreak(store.getState())).toBe(1);
  });

  it('keeps the streak after it is corrected', () => {
    const { store, clock } = setUpStore();

    for (const elapsedDays of [0, -30, 31]) {
      clock.advanceDays(elapsedDays);
      playRound(store, { kind: 'dailyWord' });
    }

    expect(selectDailyWordStreak(store.getState())).toBe(3);
  });

  it.each([{ kind: 'daily' }, { kind: 'dailyWord' }, MATH_ROUND] as const)(
    'does not block a $kind round',
    (request) => {
      const { store, clock } = setUpStore();
      playRound(store, request);

      clock.advanceDays(-30);

      expect(store.dispatch(startRound(request))).toBe(true);
    },
  );
});
