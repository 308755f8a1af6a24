import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeBackupFileService as backupFiles } from './nativeBackupFileService';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('shareFile', () => {
  it('shares a file in the cache as JSON', async () => {
    await backupFiles.shareFile('backup.json', '{}');

    expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('replaces an earlier file of the same name', async () => {
    await backupFiles.shareFile('backup.json', '[1, 2, 3]');

    await backupFiles.shareFile('backup.json', '[4]');

    expect(await new File(Paths.cache, 'backup.json').text()).toBe('[4]');
  });
});

describe('pickFile', () => {
  it('returns the size and text of a file whose size the picker omits', async () => {
    const file = new File(Paths.cache, 'picked.json');
    file.write('"Größe"');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

    const pickedFile = await backupFiles.pickFile();

    expect(pickedFile.byteCount).toBe(9);
    expect(await pickedFile.readText()).toBe('"Größe"');
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFiles.pickFile()).toBeNull();
  });
});
