import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from './types';

export const deviceSharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
