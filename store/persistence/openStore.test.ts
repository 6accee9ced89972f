import {
  addList,
  answerPrompt,
  getActiveRound,
  playRound,
  submitInput,
} from '@/dev/scenarios/simulation';
import { listSpellingValues } from '@/domain/spellingRecord';
import { getDocuments, readRows, setUpPersistedStore } from '@/test/helpers/persistence';
import { startListRound } from '@/test/helpers/store';

import { DocumentReadError, readActiveDocuments } from './documents';
import { openStore } from './openStore';
import { selectHoney, selectProgress } from '../selectors/base';
import { settingsChanged } from '../slices/device';

jest.useFakeTimers();

describe('a restart', () => {
  it('restores everything without an explicit flush', async () => {
    const { store, services } = await setUpPersistedStore();
    store.dispatch(settingsChanged({ handsFree: true }));
    playRound(store, { kind: 'list', listId: addList(store, ['cat', 'harbor']) }, () => 'retry');
    await jest.runAllTimersAsync();

    const restarted = await openStore(services);

    expect(getDocuments(restarted.store)).toEqual(getDocuments(store));
  });

  it('resumes a round at its pending retry', async () => {
    const { store, services, flush } = await setUpPersistedStore();
    startListRound(store, ['cat']);
    submitInput(store, 'kat');
    await flush();

    const restarted = await openStore(services);

    expect(getActiveRound(restarted.store)).toMatchObject({
      phase: 'retryFeedback',
      submissions: ['kat'],
    });
  });

  it('keeps the unchanged slices when one slice is saved afterwards', async () => {
    const { store, services, flush } = await setUpPersistedStore();
    playRound(store, { kind: 'daily' });
    await flush();
    const restarted = await openStore(services);

    startListRound(restarted.store, ['cat']);
    await restarted.flush();

    expect(await readActiveDocuments(services.storage)).toEqual(getDocuments(restarted.store));
  });

  it.each(['constructor', 'prototype', 'length', 'then'])(
    'keeps the progress of the word "%s"',
    async (text) => {
      const { store, services, flush } = await setUpPersistedStore();
      const listId = addList(store, [text]);
      playRound(store, { kind: 'list', listId });
      await flush();

      const restarted = await openStore(services);
      playRound(restarted.store, { kind: 'list', listId });

      expect(listSpellingValues(selectProgress(restarted.store.getState()))).toMatchObject([
        { wordId: text, box: 2 },
      ]);
    },
  );
});

describe('a launch writes nothing', () => {
  it.each([0, 60_000])('after reads that take %i ms', async (readDelayMs) => {
    const { store, services } = await setUpPersistedStore();
    const multiSet = jest.spyOn(services.storage, 'multiSet');
    services.storage.readDelayMs = readDelayMs;

    const opening = openStore(services);
    await jest.runAllTimersAsync();

    expect(getDocuments((await opening).store)).toEqual(getDocuments(store));
    expect(multiSet).not.toHaveBeenCalled();
  });

  it('after a failed read', async () => {
    const { services } = await setUpPersistedStore();
    const multiSet = jest.spyOn(services.storage, 'multiSet');
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('getItem failed'));

    await expect(openStore(services)).rejects.toThrow(DocumentReadError);
    await jest.runAllTimersAsync();

    expect(multiSet).not.toHaveBeenCalled();
  });

  describe.each(['device', 'lists', 'profile:1'])('when the key %s holds', (key) => {
    it.each([
      ['truncated JSON', '{"_persist":{"ver'],
      ['an empty string', ''],
      ['a document without its fields', '{"_persist":{"version":1}}'],
      ['a newer version', '{"_persist":{"version":99}}'],
      ['a pointer to missing chunks', 'chunks:a:2'],
    ])('%s', async (_defect, row) => {
      const { services } = await setUpPersistedStore();
      await services.storage.multiSet([[key, row]]);
      const expectedRows = await readRows(services.storage);

      await expect(openStore(services)).rejects.toMatchObject({ key });
      await jest.runAllTimersAsync();

      expect(await readRows(services.storage)).toEqual(expectedRows);
    });
  });
});

it("saves an answer as one write of the child's document", async () => {
  const { store, services, flush } = await setUpPersistedStore();
  startListRound(store, ['cat', 'dog']);
  await flush();
  const multiSet = jest.spyOn(services.storage, 'multiSet');

  answerPrompt(store, 'first');
  await jest.runAllTimersAsync();

  expect(multiSet).toHaveBeenCalledTimes(1);
  expect(multiSet).toHaveBeenCalledWith([['profile:1', expect.any(String)]]);
});

it('saves a change that is made during a slow write', async () => {
  const { store, services } = await setUpPersistedStore();
  services.storage.readDelayMs = 1000;
  startListRound(store, ['cat', 'dog']);
  await jest.advanceTimersByTimeAsync(1500);

  services.storage.readDelayMs = 0;
  answerPrompt(store, 'first');
  await jest.runAllTimersAsync();

  expect(await readActiveDocuments(services.storage)).toEqual(getDocuments(store));
});

describe('a failed write', () => {
  async function failToSaveRound() {
    const context = await setUpPersistedStore();
    context.services.storage.remainingWriteCount = 0;
    playRound(context.store, { kind: 'daily' });
    await jest.runAllTimersAsync();
    context.services.storage.remainingWriteCount = Infinity;
    return context;
  }

  it('is reported', async () => {
    const { store } = await failToSaveRound();

    expect(store.getState().session.hasSaveFailed).toBe(true);
  });

  it('is retried by a flush, which clears the report', async () => {
    const { store, services, flush } = await failToSaveRound();

    await flush();

    expect(await readActiveDocuments(services.storage)).toEqual(getDocuments(store));
    expect(store.getState().session.hasSaveFailed).toBe(false);
  });

  it('is retried with the next change to another document', async () => {
    const { store, services } = await failToSaveRound();

    addList(store, ['cat']);
    await jest.runAllTimersAsync();

    expect(selectHoney((await openStore(services)).store.getState())).toBe(100);
  });
});
