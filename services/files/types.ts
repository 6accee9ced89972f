/** One directory of files. Callers keep only names, because iOS moves the directory on updates. */
export type FileStore = {
  /** Returns `undefined` if the file does not exist. */
  findUri(fileName: string): string | undefined;
  readBase64(fileName: string): Promise<string>;
  writeBase64(fileName: string, content: string): void;
  writeBytes(fileName: string, content: Uint8Array): void;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): void;
};
