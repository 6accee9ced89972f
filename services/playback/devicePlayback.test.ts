import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createDevicePlayback } from './devicePlayback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), isSpeakingAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@/assets/audio/clips', () => ({ audioClips: { 'word/cat': 1, 'word/dog': 2 } }));

const CAT_CLIP = { kind: 'clip', key: 'word/cat' };
const DOG_CLIP = { kind: 'clip', key: 'word/dog' };
const UTTERANCE = { kind: 'deviceVoice', text: 'harbor', isSlow: false };

let player;
let playback;

/** Returns an object whose `result` is set once `source` ends. */
async function startSound(source) {
  const sound = { result: 'pending' };
  playback.play(source).then((result) => Object.assign(sound, { result }));
  await jest.advanceTimersByTimeAsync(0);
  return sound;
}

async function emitStatus(status) {
  const [, listener] = player.addListener.mock.lastCall;
  listener(status);
  await jest.advanceTimersByTimeAsync(0);
}

async function emitUtteranceEvent(callbackName) {
  const [, options] = Speech.speak.mock.lastCall;
  options[callbackName]();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Platform.OS = 'ios';
  player = {
    currentTime: 0,
    duration: 0,
    addListener: jest.fn(),
    replace: jest.fn(),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  setAudioModeAsync.mockResolvedValue();
  Speech.stop.mockResolvedValue();
  Speech.isSpeakingAsync.mockResolvedValue(false);
  playback = createDevicePlayback();
});
afterEach(() => jest.useRealTimers());

describe('clips and files', () => {
  it('finishes when the clip ends', async () => {
    const sound = await startSound(CAT_CLIP);

    Object.assign(player, { currentTime: 0.98, duration: 1 });
    await emitStatus({ didJustFinish: true });

    expect(sound.result).toBe('finished');
  });

  it("ignores the previous clip's late finish event", async () => {
    await startSound(CAT_CLIP);
    const sound = await startSound(DOG_CLIP);

    await emitStatus({ didJustFinish: true, currentTime: 1, duration: 1 });

    expect(sound.result).toBe('pending');
  });

  it('fails on a player error', async () => {
    const sound = await startSound(CAT_CLIP);

    await emitStatus({ error: 'Source error' });

    expect(sound.result).toBe('failed');
  });

  it('fails when the audio session cannot be activated', async () => {
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    expect(await playback.play(CAT_CLIP)).toBe('failed');
  });

  it('fails for an unknown clip key', async () => {
    expect(await playback.play({ kind: 'clip', key: 'word/unknown' })).toBe('failed');
  });

  it('fails when the clip has not started after 5 s', async () => {
    const sound = await startSound(CAT_CLIP);

    await jest.advanceTimersByTimeAsync(5000);

    expect(sound.result).toBe('failed');
  });

  it('finishes after the duration when the finish event is lost', async () => {
    const sound = await startSound(CAT_CLIP);

    await emitStatus({ playing: true, currentTime: 0, duration: 2 });
    await jest.advanceTimersByTimeAsync(3500);

    expect(sound.result).toBe('finished');
  });

  it('lowers the rate of a slow file only', async () => {
    await startSound({ kind: 'file', uri: 'file:///harbor.mp3', isSlow: true });
    await startSound(CAT_CLIP);

    expect(player.setPlaybackRate.mock.calls.map(([rate]) => rate)).toEqual([0.7, 1]);
  });

  it('extends the timeout of a slow file', async () => {
    const sound = await startSound({ kind: 'file', uri: 'file:///harbor.mp3', isSlow: true });

    await emitStatus({ playing: true, currentTime: 0, duration: 7 });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(sound.result).toBe('pending');
  });

  it('plays every clip on one player', async () => {
    await startSound(CAT_CLIP);
    await startSound(DOG_CLIP);

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.replace.mock.calls).toEqual([[1], [2]]);
  });

  it('restores the volume that an interruption lowered', async () => {
    player.volume = 0.5;

    await startSound(CAT_CLIP);

    expect(player.volume).toBe(1);
  });
});

describe('stopping', () => {
  it('pauses the player', async () => {
    const sound = await startSound(CAT_CLIP);

    playback.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(sound.result).toBe('stopped');
    expect(player.pause).toHaveBeenCalled();
  });

  it('never starts a sound that is stopped immediately', async () => {
    playback.play(CAT_CLIP);
    playback.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(player.play).not.toHaveBeenCalled();
  });

  it('stops the device voice when a clip starts', async () => {
    const sound = await startSound(UTTERANCE);

    await startSound(CAT_CLIP);

    expect(sound.result).toBe('stopped');
    expect(Speech.stop).toHaveBeenCalled();
  });

  it('pauses a stopped clip that the library resumes in the foreground', async () => {
    await startSound(CAT_CLIP);
    playback.stop();
    player.pause.mockClear();

    await emitStatus({ playing: true });

    expect(player.pause).toHaveBeenCalled();
  });
});

describe('audio mode', () => {
  it('plays in silent mode', () => {
    expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
  });

  it('plays even if the mode cannot be set', async () => {
    setAudioModeAsync.mockRejectedValue(new Error('setCategory failed'));
    playback = createDevicePlayback();

    await startSound(CAT_CLIP);

    expect(player.play).toHaveBeenCalled();
  });
});

describe('device voice', () => {
  it.each([
    ['ios', 'en-US'],
    ['android', 'en'],
  ])('requests English on %s as %s', async (platform, language) => {
    Platform.OS = platform;

    await startSound(UTTERANCE);

    expect(Speech.speak.mock.calls).toMatchObject([['harbor', { language, rate: 0.9 }]]);
  });

  it.each([
    ['onDone', 'finished'],
    ['onStopped', 'stopped'],
    ['onError', 'failed'],
  ])('maps %s to %s', async (callbackName, expectedResult) => {
    const sound = await startSound(UTTERANCE);

    await emitUtteranceEvent(callbackName);

    expect(sound.result).toBe(expectedResult);
  });

  it('fails when the engine sends no event', async () => {
    const sound = await startSound(UTTERANCE);

    await jest.runAllTimersAsync();

    expect(sound.result).toBe('failed');
  });

  it('does not stop the engine between consecutive utterances', async () => {
    await startSound(UTTERANCE);
    await emitUtteranceEvent('onDone');

    await startSound(UTTERANCE);

    expect(Speech.stop).not.toHaveBeenCalled();
  });
});
