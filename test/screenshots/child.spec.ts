import { addList, dismissCelebrations, grantPremium, playRound } from '@/dev/scenarios/simulation';
import { profileCreated } from '@/store/events';
import { identityChanged } from '@/store/slices/device';
import { startRound } from '@/store/thunks/startRound';

import { captureScreen, LONG_LIST_NAME, scrollToText, TWO_HUNDRED_WORDS } from './captureScreen';

captureScreen('welcome-1-greeting', { install: 'none' });
captureScreen('welcome-2-avatar', { install: 'none', steps: ['Hi, Otto!'] });
captureScreen('welcome-3-age', { install: 'none', steps: ['Hi, Otto!', 'Next'] });
captureScreen('welcome-4-ready', { install: 'none', steps: ['Hi, Otto!', 'Next', 'Next'] });

captureScreen('home');
captureScreen('home-new', { install: 'new' });
captureScreen('home-bottom', { steps: [scrollToText('Math Bee')] });
captureScreen('home-resume-long', {
  prepare(store, { clock }) {
    playRound(store, { kind: 'daily' });
    playRound(store, { kind: 'dailyWord' });
    dismissCelebrations(store);
    store.dispatch(identityChanged({ id: '1', avatar: 'Unicorn', nickname: 'Captain Comets' }));
    const listId = addList(store, TWO_HUNDRED_WORDS, {
      name: LONG_LIST_NAME,
      testDate: clock.getLocalTime().date,
    });
    store.dispatch(startRound({ kind: 'test', listId }));
  },
});
captureScreen('home-switch-child', {
  prepare: (store) =>
    store.dispatch(
      profileCreated({
        identity: { id: '2', avatar: 'Panda', nickname: '' },
        level: 2,
        answerMode: 'type',
      }),
    ),
  steps: [/switch child/],
});

captureScreen('practice', { path: '/practice' });
captureScreen('practice-packs', { path: '/practice', steps: [scrollToText('Word packs')] });
captureScreen('practice-focus', { path: '/coach-focus' });
captureScreen('practice-focus-empty', { install: 'new', path: '/coach-focus' });
captureScreen('practice-number-bee', { path: '/number-bee' });
captureScreen('practice-math-locked', {
  prepare: (store) => playRound(store, { kind: 'math', maxValue: 20 }),
  path: '/math-bee',
});

captureScreen('adventure-meadow', { path: '/adventures' });
captureScreen('adventure-moonlight-locked', { path: '/adventures?world=moonlight' });
captureScreen('adventure-rainbow', {
  prepare(store, services) {
    grantPremium(store, services);
    [0, 1].forEach((stopIndex) =>
      playRound(store, { kind: 'adventure', worldId: 'rainbow', stopIndex }),
    );
  },
  path: '/adventures?world=rainbow',
});
captureScreen('adventure-stop-locked', { path: '/adventures', steps: [/^Picnic Hill/] });
captureScreen('adventure-premium', { path: '/adventures?world=rainbow', steps: [/^Stormy Steps/] });

captureScreen('badges', { path: '/badges' });
captureScreen('badges-new', { install: 'new', path: '/badges' });
captureScreen('badges-detail', { path: '/badges', steps: [/^Word wizard/] });
captureScreen('badges-ranks', { path: '/badges', steps: ['Ranks'] });
