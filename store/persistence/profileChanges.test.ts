import * as fc from 'fast-check';

import { addList, playRound } from '@/dev/scenarios/simulation';
import { historyArbitrary, playHistory } from '@/test/helpers/history';
import {
  getDocuments,
  requireOpenStore,
  setUpPersistedStore,
  switchProfile,
} from '@/test/helpers/persistence';
import { MATH_ROUND, startListRound } from '@/test/helpers/store';

import { listDeleted } from '../events';
import { createProfileDeletionEntries } from './profileChanges';
import { reopenWithEntries } from './reopenStore';
import { selectHoney } from '../selectors/base';
import { selectWordLists } from '../selectors/lists';
import { selectUnfinishedRound } from '../selectors/rounds';
import { startRound } from '../thunks/startRound';

jest.useFakeTimers();

it("never changes one child's data with another's rounds", async () => {
  await fc.assert(
    fc.asyncProperty(historyArbitrary, historyArbitrary, async (history, siblingHistory) => {
      const { services, ...firstChild } = await setUpPersistedStore();
      const listId = addList(firstChild.store, ['cat', 'harbor']);
      playHistory(firstChild.store, listId, history);
      const sibling = await switchProfile(services, firstChild, '2');

      playHistory(sibling.store, listId, siblingHistory);

      const { store } = await switchProfile(services, sibling, '1');
      expect(getDocuments(store).child).toEqual(getDocuments(firstChild.store).child);
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('shares the free math round between children', async () => {
  const { services, ...firstChild } = await setUpPersistedStore();
  playRound(firstChild.store, MATH_ROUND);

  const sibling = await switchProfile(services, firstChild, '2');

  expect(sibling.store.dispatch(startRound(MATH_ROUND))).toBe(false);
});

it("does not resume the round of a list that was deleted in a sibling's profile", async () => {
  const { services, ...firstChild } = await setUpPersistedStore();
  const listId = startListRound(firstChild.store, ['cat']);
  const sibling = await switchProfile(services, firstChild, '2');

  sibling.store.dispatch(listDeleted(listId));

  const { store } = await switchProfile(services, sibling, '1');
  expect(selectUnfinishedRound(store.getState())).toBeUndefined();
});

describe('deleting the active profile', () => {
  async function deleteSecondChild() {
    const { services, ...firstChild } = await setUpPersistedStore();
    const sibling = await switchProfile(services, firstChild, '2');
    addList(sibling.store, ['cat'], { profileIds: ['2'] });
    addList(sibling.store, ['dog'], { profileIds: ['1', '2'] });
    playRound(sibling.store, { kind: 'daily' });
    const result = await reopenWithEntries(services, sibling, (documents) =>
      createProfileDeletionEntries(documents, '2'),
    );
    return { ...requireOpenStore(result), services };
  }

  it('opens the remaining child', async () => {
    const { store } = await deleteSecondChild();

    expect(store.getState().device.profileIndex).toMatchObject({
      activeId: '1',
      identities: [{ id: '1' }],
    });
  });

  it('keeps its lists for the remaining children', async () => {
    const { store } = await deleteSecondChild();

    expect(selectWordLists(store.getState()).map((list) => list.profileIds)).toEqual([
      ['1'],
      undefined,
    ]);
  });

  it('leaves no progress for the next child with its ID', async () => {
    const { services, ...remainingChild } = await deleteSecondChild();

    const { store } = await switchProfile(services, remainingChild, '2');

    expect(selectHoney(store.getState())).toBe(0);
  });
});
