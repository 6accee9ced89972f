import type { SharingService } from '@/services/sharing/types';

export type FakeSharing = SharingService & {
  sharedText?: string;
  /** The latest shared file, which is also the file that the picker returns. */
  fileContent?: string;
};

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    async shareText(text) {
      sharing.sharedText = text;
    },
    async shareJsonFile(_fileName, content) {
      sharing.fileContent = content;
    },
    async pickFile() {
      const content = sharing.fileContent;
      return content === undefined
        ? undefined
        : { sizeBytes: content.length, readText: async () => content };
    },
  };
  return sharing;
}
