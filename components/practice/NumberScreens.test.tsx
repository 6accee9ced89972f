import { screen } from 'expo-router/testing-library';

import { answerPrompt } from '@/dev/scenarios/simulation';
import { startRound } from '@/store/thunks/startRound';
import { renderApp, tapControls } from '@/test/helpers/renderApp';

function interruptMathRound(store) {
  store.dispatch(startRound({ kind: 'math', maxValue: 100 }));
  answerPrompt(store, 'first');
  store.dispatch(startRound({ kind: 'daily' }));
}

it('resumes a math round that another round displaced', async () => {
  await renderApp({ prepare: interruptMathRound });

  await tapControls('Math Bee');

  expect(screen.getByText('Spell the answer')).toBeVisible();
  expect(screen.getByLabelText('2 of 10')).toBeVisible();
});

it('returns Home from a math round that a deep link resumed', async () => {
  await renderApp({ path: '/math-bee', prepare: interruptMathRound });

  await tapControls('Leave round');

  expect(screen).toHavePathname('/');
});
