import type { FileStore } from '@/services/files/types';

/** `files` maps each file name to its Base64 content. */
export type FakeFileStore = FileStore & { files: Map<string, string> };

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, string>();
  return {
    files,
    findUri: (fileName) =>
      files.has(fileName) ? `data:audio/mpeg;base64,${files.get(fileName)}` : undefined,
    async readBase64(fileName) {
      const content = files.get(fileName);
      if (content === undefined) throw new Error(`fileName "${fileName}" does not exist`);
      return content;
    },
    writeBase64: (fileName, content) => files.set(fileName, content),
    writeBytes: (fileName, content) => files.set(fileName, btoa(String.fromCharCode(...content))),
    deleteFile: (fileName) => files.delete(fileName),
  };
}
