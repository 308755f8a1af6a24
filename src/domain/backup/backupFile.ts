import { z } from 'zod';

import { collectionSchema, hasUniqueIds } from '../collection/schemas';
import { parseJson } from '../parseJson';
import { readingPositionSchema } from '../quran/readingPosition';
import { topicProgressSchema } from '../topics/topicProgress';

export const MAX_BACKUP_BYTES = 10 * 1024 * 1024;
const BACKUP_FORMAT = 'versweise-backup';
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const backupSchema = collectionSchema
  .extend({
    readingPosition: readingPositionSchema.nullable(),
    topicProgress: z.array(topicProgressSchema),
  })
  .refine(({ bookmarks, lists }) => hasUniqueIds(bookmarks) && hasUniqueIds(lists));

export type Backup = z.infer<typeof backupSchema>;
export type BackupParseError = 'notABackup' | 'newerVersion' | 'damaged';

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup }, null, 2);
}

export function parseBackup(text: string): { backup: Backup } | { error: BackupParseError } {
  // trim() also removes the byte order mark that Windows editors add.
  const json = parseJson(text.trim());
  const header = headerSchema.safeParse(json);
  if (!header.success) return { error: text.includes(BACKUP_FORMAT) ? 'damaged' : 'notABackup' };
  if (header.data.version > BACKUP_VERSION) return { error: 'newerVersion' };

  const result = backupSchema.safeParse(json);
  return result.success ? { backup: result.data } : { error: 'damaged' };
}
