import { addList, grantPremium, playRound } from '@/dev/scenarios/simulation';
import { listSpellingValues } from '@/domain/spellingRecord';
import { listTexts } from '@/test/helpers/builders';
import { setUpStore } from '@/test/helpers/store';

import { listDeleted } from '../events';
import { deleteUnusedRecordings, saveList, saveRecording } from './lists';
import { verifyEntitlement } from './purchases';
import { startRound } from './startRound';
import { selectProgress, selectStatistics } from '../selectors/base';
import { selectListById, selectWordLists } from '../selectors/lists';
import { selectDueWords, selectMostMissedWords } from '../selectors/review';

const CONTENT = { name: 'Week 15', words: [{ text: 'Harbor', definition: 'a port' }] };

describe('saving a list', () => {
  it('replaces its name and words and keeps its creation time', () => {
    const { store, clock } = setUpStore();
    const listId = addList(store, ['cat', 'dog']);
    const createdAt = clock.getLocalTime().timestamp;
    clock.advanceDays(1);

    store.dispatch(saveList(CONTENT, listId));

    expect(selectListById(store.getState(), listId)).toMatchObject({ ...CONTENT, createdAt });
  });

  it('leaves no record of a removed word', () => {
    const { store } = setUpStore();

    store.dispatch(saveList(CONTENT, addList(store, ['cat'])));

    expect(listTexts(Object.values(store.getState().lists.wordsById))).toEqual(['Harbor']);
  });

  it("does not change another list's definition of the word", () => {
    const { store } = setUpStore();
    const listId = store.dispatch(saveList(CONTENT));

    addList(store, ['harbor']);

    expect(selectListById(store.getState(), listId)).toMatchObject(CONTENT);
  });

  it('keeps the progress of an edited word', () => {
    const { store } = setUpStore();
    const listId = addList(store, ['harbor']);
    playRound(store, { kind: 'list', listId });

    store.dispatch(saveList(CONTENT, listId));
    playRound(store, { kind: 'list', listId });

    expect(listSpellingValues(selectProgress(store.getState()))).toMatchObject([
      { wordId: 'harbor', box: 2 },
    ]);
  });

  it('keeps the first of two duplicates', () => {
    const { store } = setUpStore();

    const listId = addList(store, ['Cat', 'cat']);

    expect(selectListById(store.getState(), listId)?.words).toMatchObject([{ text: 'Cat' }]);
  });

  it('rejects an empty list', () => {
    const { store } = setUpStore();

    expect(() => store.dispatch(saveList({ ...CONTENT, words: [] }))).toThrow(RangeError);
  });
});

describe('deleting a list of missed words', () => {
  function deleteMissedList() {
    const { store } = setUpStore();
    const listId = addList(store, ['cat', 'shared', 'unshared']);
    addList(store, ['shared']);
    playRound(store, { kind: 'list', listId }, () => 'miss');
    store.dispatch(listDeleted(listId));
    return store.getState();
  }

  it.each([
    ['review', selectDueWords],
    ['Coach focus', selectMostMissedWords],
  ])('keeps only built-in and still listed words in %s', (_feature, selectWords) => {
    expect(listTexts(selectWords(deleteMissedList())).sort()).toEqual(['cat', 'shared']);
  });

  it('keeps the totals', () => {
    expect(selectStatistics(deleteMissedList()).totals.miss).toBe(3);
  });
});

describe('the free limit', () => {
  function setUpThreeLists() {
    const { store } = setUpStore();
    addList(store, ['cat'], { profileIds: ['2'] });
    addList(store, ['dog']);
    return { store, listId: addList(store, ['sun']) };
  }

  it("refuses a fourth list, counting a sibling's", () => {
    expect(setUpThreeLists().store.dispatch(saveList(CONTENT))).toBeUndefined();
  });

  it('refuses a fourth list under an unknown ID', () => {
    expect(setUpThreeLists().store.dispatch(saveList(CONTENT, 'unknown'))).toBeUndefined();
  });

  it('allows a new list after a deletion', () => {
    const { store, listId } = setUpThreeLists();

    store.dispatch(listDeleted(listId));

    expect(store.dispatch(saveList(CONTENT))).toBeDefined();
  });
});

describe('a lapsed subscriber with five lists', () => {
  async function setUpLapsedSubscriber() {
    const { store, ...services } = setUpStore();
    grantPremium(store, services);
    for (const text of ['cat', 'dog', 'sun', 'hat']) addList(store, [text]);
    const listId = addList(store, ['pig']);
    services.billing.setOwnedPlan('none');
    await store.dispatch(verifyEntitlement());
    return { store, listId };
  }

  it('keeps them', async () => {
    const { store } = await setUpLapsedSubscriber();

    expect(selectWordLists(store.getState())).toHaveLength(5);
  });

  it('can practise the fifth', async () => {
    const { store, listId } = await setUpLapsedSubscriber();

    expect(store.dispatch(startRound({ kind: 'list', listId }))).toBe(true);
  });

  it('can edit the fifth', async () => {
    const { store, listId } = await setUpLapsedSubscriber();

    expect(store.dispatch(saveList(CONTENT, listId))).toBe(listId);
  });

  it('cannot add a sixth', async () => {
    const { store } = await setUpLapsedSubscriber();

    expect(store.dispatch(saveList(CONTENT))).toBeUndefined();
  });
});

it('deletes only the recordings that no saved word uses', () => {
  const { store, recordingFiles } = setUpStore();
  const usedFile = store.dispatch(saveRecording('AAAA'));
  const unusedFile = store.dispatch(saveRecording('BBBB'));
  store.dispatch(saveList({ ...CONTENT, words: [{ text: 'harbor', recordingFile: usedFile }] }));

  store.dispatch(deleteUnusedRecordings([usedFile, unusedFile]));

  expect([...recordingFiles.files.keys()]).toEqual([usedFile]);
});
