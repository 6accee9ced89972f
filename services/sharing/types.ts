export type PickedFile = { sizeBytes: number; readText(): Promise<string> };

export type SharingService = {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** Resolves with `undefined` if the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
};
