import { addList } from '@/dev/scenarios/simulation';
import { FRIDAY, TUESDAY } from '@/test/helpers/builders';
import { setUpStore } from '@/test/helpers/store';

import { selectCurrentList } from './lists';

describe('the current list', () => {
  it('is the one with the nearest test', () => {
    const { store } = setUpStore();
    const listId = addList(store, ['cat'], { testDate: TUESDAY });
    addList(store, ['dog'], { testDate: FRIDAY });
    addList(store, ['sun']);

    expect(selectCurrentList(store.getState())?.id).toBe(listId);
  });

  it('is the newest one that is assigned to the child when none has a test', () => {
    const { store } = setUpStore();
    addList(store, ['cat']);
    const listId = addList(store, ['dog']);
    addList(store, ['sun'], { profileIds: ['2'] });

    expect(selectCurrentList(store.getState())?.id).toBe(listId);
  });

  it("is absent once the newest list's test is over", () => {
    const { store } = setUpStore();
    addList(store, ['cat']);
    addList(store, ['dog'], { testDate: '2027-01-08' });

    expect(selectCurrentList(store.getState())).toBeUndefined();
  });
});
