import { Directory, File } from 'expo-file-system';

import type { FileStore } from './types';

export function createDeviceFileStore(
  parentDirectory: Directory,
  directoryName: string,
): FileStore {
  const directory = new Directory(parentDirectory, directoryName);

  /** The system may delete a cache directory at any time, so each write creates it. */
  function prepareFile(fileName: string): File {
    directory.create({ idempotent: true, intermediates: true });
    return new File(directory, fileName);
  }

  return {
    findUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : undefined;
    },
    readBase64: (fileName) => new File(directory, fileName).base64(),
    writeBase64: (fileName, content) =>
      prepareFile(fileName).write(content, { encoding: 'base64' }),
    writeBytes: (fileName, content) => prepareFile(fileName).write(content),
    deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}
