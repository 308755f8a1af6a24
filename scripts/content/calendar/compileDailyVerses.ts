import { z } from 'zod';

import type { Dua } from '@/domain/duas/types';
import type { TafsirNote } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';
import type { DailyVerse } from '@/domain/today/types';

import { assertUniqueValues } from '../assertions';
import { ContentError } from '../readContentFile';
import { createProseSchema, idSchema, positiveIntegerSchema, surahNumberSchema } from '../schemas';
import { type LocatedRecord, readCalendar } from './readCalendar';

const recordSchema = z.strictObject({
  dayOfMonth: positiveIntegerSchema,
  surah: surahNumberSchema,
  ayah: positiveIntegerSchema,
  explanation: createProseSchema(40, 90),
  closingDuaId: idSchema,
});

function resolveDailyVerse(
  { record, location }: LocatedRecord<z.infer<typeof recordSchema>>,
  notes: TafsirNote[],
  duas: Pick<Dua, 'id' | 'premium'>[],
): DailyVerse {
  const note = notes.find(({ surah, ayahTo }) => surah === record.surah && record.ayah <= ayahTo);
  if (!note) {
    throw new ContentError(
      `${location}, field ayah: verse ${formatVerseKey(record)} does not exist`,
    );
  }
  const dua = duas.find(({ id }) => id === record.closingDuaId);
  if (!dua || dua.premium) {
    const defect = dua ? 'is premium' : 'does not exist';
    throw new ContentError(
      `${location}, field closingDuaId: dua "${record.closingDuaId}" ${defect}`,
    );
  }
  return { ...record, tafsirNoteId: note.id, sourceName: note.sourceName };
}

export function compileDailyVerses(
  notes: TafsirNote[],
  duas: Dua[],
): LocatedRecord<DailyVerse>[][] {
  const months = readCalendar('daily-verses', recordSchema);
  assertUniqueValues(
    'verse',
    months.flat().map(({ record, location }) => ({ location, value: formatVerseKey(record) })),
  );
  return months.map(days =>
    days.map(day => ({ location: day.location, record: resolveDailyVerse(day, notes, duas) })),
  );
}
