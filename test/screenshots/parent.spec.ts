import { addList, grantPremium, playRound } from '@/dev/scenarios/simulation';
import { profileCreated } from '@/store/events';
import { passParentalGate } from '@/test/helpers/browser';

import {
  captureScreen,
  LONG_LIST_NAME,
  LONG_WORD,
  runInPage,
  scrollToText,
  TWO_HUNDRED_WORDS,
} from './captureScreen';

const SCHOOL_LIST =
  'Spelling List 12\n1. their\n2. harbor - a safe, calm place for boats\n3. bird!\n4. ice cream\n5. Their\nTest on Friday';

function pasteText(text) {
  return (page) => page.getByLabel('Or type the words').fill(text);
}

function addLongList(store) {
  addList(store, TWO_HUNDRED_WORDS, { name: LONG_LIST_NAME });
}

function addSibling(store) {
  const identity = { id: '2', avatar: 'Panda', nickname: 'Captain Comets' };
  store.dispatch(profileCreated({ identity, level: 2, answerMode: 'type' }));
}

function captureEditor(name, steps, prepare) {
  captureScreen(`editor-${name}`, { install: 'new', path: '/list/new', steps, prepare });
}

function capturePremium(name, script, ...steps) {
  captureScreen(`premium-${name}`, {
    install: 'new',
    path: '/premium',
    steps: [runInPage(script), passParentalGate, ...steps],
  });
}

captureScreen('lists-empty', { install: 'new', path: '/lists' });
captureScreen('lists-limit', { prepare: addLongList, path: '/lists' });
captureScreen('lists-steps', { path: '/lists', steps: ['Start Week 14'] });

captureEditor('empty', []);
captureEditor('clipboard-empty', ['Paste'], addSibling);
captureEditor('pasted', [pasteText(SCHOOL_LIST), 'Show skipped lines']);
captureEditor('flagged', [pasteText(SCHOOL_LIST), scrollToText('2 words')]);
captureEditor('loading', [
  pasteText('timid, vast'),
  runInPage(() => (devServices.api.state = 'hanging')),
  'Suggest all definitions',
]);
captureEditor('offline', [
  pasteText('timid, vast'),
  runInPage(() => (devServices.api.state = 'failing')),
  'Suggest all definitions',
]);
captureEditor('suggested', [
  pasteText('timid, zorblat'),
  'Suggest all definitions',
  scrollToText('2 words'),
]);
captureEditor('word', [pasteText('their, there'), 'Sound and sentence for their']);
captureEditor('recording', [
  pasteText('their, there'),
  'Sound and sentence for their',
  'Record in my voice',
]);
captureEditor('date', [/^Test date/]);
captureEditor('discard', [pasteText('cat, dog'), 'Back']);
captureScreen('editor-long', { prepare: addLongList, path: '/lists', steps: [/^Regional/] });
captureScreen('editor-delete', { path: '/lists', steps: [/^Week 14/, 'Delete list'] });
captureScreen('editor-share-gate', { path: '/lists', steps: [/^Week 14/, 'Share list'] });
captureScreen('editor-share', {
  path: '/lists',
  steps: [/^Week 14/, 'Share list', passParentalGate],
});

captureScreen('parent-gate', { path: '/parent', steps: ['1', 'Unlock', '2'] });
captureScreen('parent', { path: '/parent', steps: [passParentalGate] });
captureScreen('parent-empty', { install: 'new', path: '/parent', steps: [passParentalGate] });
captureScreen('parent-attention', {
  path: '/parent',
  prepare: (store) =>
    playRound(
      store,
      { kind: 'list', listId: addList(store, [LONG_WORD], { name: LONG_LIST_NAME }) },
      () => 'miss',
    ),
  steps: [passParentalGate, scrollToText('Needs attention')],
});
captureScreen('parent-lists', {
  path: '/parent',
  prepare: addLongList,
  steps: [passParentalGate, scrollToText('Week 13')],
});
captureScreen('parent-children', {
  path: '/children',
  prepare: addSibling,
  steps: [passParentalGate],
});
captureScreen('parent-child-edit', { path: '/children', steps: [passParentalGate, 'Edit Fox'] });

function captureSettings(name, ...steps) {
  captureScreen(`settings-${name}`, { path: '/settings', steps: [passParentalGate, ...steps] });
}

captureSettings('top');
captureSettings(
  'reminder-denied',
  runInPage(() => devServices.reminder.setPermissionResponse('denied')),
  'Daily reminder',
  scrollToText(/^Reminder$/),
);
captureSettings('time', /^Time/);
captureSettings('level', /^Level/);
captureSettings('restore', 'Save a backup', 'Restore a backup');
captureSettings(
  'restore-refused',
  runInPage(() => (devServices.sharing.fileContent = '{}')),
  'Restore a backup',
  scrollToText('Your data'),
);
captureSettings('privacy', 'Privacy');

captureScreen('premium-plans', { path: '/premium?reason=lists', steps: [passParentalGate] });
capturePremium('loading', () => devServices.billing.setStoreState('hanging'));
capturePremium('unavailable', () => devServices.billing.setStoreState('unavailable'));
capturePremium(
  'nothing-to-restore',
  () => devServices.billing.setTrialEligible(false),
  'Restore purchases',
);
for (const outcome of ['purchased', 'pending', 'cancelled', 'failed']) {
  capturePremium(
    outcome,
    `devServices.billing.setPurchaseOutcome('${outcome}')`,
    'Start 7-day free trial',
  );
}
captureScreen('premium-owned', {
  path: '/premium',
  prepare: grantPremium,
  steps: [passParentalGate],
});
captureScreen('premium-unverified', {
  path: '/premium',
  prepare(store, services) {
    services.clock.advanceDays(-8);
    grantPremium(store, services);
  },
  steps: [passParentalGate],
});

const corruptLists = [runInPage(() => localStorage.setItem('lists', '{')), (page) => page.reload()];

captureScreen('fault-not-found', { path: '/nowhere' });
captureScreen('fault-recovery', { steps: [...corruptLists, 'Retry'] });
captureScreen('fault-start-again', { steps: [...corruptLists, 'Start again'] });
captureScreen('fault-save', {
  steps: [runInPage(() => (devServices.storage.remainingWriteCount = 0)), "Let's spell"],
});
captureScreen('fault-crash', {
  steps: [runInPage(() => (devServices.random = undefined)), /^Parent view/],
});
