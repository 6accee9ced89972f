import { screen } from 'expo-router/testing-library';

import { readSavedState, renderRound, runAndSettle, tapControls } from '@/test/helpers/renderApp';
import { setIsForeground, speakTranscript } from '@/test/helpers/round';

let services;

function emitPartial(transcript) {
  return runAndSettle(() => services.speechRecognition.emitPartial(transcript));
}

beforeEach(async () => {
  services = await renderRound(['cat'], { mode: 'speak', settings: { speechOn: true } });
  await tapControls('Start listening');
});

it('shows the letters while it listens', async () => {
  await emitPartial('see ay');

  expect(screen.getByText("I'm listening…")).toBeVisible();
  expect(screen.getAllByText(/^[a-z]$/).map((letter) => letter.props.children)).toEqual(['c', 'a']);
});

it('continues from the remaining letters after removing the last one', async () => {
  await emitPartial('c a p');

  await tapControls('Remove last letter');
  await emitPartial('t');
  await tapControls('Check');

  expect(screen.getByText('Correct!')).toBeVisible();
});

it('clears the letters on "repeat"', async () => {
  await emitPartial('c a');

  await emitPartial('c a repeat');

  expect(screen.getByText('Your letters go here')).toBeVisible();
});

it.each([
  ['cat', /Now say one letter at a time/],
  ['c, a, tree', /I didn't catch that/],
])('asks again after "%s" and records no answer', async (transcript, expectedMessage) => {
  await speakTranscript(services, transcript);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect((await readSavedState(services)).child.rounds.active.submissions).toEqual([]);
});

describe('the microphone', () => {
  it('closes on leaving the round', async () => {
    await tapControls('Leave round');

    expect(services.speechRecognition.isMicrophoneOpen()).toBe(false);
  });

  it('closes in the background', async () => {
    await setIsForeground(services, false);

    expect(services.speechRecognition.isMicrophoneOpen()).toBe(false);
  });

  it('stays closed after an interruption', async () => {
    await runAndSettle(() => services.speechRecognition.emitError('interrupted'));

    expect(screen.getByText('Tap the microphone')).toBeVisible();
    expect(services.speechRecognition.isMicrophoneOpen()).toBe(false);
  });

  it('waits while Otto speaks', async () => {
    services.playback.soundDurationMs = 60_000;

    await tapControls('Hear it again');

    expect(screen.getByText('Listen to Otto first')).toBeVisible();
    expect(services.speechRecognition.isMicrophoneOpen()).toBe(false);
  });
});
