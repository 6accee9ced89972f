import { addDays } from '@/domain/calendar';
import type { AppStore } from '@/store/createStore';

import {
  addList,
  createChildStore,
  dismissCelebrations,
  grantPremium,
  playRound,
  type ChooseResult,
} from './simulation';
import type { FakeServices } from '../fakes/fakeServices';

const FIRST_TRY_SHARE = 0.75;
const RETRY_SHARE = 0.15;

/**
 * Plays the daily session on each of the `dayCount` days before the clock's date. The lists of
 * `wordLists` are added at even intervals, and each is practised on two days.
 */
export function simulateHistory(
  services: FakeServices,
  dayCount: number,
  wordLists: string[][],
): AppStore {
  const { clock, random } = services;
  const chooseResult: ChooseResult = () => {
    const value = random();
    if (value < FIRST_TRY_SHARE) return 'first';
    return value < FIRST_TRY_SHARE + RETRY_SHARE ? 'retry' : 'miss';
  };
  const daysPerList = Math.floor(dayCount / wordLists.length);

  clock.advanceDays(-dayCount);
  const store = createChildStore(services);
  let listId = '';
  for (let daysLeft = dayCount; daysLeft > 0; daysLeft -= 1) {
    playRound(store, { kind: 'daily' }, chooseResult);
    const words = wordLists[daysLeft / daysPerList - 1];
    if (words) {
      grantPremium(store, services);
      const { date } = clock.getLocalTime();
      listId = addList(store, words, {
        name: `Week of ${date}`,
        testDate: addDays(date, daysPerList),
      });
    }
    if (listId && (words || daysLeft % daysPerList === 3))
      playRound(store, { kind: 'list', listId }, chooseResult);
    clock.advanceDays(1);
  }
  dismissCelebrations(store);
  return store;
}
