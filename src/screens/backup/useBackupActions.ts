import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import { formatIsoDate } from '@/domain/calendar/dates';
import { useServices } from '@/services/ServicesContext';
import { exportBackup, importBackup, type ImportSummary, isBackupDataLoaded } from '@/store/backup';
import { useStores } from '@/store/StoresContext';

interface BackupActions {
  /** The outcome of the last action. */
  notice: NoticeProps | null;
  /** The system's share sheet and file picker reject a second request while one is open. */
  isPending: boolean;
  exportFile(): Promise<void>;
  importFile(): Promise<void>;
}

export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const { backupFiles, clock } = useServices();
  const stores = useStores();
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const [isPending, setIsPending] = useState(false);

  function formatSummary({
    addedBookmarkCount,
    addedListCount,
    skippedNoteCount,
  }: ImportSummary): string {
    const summary =
      addedBookmarkCount + addedListCount === 0
        ? t('backup.importedNothingNew')
        : t('backup.imported', { addedBookmarkCount, count: addedListCount });
    if (skippedNoteCount === 0) return summary;
    return `${summary} ${t('backup.skippedNotes', { count: skippedNoteCount })}`;
  }

  async function shareBackup(): Promise<NoticeProps | null> {
    try {
      const fileName = t('backup.fileName', { date: formatIsoDate(clock.getNow()) });
      await backupFiles.shareFile(fileName, exportBackup(stores));
      return null;
    } catch {
      return { tone: 'error', message: t('backup.errors.exportFailed') };
    }
  }

  async function mergeBackup(): Promise<NoticeProps | null> {
    try {
      const file = await backupFiles.pickFile();
      if (!file) return null;
      const result = await importBackup(stores, file);
      if ('error' in result) return { tone: 'error', message: t(`backup.errors.${result.error}`) };
      return { tone: 'success', message: formatSummary(result) };
    } catch {
      return { tone: 'error', message: t('backup.errors.readFailed') };
    }
  }

  async function runAction(action: () => Promise<NoticeProps | null>): Promise<void> {
    if (!isBackupDataLoaded(stores))
      return setNotice({ tone: 'error', message: t('backup.errors.notLoaded') });
    setNotice(null);
    setIsPending(true);
    setNotice(await action());
    setIsPending(false);
  }

  return {
    notice,
    isPending,
    exportFile: () => runAction(shareBackup),
    importFile: () => runAction(mergeBackup),
  };
}
