import { screen } from 'expo-router/testing-library';

import {
  listPlayedSounds,
  readSavedState,
  renderRound,
  runAndSettle,
  tapControls,
} from '@/test/helpers/renderApp';

const SPEAK_MODE = { mode: 'speak', settings: { speechOn: true } };

// The device service's own tests show that it requests en-US whatever the device language is.
it('check 5: marks the spoken letter names "see, ay, tee" correct for cat', async () => {
  const { speechRecognition } = await renderRound(['cat'], SPEAK_MODE);
  await tapControls('Start listening');

  await runAndSettle(() => speechRecognition.emitFinal('see, ay, tee'));

  expect(screen.getByText('Correct!')).toBeVisible();
});

it('check 6: replays the word on "repeat" and records no answer', async () => {
  const services = await renderRound(['cat'], SPEAK_MODE);
  await tapControls('Start listening');
  services.playback.playedSources = [];

  await runAndSettle(() => services.speechRecognition.emitFinal('repeat'));

  expect(listPlayedSounds(services)).toEqual(['word/cat']);
  expect((await readSavedState(services)).child.rounds.active.submissions).toEqual([]);
});

it('check 7: runs in type mode with a note when the microphone is denied', async () => {
  const { speechRecognition } = await renderRound(['cat'], {
    mode: 'tiles',
    settings: { speechOn: true },
  });
  speechRecognition.setPermissionStatus('denied');

  await tapControls('Answer mode: Tiles', /^Speak/);

  expect(screen.getByLabelText('Your answer')).toBeVisible();
  expect(screen.getByText("The microphone is blocked, so let's type.")).toBeVisible();
});
