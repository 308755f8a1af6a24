import { z } from 'zod';

import type { Surah, TafsirNote } from '@/domain/quran/types';

import { formatRecordLocation } from './assertions';
import { ContentError, readContentList } from './readContentFile';
import { createProseSchema, positiveIntegerSchema, textSchema } from './schemas';

const MAX_PASSAGE_VERSE_COUNT = 12;

const recordSchema = z.strictObject({
  ayahFrom: positiveIntegerSchema,
  ayahTo: positiveIntegerSchema,
  sourceName: textSchema,
  textGerman: createProseSchema(50, 130),
  keywords: z.array(textSchema).min(4).max(10),
});

export interface CompiledNote {
  note: TafsirNote;
  /** Indexed by the server and not bundled. */
  keywords: string[];
  location: string;
}

function assertPassagesCoverSurah(
  relativePath: string,
  passages: Pick<TafsirNote, 'ayahFrom' | 'ayahTo'>[],
  verseCount: number,
): void {
  let lastAyah = 0;
  passages.forEach(({ ayahFrom, ayahTo }, index) => {
    const location = formatRecordLocation(relativePath, index);
    if (ayahFrom !== lastAyah + 1) {
      const defect = ayahFrom > lastAyah ? 'leaves a gap after' : 'overlaps';
      throw new ContentError(`${location}, field ayahFrom: ${ayahFrom} ${defect} ayah ${lastAyah}`);
    }
    const maxAyahTo = ayahFrom + MAX_PASSAGE_VERSE_COUNT - 1;
    if (ayahTo < ayahFrom || ayahTo > maxAyahTo) {
      throw new ContentError(
        `${location}, field ayahTo: ${ayahTo} is out of range ${ayahFrom} to ${maxAyahTo}`,
      );
    }
    lastAyah = ayahTo;
  });
  if (lastAyah !== verseCount) {
    throw new ContentError(
      `content/${relativePath}: the last ayahTo is ${lastAyah}, expected ${verseCount}`,
    );
  }
}

export function compileTafsir(surahs: Surah[]): CompiledNote[] {
  return surahs.flatMap(({ number: surah, verseCount }) => {
    const relativePath = `tafsir/${String(surah).padStart(3, '0')}.yaml`;
    const records = readContentList(relativePath, recordSchema);
    assertPassagesCoverSurah(relativePath, records, verseCount);
    return records.map(({ keywords, ...record }, index) => ({
      note: { id: `${surah}:${record.ayahFrom}-${record.ayahTo}`, surah, ...record },
      keywords,
      location: formatRecordLocation(relativePath, index),
    }));
  });
}
