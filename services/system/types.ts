export type FeedbackEffect = 'tap' | 'correct' | 'retry' | 'reward';

/** Single calls to the operating system. */
export type SystemService = {
  appConfig: { version?: string; privacyUrl?: string; termsUrl?: string };
  readClipboard(): Promise<string>;
  playHaptic(effect: FeedbackEffect): void;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
};
