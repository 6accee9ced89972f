import { screen } from 'expo-router/testing-library';

import { FAKE_RECORDING } from '@/dev/fakes/fakeRecorder';
import {
  enterText,
  listPlayedSounds,
  readSavedState,
  renderApp,
  tapControls,
} from '@/test/helpers/renderApp';

async function renderWordSheet(text = 'harbor') {
  const services = await renderApp({ path: '/list/new' });
  await enterText('Or type the words', text);
  await tapControls('Add these words', `Sound and sentence for ${text}`);
  return services;
}

function recordWord() {
  return tapControls(/^Record/, 'Say the word, then stop');
}

it('gives a homophone a sentence that tells it apart', async () => {
  await renderWordSheet('cent');

  expect(screen.getByText(/^Sounds like .*scent/)).toBeVisible();
  expect(screen.getByLabelText('Sentence (optional)')).toHaveDisplayValue(/\bcent\b/);
});

it("previews the word with the parent's sentence", async () => {
  const services = await renderWordSheet();
  await enterText('Sentence (optional)', 'The harbor is calm.');

  await tapControls('Hear it');

  expect(listPlayedSounds(services)).toEqual(['harbor', 'The harbor is calm.', 'harbor']);
});

it("dictates the parent's recording in a round", async () => {
  const services = await renderWordSheet();
  await recordWord();

  await tapControls('Close', 'Practice this list');

  expect(listPlayedSounds(services).at(-1)).toContain(FAKE_RECORDING);
});

it('deletes a replaced recording when the list is saved', async () => {
  const services = await renderWordSheet();
  await recordWord();
  await recordWord();

  await tapControls('Close', 'Save');

  const [word] = Object.values((await readSavedState(services)).lists.wordsById);
  expect([...services.recordingFiles.files.keys()]).toEqual([word.recordingFile]);
});

it('deletes the recording of a discarded draft', async () => {
  const { recordingFiles } = await renderWordSheet();
  await recordWord();
  expect(recordingFiles.files.size).toBe(1);

  await tapControls('Close', 'Back', 'Discard changes');

  expect(recordingFiles.files.size).toBe(0);
});

it('closes the microphone with the sheet', async () => {
  const { recorder } = await renderWordSheet();
  await tapControls('Record in my voice');
  expect(recorder.isRecording).toBe(true);

  await tapControls('Close');

  expect(recorder.isRecording).toBe(false);
});

it('explains a denied microphone', async () => {
  const { recorder } = await renderWordSheet();
  recorder.isPermitted = false;

  await tapControls('Record in my voice');

  expect(screen.getByText(/microphone is blocked/)).toBeVisible();
});
