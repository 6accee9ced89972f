import type { PlaybackResult, PlaybackService, PlaybackSource } from '@/services/playback/types';

export type FakePlayback = PlaybackService & {
  playedSources: PlaybackSource[];
  soundDurationMs: number;
  isPlaying(): boolean;
};

export function createFakePlayback(): FakePlayback {
  let endSound: ((result: PlaybackResult) => void) | undefined;
  const playback: FakePlayback = {
    playedSources: [],
    soundDurationMs: 10,
    isPlaying: () => endSound !== undefined,
    stop: () => endSound?.('stopped'),
    play(source) {
      playback.stop();
      playback.playedSources.push(source);
      return new Promise((resolve) => {
        const timer = setTimeout(() => endSound?.('finished'), playback.soundDurationMs);
        endSound = (result) => {
          clearTimeout(timer);
          endSound = undefined;
          resolve(result);
        };
      });
    },
  };
  return playback;
}
