export type RecorderService = {
  /** Shows the system dialog if needed, and resolves with whether the microphone may be used. */
  requestPermission(): Promise<boolean>;
  start(): Promise<void>;
  /** Closes the microphone and resolves with the recording as a Base64 m4a file. */
  stop(): Promise<string>;
};
