import type { BackupFileService, PickedFile } from '@/services/backupFiles/BackupFileService';

/** Holds one file: sharing writes it, and picking reads it. Without one, picking is cancelled. */
export class FakeBackupFileService implements BackupFileService {
  fileText: string | null = null;

  async shareFile(_fileName: string, text: string): Promise<void> {
    this.fileText = text;
  }

  async pickFile(): Promise<PickedFile | null> {
    const text = this.fileText;
    if (text === null) return null;
    return { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
  }
}
