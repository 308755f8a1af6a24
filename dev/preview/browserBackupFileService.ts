import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFileService } from '@/services/backupFiles/BackupFileService';

/** A browser has no share sheet for files, so the backup becomes a download. */
export const browserBackupFileService: BackupFileService = {
  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync();
    const file = assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
