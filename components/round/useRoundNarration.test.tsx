import { screen } from 'expo-router/testing-library';

import { listPlayedSounds, renderRound, tapControls, typeAnswer } from '@/test/helpers/renderApp';
import { captureSounds, queryAllSpellings, setIsForeground } from '@/test/helpers/round';

const LONG_SOUND_MS = 60_000;

function renderRoundDuringPlayback() {
  return renderRound(['cat'], {
    prepare: (_store, { playback }) => Object.assign(playback, { soundDurationMs: LONG_SOUND_MS }),
  });
}

describe('dictation', () => {
  it('says the instruction, the word, its sentence and the word again', async () => {
    const services = await renderRound(['cat']);

    expect(listPlayedSounds(services)).toEqual([
      'phrase/typeInstruction',
      'word/cat',
      'sentence/cat',
      'word/cat',
    ]);
  });

  it.each([
    ['Hear it again', 'word/cat'],
    ['Slowly', 'slow/cat'],
  ])('plays one clip for "%s"', async (label, expectedSound) => {
    const services = await renderRound(['cat']);

    expect(await captureSounds(services, () => tapControls(label))).toEqual([expectedSound]);
  });

  it('never gives the device voice the word in capitals', async () => {
    const services = await renderRound([{ text: 'HARBOR', sentence: 'The HARBOR is calm.' }]);

    expect(listPlayedSounds(services).slice(1)).toEqual([
      'harbor',
      'The harbor is calm.',
      'harbor',
    ]);
  });
});

describe('hints', () => {
  it.each([
    ['Meaning', 'a place that _____ boats'],
    ['Sentence', 'The _____ is calm.'],
  ])('masks the spelling in "%s"', async (label, expectedText) => {
    await renderRound([
      { text: 'harbor', definition: 'a place that harbors boats', sentence: 'The harbor is calm.' },
    ]);

    await tapControls(label);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(queryAllSpellings('harbor')).toHaveLength(0);
  });
});

describe('fun fact', () => {
  it('is shown and read after a correct answer', async () => {
    const services = await renderRound(['cat']);

    await typeAnswer('cat');

    expect(screen.getByText(/^Whiskers help a cat/)).toBeVisible();
    expect(listPlayedSounds(services).slice(-2)).toEqual(['phrase/funFact', 'fact/cat']);
  });

  it('is skipped by continuing', async () => {
    const services = await renderRoundDuringPlayback();
    await typeAnswer('cat');
    services.playback.soundDurationMs = 0;

    const sounds = await captureSounds(services, () => tapControls('Finish'));

    expect(sounds).toEqual(['effect/reward', 'phrase/newBadge']);
  });
});

describe('interruptions', () => {
  it('stops the sound on leaving the round', async () => {
    const { playback } = await renderRoundDuringPlayback();
    expect(playback.isPlaying()).toBe(true);

    await tapControls('Leave round');

    expect(playback.isPlaying()).toBe(false);
  });

  it('stops the sound in the background', async () => {
    const services = await renderRoundDuringPlayback();

    await setIsForeground(services, false);

    expect(services.playback.isPlaying()).toBe(false);
  });

  it('dictates again on returning to the foreground', async () => {
    const services = await renderRound(['cat']);
    await setIsForeground(services, false);

    const sounds = await captureSounds(services, () => setIsForeground(services, true));

    expect(sounds).toContain('word/cat');
  });
});

it('plays only speech while sound effects are off', async () => {
  const services = await renderRound(['cat'], { settings: { soundEffects: false } });

  expect(await captureSounds(services, () => tapControls('k', 'Check'))).toEqual(['phrase/retry']);
});
