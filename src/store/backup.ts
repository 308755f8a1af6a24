import {
  type BackupParseError,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '@/domain/backup/backupFile';
import { mergeCollections } from '@/domain/collection/mergeCollections';
import { hasUniqueIds, MAX_BOOKMARK_COUNT } from '@/domain/collection/schemas';
import type { PickedFile } from '@/services/backupFiles/BackupFileService';

import { COLLECTION_KEY } from './collectionStore';
import type { Stores } from './createStores';
import { READING_KEY } from './readingStore';
import { TOPIC_PROGRESS_KEY } from './topicProgressStore';

export interface ImportSummary {
  addedBookmarkCount: number;
  addedListCount: number;
  skippedNoteCount: number;
}

type ImportError = BackupParseError | 'tooLarge' | 'tooManyBookmarks';

/** While this is false, an export would lack stored data and an import would not be saved. */
export function isBackupDataLoaded(stores: Stores): boolean {
  const { isLoaded } = stores.persistence.getState();
  return [COLLECTION_KEY, READING_KEY, TOPIC_PROGRESS_KEY].every(isLoaded);
}

export function exportBackup(stores: Stores): string {
  const { bookmarks, lists } = stores.collection.getState();
  return serializeBackup({
    bookmarks,
    lists,
    readingPosition: stores.reading.getState().position,
    topicProgress: stores.topicProgress.getState().records,
  });
}

/** Merges a backup file into the stores. On an error, no store changes. */
export async function importBackup(
  stores: Stores,
  file: PickedFile,
): Promise<ImportSummary | { error: ImportError }> {
  if (file.byteCount > MAX_BACKUP_BYTES) return { error: 'tooLarge' };
  const result = parseBackup(await file.readText());
  if ('error' in result) return result;

  const { backup } = result;
  const local = stores.collection.getState();
  const { collection, skippedNoteCount } = mergeCollections(local, backup);
  // An edited file can give the ID of a local bookmark to another target.
  if (!hasUniqueIds(collection.bookmarks)) return { error: 'damaged' };
  if (collection.bookmarks.length > MAX_BOOKMARK_COUNT) return { error: 'tooManyBookmarks' };

  stores.collection.setState(collection);
  stores.topicProgress.getState().mergeProgress(backup.topicProgress);
  if (backup.readingPosition) stores.reading.getState().mergePosition(backup.readingPosition);
  return {
    addedBookmarkCount: collection.bookmarks.length - local.bookmarks.length,
    addedListCount: collection.lists.length - local.lists.length,
    skippedNoteCount,
  };
}
