import { z } from 'zod';

import type { Verse } from '@/domain/quran/types';
import { listSoundKeys, listSpellingKeys } from '@/domain/search/reference/nameKeys';
import { parseReferenceQuery } from '@/domain/search/reference/parseReferenceQuery';
import type { NameEntry, NameIndex, Passage } from '@/domain/search/reference/types';

import { formatRecordLocation } from '../assertions';
import { compileSurahs } from '../compileSurahs';
import { getReferencedVerse } from '../quran/getReferencedVerse';
import { readContentList } from '../readContentFile';
import { positiveIntegerSchema, surahNumberSchema, textSchema } from '../schemas';

const NAMED_VERSES_PATH = 'search/named-verses.yaml';

const namedVerseSchema = z.strictObject({
  surah: surahNumberSchema,
  ayahFrom: positiveIntegerSchema,
  ayahTo: positiveIntegerSchema.optional(),
  names: z.array(textSchema).min(1),
});

function createEntry(passage: Passage, names: string[]): NameEntry {
  return {
    passage,
    spellings: [...new Set(names.flatMap(listSpellingKeys))],
    sounds: [...new Set(names.flatMap(listSoundKeys))],
  };
}

export function buildNameIndex(verses: Verse[]): NameIndex {
  const surahEntries = compileSurahs().surahs.map(surah => {
    const names = [surah.nameArabic, surah.nameGerman, surah.nameTransliterated, ...surah.aliases];
    // The parser removes words such as "und" from a query, so a name has to lose them too.
    return createEntry(
      { surah: surah.number },
      names.map(name => parseReferenceQuery(name).name),
    );
  });
  const verseEntries = readContentList(NAMED_VERSES_PATH, namedVerseSchema).map(
    ({ names, ...passage }, recordIndex) => {
      const lastVerse = { surah: passage.surah, ayah: passage.ayahTo ?? passage.ayahFrom };
      getReferencedVerse(verses, lastVerse, formatRecordLocation(NAMED_VERSES_PATH, recordIndex));
      return createEntry(passage, names);
    },
  );
  return { surahs: surahEntries, verses: verseEntries };
}
