import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import { formatIsoDate } from '@/domain/calendar/dates';
import { useServices } from '@/services/ServicesContext';
import { exportBackup, importBackup, type ImportSummary } from '@/store/backup';
import { useStores } from '@/store/StoresContext';

interface BackupActions {
  /** The outcome of the last action. */
  notice: NoticeProps | null;
  exportFile(): Promise<void>;
  importFile(): Promise<void>;
}

export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const { backupFiles, clock } = useServices();
  const stores = useStores();
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  function formatSummary({
    addedBookmarkCount,
    addedListCount,
    skippedNoteCount,
  }: ImportSummary): string {
    const summary = t('backup.imported', { addedBookmarkCount, count: addedListCount });
    if (skippedNoteCount === 0) return summary;
    return `${summary} ${t('backup.skippedNotes', { count: skippedNoteCount })}`;
  }

  async function exportFile(): Promise<void> {
    setNotice(null);
    try {
      const fileName = t('backup.fileName', { date: formatIsoDate(clock.getNow()) });
      await backupFiles.shareFile(fileName, exportBackup(stores));
    } catch {
      setNotice({ tone: 'error', message: t('backup.errors.exportFailed') });
    }
  }

  async function importFile(): Promise<void> {
    setNotice(null);
    try {
      const file = await backupFiles.pickFile();
      if (!file) return;
      const result = await importBackup(stores, file);
      if ('error' in result)
        setNotice({ tone: 'error', message: t(`backup.errors.${result.error}`) });
      else setNotice({ tone: 'success', message: formatSummary(result) });
    } catch {
      setNotice({ tone: 'error', message: t('backup.errors.readFailed') });
    }
  }

  return { notice, exportFile, importFile };
}
