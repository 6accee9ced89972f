import { BADGES } from '@/data/badges';
import {
  answerPrompt,
  dismissCelebrations,
  getActiveRound,
  playRound,
} from '@/dev/scenarios/simulation';
import { playResults, setUpStore } from '@/test/helpers/store';

import { celebrationSeen } from '../events';
import { defaultModeChanged, levelChosen } from './profile';
import {
  selectAdventures,
  selectBadges,
  selectDailyWordStreak,
  selectPendingCelebration,
  selectTodaysQuests,
} from '../selectors/rewards';
import { refreshDate } from '../thunks/refreshDate';
import { startRound } from '../thunks/startRound';

const FIRST_STOP = { kind: 'adventure', worldId: 'meadow', stopIndex: 0 } as const;

describe('quests', () => {
  it.each([
    ['first', 'type', [1, 1, 1]],
    ['first', 'tiles', [1, 1, 0]],
    ['retry', 'type', [1, 0, 1]],
    ['miss', 'type', [0, 0, 0]],
  ] as const)('count a %s in %s mode as %j', (result, answerMode, expectedProgress) => {
    const { store } = setUpStore({ answerMode });
    store.dispatch(startRound({ kind: 'daily' }));

    answerPrompt(store, result);

    expect(selectTodaysQuests(store.getState())).toMatchObject([
      { kind: 'correctWords', progress: expectedProgress[0] },
      { kind: 'firstTry', progress: expectedProgress[1] },
      { kind: 'mode', mode: 'type', progress: expectedProgress[2] },
    ]);
  });

  it('stop at their targets', () => {
    const { store } = setUpStore();

    playResults(store);

    expect(selectTodaysQuests(store.getState())[2]).toMatchObject({
      progress: 5,
      target: 5,
      done: true,
    });
  });

  it('start again on the next date, with the other mode that needs no microphone', () => {
    const { store, clock } = setUpStore();
    playResults(store);

    clock.advanceDays(1);
    store.dispatch(refreshDate());

    expect(selectTodaysQuests(store.getState())).toMatchObject([
      { progress: 0 },
      { progress: 0 },
      { progress: 0, mode: 'tiles' },
    ]);
  });
});

describe('badges', () => {
  it('have distinct IDs', () => {
    expect(new Set(BADGES.map(({ id }) => id)).size).toBe(BADGES.length);
  });

  it('have no progress for a new child', () => {
    const { store } = setUpStore({ level: 5 });

    expect(selectBadges(store.getState()).filter(({ progress }) => progress !== 0)).toEqual([]);
  });

  it('are listed on the round that earns them', () => {
    const { store } = setUpStore({ answerMode: 'speak' });

    playResults(store);

    expect(getActiveRound(store).badgeIds).toEqual([
      'run-5',
      'first-round',
      'speak',
      'number-round',
    ]);
  });

  it('are earned once', () => {
    const { store } = setUpStore();

    playResults(store);
    playResults(store);

    expect(store.getState().child.badges.filter(({ id }) => id === 'run-5')).toHaveLength(1);
  });

  it('are kept after the streak that earned them ends', () => {
    const { store, clock } = setUpStore();
    for (const elapsedDays of [0, 1, 1, 5]) {
      clock.advanceDays(elapsedDays);
      playRound(store, { kind: 'dailyWord' });
    }

    const badge = selectBadges(store.getState()).find(({ id }) => id === 'streak-3');

    expect(badge).toMatchObject({ isEarned: true, progress: 1 });
  });

  it('include one for all three quests of a day', () => {
    const { store } = setUpStore({ answerMode: 'tiles' });
    playResults(store);

    store.dispatch(defaultModeChanged('type'));
    playResults(store);

    expect(getActiveRound(store).badgeIds).toContain('quests');
  });
});

describe('the daily word', () => {
  it('extends the streak whatever the result', () => {
    const { store } = setUpStore();

    playRound(store, { kind: 'dailyWord' }, () => 'miss');

    expect(selectDailyWordStreak(store.getState())).toBe(1);
  });
});

describe('an adventure stop', () => {
  it('has no pass mark', () => {
    const { store } = setUpStore();

    playRound(store, FIRST_STOP, () => 'miss');

    expect(selectAdventures(store.getState()).meadow.stopsDone).toBe(1);
  });

  it('is not completed by an unfinished round', () => {
    const { store } = setUpStore();
    store.dispatch(startRound(FIRST_STOP));

    answerPrompt(store, 'first');

    expect(selectAdventures(store.getState()).meadow.stopsDone).toBe(0);
  });

  it('leaves the later stops as they are when it is replayed', () => {
    const { store } = setUpStore();

    for (const stopIndex of [0, 1, 0]) playRound(store, { ...FIRST_STOP, stopIndex });

    expect(selectAdventures(store.getState()).meadow.stopsDone).toBe(2);
  });
});

describe('celebrations', () => {
  /** Plays three days at 80%, which also reach the rank Larva, and dismisses that rank. */
  function raiseLevel({ store, clock } = setUpStore()) {
    for (let dayIndex = 0; dayIndex < 3; dayIndex += 1) {
      dismissCelebrations(store);
      clock.advanceDays(1);
      playRound(store, { kind: 'daily' }, (_text, promptIndex) =>
        promptIndex < 8 ? 'first' : 'miss',
      );
    }
    return store;
  }

  it('announce a new rank', () => {
    const { store } = setUpStore();

    playResults(store);

    expect(selectPendingCelebration(store.getState())).toMatchObject({ rank: { name: 'Larva' } });
  });

  it('announce a finished world before a rank', () => {
    const { store } = setUpStore();

    for (const stopIndex of [0, 1, 2, 3]) playRound(store, { ...FIRST_STOP, stopIndex });

    expect(selectPendingCelebration(store.getState())).toEqual({
      kind: 'world',
      worldId: 'meadow',
    });
  });

  it('announce a new highest level', () => {
    const store = raiseLevel();

    expect(selectPendingCelebration(store.getState())).toEqual({ kind: 'level', level: 2 });
  });

  it('are shown once', () => {
    const store = raiseLevel();

    store.dispatch(celebrationSeen({ kind: 'level', level: 2 }));

    expect(selectPendingCelebration(store.getState())).toBeUndefined();
  });

  it('skip a level that is regained', () => {
    const context = setUpStore({ level: 2 });
    context.store.dispatch(levelChosen(1));

    const store = raiseLevel(context);

    expect(selectPendingCelebration(store.getState())).toBeUndefined();
  });

  it('skip a level that a parent sets', () => {
    const { store } = setUpStore();

    store.dispatch(levelChosen(6));

    expect(selectPendingCelebration(store.getState())).toBeUndefined();
  });
});
