import { screen } from 'expo-router/testing-library';

import { waitForTimeout } from '@/dev/fakes/waitForTimeout';
import {
  advanceTime,
  readExpectedAnswer,
  renderRound,
  runAndSettle,
  tapControls,
} from '@/test/helpers/renderApp';
import {
  captureSounds,
  setIsForeground,
  speakLetters,
  speakTranscript,
} from '@/test/helpers/round';

const HANDS_FREE = { mode: 'speak', settings: { speechOn: true, handsFree: true } };
const TEN_WORDS = ['cat', 'dog', 'sun', 'red', 'bed', 'ten', 'mix', 'cap', 'harbor', 'timid'];
const MICROPHONE_CLOSE_MS = 50;

/** Spells `text`, and waits through the verdict and the next step's narration. */
async function answerAndWait(services, text) {
  await speakLetters(services, text);
  await advanceTime();
}

function emitSilence({ speechRecognition }) {
  return runAndSettle(() => speechRecognition.emitSilence());
}

it('finishes ten words, with a retry and a "repeat", without a tap', async () => {
  const services = await renderRound(TEN_WORDS, HANDS_FREE);

  await speakTranscript(services, 'repeat');
  await answerAndWait(services, 'zzz');
  for (let index = 0; index < TEN_WORDS.length; index += 1) {
    await answerAndWait(services, await readExpectedAnswer(services));
  }

  expect(screen.getByLabelText('First try: 9')).toBeVisible();
  expect(screen.getByLabelText('After retry: 1')).toBeVisible();
});

it('spells a missed word aloud', async () => {
  const services = await renderRound(['cat'], HANDS_FREE);
  await answerAndWait(services, 'kat');

  const sounds = await captureSounds(services, () => speakLetters(services, 'kat'));

  expect(sounds.join(' ')).toContain('phrase/miss phrase/spelledAs letter/c letter/a letter/t');
});

it('listens again after one silence', async () => {
  const services = await renderRound(['cat'], HANDS_FREE);

  await emitSilence(services);

  expect(screen.getByText(/^I didn't hear anything/)).toBeVisible();
  expect(services.speechRecognition.isMicrophoneOpen()).toBe(true);
});

it('pauses after two silences in a row', async () => {
  const services = await renderRound(['cat'], HANDS_FREE);

  await emitSilence(services);
  await emitSilence(services);

  expect(screen.getByText(/^Let's take a break/)).toBeVisible();
  expect(services.speechRecognition.isMicrophoneOpen()).toBe(false);
});

it('moves on after backgrounding interrupts the verdict', async () => {
  const services = await renderRound(['cat', 'dog'], HANDS_FREE);
  services.playback.soundDurationMs = 60_000;
  await speakLetters(services, await readExpectedAnswer(services));
  services.playback.soundDurationMs = 0;

  await setIsForeground(services, false);
  await setIsForeground(services, true);

  expect(screen.getByLabelText('2 of 2')).toBeVisible();
});

it('keeps the screen awake until the round is left', async () => {
  const { system } = await renderRound(['cat'], HANDS_FREE);
  expect(system.isScreenKeptAwake).toBe(true);

  await tapControls('Leave round');

  expect(system.isScreenKeptAwake).toBe(false);
});

it('never has the microphone open while a sound plays', async () => {
  const overlappingCalls = [];
  function monitorOverlaps(_store, { playback, speechRecognition }) {
    const { play } = playback;
    const { start, stop } = speechRecognition;
    playback.play = (source) => {
      if (speechRecognition.isMicrophoneOpen()) overlappingCalls.push(source);
      return play(source);
    };
    speechRecognition.start = () => {
      if (playback.isPlaying()) overlappingCalls.push('start');
      start();
    };
    // A phone takes time to close an open microphone.
    speechRecognition.stop = () =>
      speechRecognition.isMicrophoneOpen()
        ? waitForTimeout(MICROPHONE_CLOSE_MS).then(stop)
        : stop();
  }
  const services = await renderRound(['cat'], { ...HANDS_FREE, prepare: monitorOverlaps });

  await tapControls('Hear it again', 'Sentence');
  await emitSilence(services);
  await runAndSettle(() => services.speechRecognition.emitPartial('repeat'));
  await answerAndWait(services, 'kat');
  await runAndSettle(() => services.speechRecognition.emitPartial('c, a, t, cat'));

  expect(screen.getByLabelText('After retry: 1')).toBeVisible();
  expect(overlappingCalls).toEqual([]);
});
