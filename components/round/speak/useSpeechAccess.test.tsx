import { screen } from 'expo-router/testing-library';

import {
  getControl,
  listPlayedSounds,
  passParentalGate,
  renderRound,
  runAndSettle,
  tapControls,
} from '@/test/helpers/renderApp';

const SPEAK_MODE = { mode: 'speak', settings: { speechOn: true } };

function renderWithPermission(status) {
  return renderRound(['cat'], {
    ...SPEAK_MODE,
    prepare: (_store, { speechRecognition }) => speechRecognition.setPermissionStatus(status),
  });
}

describe('while speech is off', () => {
  it('runs type mode and never opens the microphone', async () => {
    const { speechRecognition } = await renderRound(['cat'], {
      mode: 'speak',
      settings: { handsFree: true },
    });

    expect(screen.getByText("Speaking is off, so let's type.")).toBeVisible();
    expect(speechRecognition.getStartCount()).toBe(0);
  });

  it('turns speech on behind the parental gate', async () => {
    await renderRound(['cat'], { mode: 'speak' });

    await tapControls('Turn on');
    await passParentalGate();
    await tapControls('Turn on speech recognition');

    expect(getControl('Start listening')).toBeVisible();
  });
});

describe('permission', () => {
  it('explains the request before the system dialog', async () => {
    await renderWithPermission('undetermined');
    expect(screen.getByText('May Otto listen?')).toBeVisible();

    await tapControls('Continue');

    expect(screen.getByText('Tap the microphone')).toBeVisible();
  });

  it('gives the type instruction when it is denied', async () => {
    const services = await renderWithPermission('denied');

    expect(listPlayedSounds(services)[0]).toBe('phrase/typeInstruction');
  });
});

it.each([
  ['offline', "Speaking needs internet, so let's type."],
  ['unavailable', "This device can't listen, so let's type."],
])('falls back to type mode when the recognizer is %s', async (errorCode, expectedNote) => {
  const { speechRecognition } = await renderRound(['cat'], SPEAK_MODE);
  await tapControls('Start listening');

  await runAndSettle(() => speechRecognition.emitError(errorCode));

  expect(screen.getByText(expectedNote)).toBeVisible();
  expect(screen.getByLabelText('Your answer')).toBeVisible();
});
