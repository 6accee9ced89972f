import omit from 'lodash/omit';

import { addDays } from '@/domain/calendar';
import { PAID_PLANS } from '@/domain/entitlement';
import { PROFILE_IDS } from '@/domain/profileIndex';
import { pickInteger, shuffleItems } from '@/domain/random';
import { listDeleted } from '@/store/events';
import { createRestoreEntries } from '@/store/persistence/backup';
import {
  createProfileDeletionEntries,
  createProfileSwitchEntries,
} from '@/store/persistence/profileChanges';
import { selectIdentities, selectProfileId, selectToday } from '@/store/selectors/base';
import { selectWordLists } from '@/store/selectors/lists';
import { saveList } from '@/store/thunks/lists';
import { purchasePlan, restorePurchases, verifyEntitlement } from '@/store/thunks/purchases';
import { toggleReminder } from '@/store/thunks/reminder';
import { downloadClip } from '@/store/thunks/studioVoice';
import { exportBackup, getDocuments, readValidBackup } from '@/test/helpers/persistence';

import { replaceDocuments, waitForStorage, type Installation } from './installation';
import { pickItem } from './pickItem';

const WORD_TEXTS = [
  'cat',
  'rhythm',
  'harbor',
  'constructor',
  "don't",
  'x-ray',
  'café',
  'I',
  'Monday',
];

function pickListId({ store, services }: Installation): string {
  const listIds = selectWordLists(store.getState()).map(({ id }) => id);
  return pickItem([...listIds, 'missing'], services.random);
}

/** Creates a list, or replaces an existing one. */
export function editList(installation: Installation): void {
  const {
    store,
    services: { random },
  } = installation;
  const texts = shuffleItems(WORD_TEXTS, random).slice(
    0,
    pickInteger(1, WORD_TEXTS.length, random),
  );
  const content = {
    name: 'Week "14" 🐝',
    words: texts.map((text) => ({ text })),
    testDate: pickItem([undefined, addDays(selectToday(store.getState()), 3)], random),
    profileIds: random() < 0.5 ? undefined : [selectProfileId(store.getState())],
  };
  store.dispatch(saveList(content, pickItem([undefined, pickListId(installation)], random)));
}

export function deleteList(installation: Installation): void {
  installation.store.dispatch(listDeleted(pickListId(installation)));
}

/** Does not await the request, so a hanging service responds during a later action. */
export function startServiceRequest({ store, services: { random } }: Installation): void {
  const requests = [
    () => store.dispatch(purchasePlan(pickItem(PAID_PLANS, random))),
    () => store.dispatch(restorePurchases()),
    () => store.dispatch(verifyEntitlement()),
    () => store.dispatch(toggleReminder(random() < 0.5)),
    () => store.dispatch(downloadClip(pickItem(WORD_TEXTS, random))),
  ];
  void pickItem(requests, random)();
}

export async function switchChild(installation: Installation): Promise<void> {
  const { store, services } = installation;
  const previousId = selectProfileId(store.getState());
  const profileId = pickItem(
    PROFILE_IDS.filter((id) => id !== previousId),
    services.random,
  );
  const isSwitched = await replaceDocuments(installation, (documents) =>
    createProfileSwitchEntries(documents, profileId),
  );
  if (isSwitched) installation.inactiveChildren.set(previousId, getDocuments(store).child);
}

export async function deleteChild(installation: Installation): Promise<void> {
  const { id } = pickItem(
    selectIdentities(installation.store.getState()),
    installation.services.random,
  );
  const isDeleted = await replaceDocuments(installation, (documents) =>
    createProfileDeletionEntries(documents, id),
  );
  if (isDeleted) installation.inactiveChildren.delete(id);
}

export async function saveBackup(installation: Installation): Promise<void> {
  const { store, services, inactiveChildren } = installation;
  if (services.storage.shouldFailReads) return;
  installation.latestBackup = {
    documents: getDocuments(store),
    inactiveChildren: new Map(inactiveChildren),
    text: await waitForStorage(exportBackup(store, services)),
  };
}

export async function restoreBackup(installation: Installation): Promise<void> {
  if (!installation.latestBackup) return;
  const { text, documents: expected, inactiveChildren } = installation.latestBackup;
  const backup = await readValidBackup(text);
  const isRestored = await replaceDocuments(installation, (documents) =>
    createRestoreEntries(documents, backup),
  );
  if (!isRestored) return;

  installation.inactiveChildren = new Map(inactiveChildren);
  const { lists, child } = getDocuments(installation.store);
  // Opening a profile on a later date adds quests and may lower the level.
  const datedFields = ['quests', 'profile.level', 'profile.levelDays'];
  expect(lists).toEqual(expected.lists);
  expect(omit(child, datedFields)).toEqual(omit(expected.child, datedFields));
}
