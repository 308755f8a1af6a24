import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileService } from './BackupFileService';

export const nativeBackupFileService: BackupFileService = {
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // Messengers and mail apps store JSON under other MIME types, so the picker has no filter.
    const { assets } = await getDocumentAsync();
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
