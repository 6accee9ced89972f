import { createAudioPlayer, type AudioSource } from 'expo-audio';
import * as Speech from 'expo-speech';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import { audioClips } from '@/assets/audio/clips';

import { configureAudioMode } from './deviceAudioMode';
import type { PlaybackResult, PlaybackService, PlaybackSource } from './types';

const SLOW_FILE_RATE = 0.7;
const VOICE_RATES = { normal: 0.9, slow: 0.5 };
const START_TIMEOUT_MS = 5000;
const END_TIMEOUT_MS = 1500;
const VOICE_TIMEOUT_MS_PER_CHARACTER = 200;

type EndListener = (result: PlaybackResult) => void;
type Cleanup = () => void;

function startDeviceVoice(text: string, isSlow: boolean, onEnd: EndListener): Cleanup {
  Speech.speak(text, {
    // Android takes a bare language code, and uses the device locale for anything else.
    language: Platform.OS === 'android' ? 'en' : 'en-US',
    rate: isSlow ? VOICE_RATES.slow : VOICE_RATES.normal,
    onDone: () => onEnd('finished'),
    onError: () => onEnd('failed'),
  });
  const timeoutMs = START_TIMEOUT_MS + text.length * VOICE_TIMEOUT_MS_PER_CHARACTER;
  const timer = setTimeout(() => onEnd('failed'), timeoutMs);
  return () => {
    clearTimeout(timer);
    void Speech.stop();
  };
}

export function createDevicePlayback(): PlaybackService {
  // One player serves every clip, because Android stalls after about 40 players.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  // If the mode cannot be set, sounds still play in the system's default mode.
  const audioModeConfigured = configureAudioMode('playback').catch(noop);
  let endCurrentSound: EndListener = noop;

  function startPlayer(audio: AudioSource, rate: number, onEnd: EndListener): Cleanup {
    player.replace(audio);
    player.setPlaybackRate(rate, 'high');
    player.play();
    let timer = setTimeout(() => onEnd('failed'), START_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return onEnd('failed');
      if (status.didJustFinish) return onEnd('finished');
      if (status.playing && status.duration > 0) {
        const remainingMs = ((status.duration - status.currentTime) * 1000) / rate;
        clearTimeout(timer);
        timer = setTimeout(() => onEnd('finished'), remainingMs + END_TIMEOUT_MS);
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
      player.pause();
    };
  }

  function startSource(source: PlaybackSource, onEnd: EndListener): Cleanup {
    switch (source.kind) {
      case 'clip':
        return startPlayer(audioClips[source.key] ?? null, 1, onEnd);
      case 'file':
        return startPlayer({ uri: source.uri }, source.isSlow ? SLOW_FILE_RATE : 1, onEnd);
      case 'deviceVoice':
        return startDeviceVoice(source.text, source.isSlow, onEnd);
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
