import { z } from 'zod';

import type { Surah, VerseReference } from '@/domain/quran/types';

import { readContentList } from './readContentFile';
import { positiveIntegerSchema, textSchema } from './schemas';

/** The subjects and questions that a verse answers. The server indexes them, and nobody sees them. */
export interface VerseSubjects extends VerseReference {
  subjects: string[];
}

export function compileSubjects(surahs: Surah[]): VerseSubjects[] {
  return surahs.flatMap(({ number: surah, verseCount }) => {
    const recordSchema = z.strictObject({
      ayah: positiveIntegerSchema.max(verseCount),
      subjects: z.array(textSchema).min(1),
    });
    const records = readContentList(
      `subjects/${String(surah).padStart(3, '0')}.yaml`,
      recordSchema,
    );
    return records.map(record => ({ surah, ...record }));
  });
}
