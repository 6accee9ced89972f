import { addList, playRound } from '@/dev/scenarios/simulation';
import {
  getDocuments,
  readRows,
  requireOpenStore,
  setUpPersistedStore,
  switchProfile,
} from '@/test/helpers/persistence';

import { DocumentReadError, readActiveDocuments } from './documents';
import { createProfileSwitchEntries } from './profileChanges';
import { reopenWithEntries, reopenWithoutDocument } from './reopenStore';
import { selectHoney, selectIdentities } from '../selectors/base';
import { settingsChanged } from '../slices/device';

jest.useFakeTimers();

describe('reopenWithEntries', () => {
  async function setUpSwitch() {
    const context = await setUpPersistedStore();
    const requestSwitch = () =>
      reopenWithEntries(context.services, context, (documents) =>
        createProfileSwitchEntries(documents, '2'),
      );
    return { ...context, requestSwitch };
  }

  it('stops the closed store from writing', async () => {
    const { store, services, requestSwitch } = await setUpSwitch();
    await requireOpenStore(await requestSwitch()).flush();
    const expectedRows = await readRows(services.storage);

    store.dispatch(settingsChanged({ handsFree: true }));
    await jest.runAllTimersAsync();

    expect(await readRows(services.storage)).toEqual(expectedRows);
  });

  it('opens one store for a double tap', async () => {
    const { requestSwitch } = await setUpSwitch();

    const results = await Promise.all([requestSwitch(), requestSwitch()]);

    expect(results.filter(Boolean)).toHaveLength(1);
  });

  it('reports a failed write on the open store', async () => {
    const { store, services, requestSwitch } = await setUpSwitch();
    services.storage.remainingWriteCount = 0;

    expect(await requestSwitch()).toBeUndefined();
    expect(store.getState().session.hasSaveFailed).toBe(true);
  });

  it('later saves a change that was made during a failed attempt, without the entries', async () => {
    const { store, services, flush, requestSwitch } = await setUpSwitch();
    services.storage.remainingWriteCount = 0;
    const switching = requestSwitch();
    addList(store, ['cat']);
    await switching;

    services.storage.remainingWriteCount = Infinity;
    await flush();

    expect(await readActiveDocuments(services.storage)).toEqual(getDocuments(store));
  });
});

describe('reopenWithoutDocument', () => {
  async function corruptDocument(key = 'lists') {
    const { services, ...firstChild } = await setUpPersistedStore();
    playRound(firstChild.store, { kind: 'daily' });
    const sibling = await switchProfile(services, firstChild, '3');
    playRound(sibling.store, { kind: 'dailyWord' });
    await sibling.flush();
    await services.storage.multiSet([[key, '{corrupt']]);
    return services;
  }

  it('keeps the unreadable data under another key', async () => {
    const services = await corruptDocument('lists');

    await reopenWithoutDocument(services, 'lists');

    expect(await services.storage.getItem('unreadable:2027-01-11T16:00:00.000Z:lists')).toBe(
      '{corrupt',
    );
  });

  it('opens the other documents', async () => {
    const services = await corruptDocument('lists');

    const { store } = requireOpenStore(await reopenWithoutDocument(services, 'lists'));

    expect(selectHoney(store.getState())).toBe(10);
  });

  it('finds every child with progress after the profile index is lost', async () => {
    const services = await corruptDocument('device');

    const { store } = requireOpenStore(await reopenWithoutDocument(services, 'device'));

    expect(selectIdentities(store.getState())).toMatchObject([{ id: '1' }, { id: '3' }]);
  });

  it('leaves the data under its key when it cannot be copied', async () => {
    const services = await corruptDocument('lists');
    services.storage.remainingWriteCount = 0;

    expect(await reopenWithoutDocument(services, 'lists')).toBeInstanceOf(DocumentReadError);
    expect(await services.storage.getItem('lists')).toBe('{corrupt');
  });
});
