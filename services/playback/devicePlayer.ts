import { createAudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';

import type { PlaybackEndListener } from './types';

const START_TIMEOUT_MS = 5000;
const END_TIMEOUT_MS = 1500;

type DevicePlayer = {
  /** Returns the cleanup function, which pauses the player. */
  start(source: AudioSource, rate: number, onEnd: PlaybackEndListener): () => void;
};

export function createDevicePlayer(): DevicePlayer {
  // One player serves every clip, because Android stalls after about 40 players.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let handleStatus = pauseIfPlaying;
  player.addListener('playbackStatusUpdate', (status) => handleStatus(status));

  /** expo-audio resumes a clip that it paused for a call or backgrounding, even after `pause()`. */
  function pauseIfPlaying(status: AudioStatus): void {
    if (status.playing) player.pause();
  }

  /** The previous clip's `didJustFinish` can arrive after `replace()`, at the new clip's start. */
  function hasCurrentClipFinished(status: AudioStatus): boolean {
    return status.didJustFinish && player.currentTime > player.duration / 2;
  }

  return {
    start(source, rate, onEnd) {
      player.replace(source);
      // expo-audio halves the volume during an interruption and does not always restore it.
      player.volume = 1;
      player.setPlaybackRate(rate, 'high');
      player.play();
      let timer = setTimeout(() => onEnd('failed'), START_TIMEOUT_MS);
      handleStatus = (status) => {
        if (status.error) return onEnd('failed');
        if (hasCurrentClipFinished(status)) return onEnd('finished');
        if (status.playing && status.duration > 0) {
          const remainingMs = ((status.duration - status.currentTime) * 1000) / rate;
          clearTimeout(timer);
          timer = setTimeout(() => onEnd('finished'), remainingMs + END_TIMEOUT_MS);
        }
      };
      return () => {
        clearTimeout(timer);
        handleStatus = pauseIfPlaying;
        player.pause();
      };
    },
  };
}
