import { chooseTypicalResult } from '@/dev/scenarios/schoolWeek';
import { addList, continueRound, playRound, submitInput } from '@/dev/scenarios/simulation';
import { settingsChanged } from '@/store/slices/device';
import { roundModeChanged } from '@/store/slices/rounds';
import { startRound } from '@/store/thunks/startRound';
import { passParentalGate } from '@/test/helpers/browser';

import { captureScreen, LONG_LIST_NAME, LONG_WORD, runInPage, scrollToText } from './captureScreen';

/** Captures a round that asks for `word`, after `answers` have been checked. */
function captureRound(name, word, { kind = 'list', mode = 'type', answers = [], settings, steps }) {
  function prepare(store) {
    const listId = addList(store, [word], word === LONG_WORD ? { name: LONG_LIST_NAME } : {});
    store.dispatch(settingsChanged({ speechOn: true, ...settings }));
    store.dispatch(startRound({ kind, listId }));
    store.dispatch(roundModeChanged(mode));
    for (const answer of answers) {
      continueRound(store);
      submitInput(store, answer);
    }
  }
  captureScreen(name, { install: 'new', path: '/round', prepare, steps });
}

function getCurrentListId(store) {
  return store.getState().lists.wordLists[0].id;
}

captureRound('round-type', 'running', { steps: [...'runn'] });
captureRound('round-type-hint', 'cat', { steps: ['Sentence'] });
captureRound('round-type-long', LONG_WORD, { steps: [...LONG_WORD] });
captureRound('round-tiles', 'frog', { mode: 'tiles', steps: ['Tile f', 'Tile r'] });
captureRound('round-tiles-long', LONG_WORD, {
  mode: 'tiles',
  steps: [...'pseudo'].map((letter) => `Tile ${letter}`),
});
captureRound('round-modes', 'frog', { steps: [/^Answer mode/] });
captureRound('round-learn', 'beginning', { kind: 'learn' });
captureScreen('round-number', { path: '/number-bee', steps: [/^0–1000/, 'Start'] });
captureScreen('round-math', {
  path: '/math-bee',
  steps: [/^0–1000/, 'Start', /^Answer mode/, /^Tiles/],
});

captureRound('feedback-correct', 'beginning', { answers: ['beginning'] });
captureRound('feedback-fact', 'cat', { answers: ['cat'] });
captureRound('feedback-retry', 'running', { answers: ['runing'] });
captureRound('feedback-miss', 'friend', { answers: ['frend', 'freind'] });
captureRound('feedback-long', LONG_WORD, { answers: [LONG_WORD.slice(1)] });

captureRound('speak-ready', 'frog', { mode: 'speak' });
captureRound('speak-listening', 'frog', {
  mode: 'speak',
  steps: ['Start listening', runInPage(() => devServices.speechRecognition.emitPartial('f r o'))],
});
captureRound('speak-long', LONG_WORD, {
  mode: 'speak',
  steps: [
    'Start listening',
    runInPage(() => devServices.speechRecognition.emitPartial('p s e u d o '.repeat(5))),
  ],
});
captureRound('speak-silence', 'frog', {
  mode: 'speak',
  steps: ['Start listening', runInPage(() => devServices.speechRecognition.emitSilence())],
});
captureRound('speak-not-understood', 'frog', {
  mode: 'speak',
  steps: ['Start listening', runInPage(() => devServices.speechRecognition.emitFinal('banana'))],
});
captureRound('speak-hands-free', 'frog', { mode: 'speak', settings: { handsFree: true } });
captureRound('speak-permission', 'frog', {
  steps: [
    runInPage(() => devServices.speechRecognition.setPermissionStatus('undetermined')),
    /^Answer mode/,
    /^Speak/,
  ],
});
for (const code of ['denied', 'offline', 'unavailable']) {
  captureRound(`speak-${code}`, 'frog', {
    mode: 'speak',
    steps: ['Start listening', runInPage(`devServices.speechRecognition.emitError('${code}')`)],
  });
}
captureRound('speak-off', 'frog', { mode: 'speak', settings: { speechOn: false } });
captureRound('speak-consent', 'frog', {
  mode: 'speak',
  settings: { speechOn: false },
  steps: ['Turn on', passParentalGate],
});

function playFirstSession(store) {
  playRound(
    store,
    { kind: 'level', level: 4 },
    (_text, index) => ({ 6: 'retry', 8: 'miss' })[index] ?? 'first',
  );
}

captureScreen('summary', { path: '/round' });
captureScreen('summary-badges', { install: 'new', path: '/round', prepare: playFirstSession });
captureScreen('summary-premium-note', {
  install: 'new',
  path: '/round',
  prepare: playFirstSession,
  steps: [scrollToText('For grown-ups')],
});
captureScreen('summary-test', {
  path: '/round',
  prepare: (store) =>
    playRound(store, { kind: 'test', listId: getCurrentListId(store) }, chooseTypicalResult),
});
captureScreen('summary-test-long', {
  path: '/round',
  prepare: (store) =>
    playRound(
      store,
      { kind: 'test', listId: addList(store, [LONG_WORD], { name: LONG_LIST_NAME }) },
      () => 'miss',
    ),
});
captureScreen('summary-learn', {
  path: '/round',
  prepare: (store) => playRound(store, { kind: 'learn', listId: getCurrentListId(store) }),
});

captureScreen('celebration-rank', {
  install: 'new',
  path: '/round',
  prepare: (store) => playRound(store, { kind: 'daily' }),
});
captureScreen('celebration-world', {
  path: '/round',
  prepare: (store) =>
    [1, 2, 3].forEach((stopIndex) =>
      playRound(store, { kind: 'adventure', worldId: 'meadow', stopIndex }),
    ),
});
captureScreen('celebration-level', {
  install: 'new',
  path: '/round',
  prepare(store, { clock }) {
    for (const dayCount of [-2, 1, 1]) {
      clock.advanceDays(dayCount);
      playRound(store, { kind: 'daily' });
    }
  },
  steps: ['Yay!'],
});
