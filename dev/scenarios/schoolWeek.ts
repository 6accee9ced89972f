import { addDays } from '@/domain/calendar';
import type { AppStore } from '@/store/createStore';
import type { RoundRequest } from '@/store/thunks/planRound';

import {
  addList,
  createChildStore,
  dismissCelebrations,
  playRound,
  type ChooseResult,
} from './simulation';
import type { FakeServices } from '../fakes/fakeServices';

const LAST_WEEK_WORDS = [
  'because',
  'different',
  'people',
  'thought',
  'rhythm',
  'enough',
  'address',
  'answer',
];
const THIS_WEEK_WORDS = [
  'beginning',
  'friend',
  'their',
  'believe',
  'surprise',
  'library',
  'caught',
  'minute',
  'promise',
  'special',
];
const MISSED_WORDS = ['rhythm', 'beginning', 'different'];
const PRACTICE_DAY_COUNT = 6;

export const chooseTypicalResult: ChooseResult = (text, promptIndex) => {
  if (MISSED_WORDS.includes(text)) return 'miss';
  return promptIndex === 3 ? 'retry' : 'first';
};

/** A child who has practised for the six days before the clock's date, with a test in three days. */
export function simulateSchoolWeek(services: FakeServices): AppStore {
  const { clock } = services;
  const testDate = addDays(clock.getLocalTime().date, 3);
  clock.advanceDays(-PRACTICE_DAY_COUNT);
  const store = createChildStore(services, { level: 2 });
  const previousListId = addList(store, LAST_WEEK_WORDS, { name: 'Week 13' });
  const listId = addList(store, THIS_WEEK_WORDS, { testDate });

  const dailyRequests: RoundRequest[] = [
    { kind: 'list', listId: previousListId },
    { kind: 'daily' },
    { kind: 'adventure', worldId: 'meadow', stopIndex: 0 },
    { kind: 'number', maxValue: 20 },
    { kind: 'daily' },
    { kind: 'list', listId },
  ];
  for (const request of dailyRequests) {
    playRound(store, { kind: 'dailyWord' });
    playRound(store, request, chooseTypicalResult);
    if (request.kind === 'daily')
      playRound(store, { kind: 'level', level: 1 }, chooseTypicalResult);
    clock.advanceDays(1);
  }
  playRound(store, { kind: 'list', listId }, chooseTypicalResult);
  dismissCelebrations(store);
  return store;
}
