import { screen } from 'expo-router/testing-library';

import { addList, playRound } from '@/dev/scenarios/simulation';
import { readExpectedAnswer, renderGatedRoute, tapControls } from '@/test/helpers/renderApp';

function renderAfterMissingRabbit() {
  return renderGatedRoute('/parent', {
    prepare(store) {
      const listId = addList(store, ['cat', 'rabbit']);
      playRound(store, { kind: 'list', listId }, (text) => (text === 'rabbit' ? 'miss' : 'first'));
    },
  });
}

it('shows the totals, the week and the progress of each list', async () => {
  await renderAfterMissingRabbit();

  expect(screen.getByLabelText('Words asked: 2')).toBeVisible();
  expect(screen.getByLabelText('Words correct: 1')).toBeVisible();
  expect(screen.getByLabelText('Best run: 1')).toBeVisible();
  expect(screen.getByLabelText('Perfect streak: 0')).toBeVisible();
  expect(screen.getByLabelText('Monday: 2 asked, 1 on the first try')).toBeVisible();
  expect(screen.getByLabelText('Week 14, 50%')).toBeVisible();
});

it('shows what the child wrote for a missed word', async () => {
  await renderAfterMissingRabbit();

  expect(screen.getByText('Wrote: rabit')).toBeVisible();
  expect(screen.getByText('1 time, as in “rabit” for “rabbit”')).toBeVisible();
});

it('leaves no grown-up screen beneath a round of the words that need attention', async () => {
  const services = await renderAfterMissingRabbit();
  await tapControls('Practice these words');
  expect(await readExpectedAnswer(services)).toBe('rabbit');

  await tapControls('Leave round');

  expect(screen).toHavePathname('/');
});
