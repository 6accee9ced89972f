export type PlaybackSource =
  /** A bundled recording, keyed as `<kind>/<name>`. */
  | { kind: 'clip'; key: string }
  | { kind: 'file'; uri: string; isSlow: boolean }
  | { kind: 'deviceVoice'; text: string; isSlow: boolean };

export type PlaybackResult = 'finished' | 'stopped' | 'failed';

export type PlaybackEndListener = (result: PlaybackResult) => void;

export type PlaybackService = {
  /** Stops the current sound and plays `source`. Never rejects and never waits forever. */
  play(source: PlaybackSource): Promise<PlaybackResult>;
  stop(): void;
};
