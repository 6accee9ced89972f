import noop from 'lodash/noop';

import { audioClips } from '@/assets/audio/clips';

import { configureAudioMode } from './deviceAudioMode';
import { createDevicePlayer } from './devicePlayer';
import { createDeviceVoice } from './deviceVoice';
import type { PlaybackEndListener, PlaybackResult, PlaybackService, PlaybackSource } from './types';

const SLOW_FILE_RATE = 0.7;

type Cleanup = () => void;

function getClipAsset(key: string): number {
  const asset = audioClips[key];
  if (asset === undefined) throw new Error(`audioClips has no key "${key}"`);
  return asset;
}

export function createDevicePlayback(): PlaybackService {
  const player = createDevicePlayer();
  const voice = createDeviceVoice();
  // If the mode cannot be set, sounds still play in the system's default mode.
  const audioModeConfigured = configureAudioMode('playback').catch(noop);
  let endCurrentSound: PlaybackEndListener = noop;

  function startSource(source: PlaybackSource, onEnd: PlaybackEndListener): Cleanup {
    switch (source.kind) {
      case 'clip':
        return player.start(getClipAsset(source.key), 1, onEnd);
      case 'file':
        return player.start({ uri: source.uri }, source.isSlow ? SLOW_FILE_RATE : 1, onEnd);
      case 'deviceVoice':
        return voice.start(source.text, source.isSlow, onEnd);
    }
  }

  function play(source: PlaybackSource): Promise<PlaybackResult> {
    endCurrentSound('stopped');
    return new Promise((resolve) => {
      let cleanUp: Cleanup = noop;
      function endSound(result: PlaybackResult): void {
        if (endCurrentSound !== endSound) return;
        endCurrentSound = noop;
        resolve(result);
        cleanUp();
      }
      endCurrentSound = endSound;
      audioModeConfigured
        .then(() => {
          if (endCurrentSound === endSound) cleanUp = startSource(source, endSound);
        })
        .catch(() => endSound('failed'));
    });
  }

  return { play, stop: () => endCurrentSound('stopped') };
}
