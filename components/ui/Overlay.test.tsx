import { router } from 'expo-router';
import { fireEvent, render, screen } from 'expo-router/testing-library';

import { renderApp, runAndSettle, tapControls } from '@/test/helpers/renderApp';

import { BottomSheet } from './BottomSheet';
import { OverlayQueueProvider } from './OverlayQueueProvider';

function Sheets({ titles }) {
  return titles.map((title) => <BottomSheet key={title} title={title} onClose={() => {}} />);
}

it('presents a second overlay only after the first closes', async () => {
  render(<Sheets titles={['First', 'Second']} />, { wrapper: OverlayQueueProvider });
  expect(await screen.findByRole('heading')).toHaveTextContent('First');

  screen.rerender(<Sheets titles={['Second']} />);

  expect(await screen.findByRole('heading')).toHaveTextContent('Second');
});

it("closes on the system's back request", async () => {
  await renderApp();
  await tapControls('Fox, switch child');

  fireEvent(screen.getByText("Who's spelling?"), 'requestClose');

  expect(screen.queryByText("Who's spelling?")).toBeNull();
});

it('closes when a link opens another screen', async () => {
  await renderApp();
  await tapControls('Fox, switch child');

  await runAndSettle(() => router.navigate('/number-bee'));

  expect(screen.queryByText("Who's spelling?", { includeHiddenElements: true })).toBeNull();
});
