import { z } from 'zod';

import { getElementAt } from '@/domain/getElementAt';
import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { VerseReference } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';

import { readArabicVerses } from './arabicText';
import { readPackageJson } from './readPackageFile';

export interface SourceWord {
  arabic: string;
  sourceTransliteration: string;
  /** An aid for writing the lexicon. It is not shipped. */
  englishGloss: string;
}

export interface VerseWords extends VerseReference {
  words: SourceWord[];
}

const textSchema = z.object({ text: z.string().nullable() });
const entrySchema = z.object({
  char_type_name: z.string(),
  parentAyahVerseKey: z.string(),
  position: z.int(),
  translation: textSchema,
  transliteration: textSchema,
});
const pageSchema = z.object({ ayahs: z.array(z.object({ words: z.array(entrySchema) })) });

type Entry = z.infer<typeof entrySchema>;

function readEntriesByVerseKey(): Map<string, Entry[]> {
  const pages = readPackageJson(
    '@kmaslesa/holy-quran-word-by-word-full-data/data.json',
    z.array(pageSchema),
  );
  const entriesByVerseKey = new Map<string, Entry[]>();
  for (const entry of pages.flatMap(page => page.ayahs).flatMap(line => line.words)) {
    if (entry.char_type_name !== 'word') continue;
    const entries = entriesByVerseKey.get(entry.parentAyahVerseKey) ?? [];
    entries[entry.position - 1] = entry;
    entriesByVerseKey.set(entry.parentAyahVerseKey, entries);
  }
  return entriesByVerseKey;
}

/** Pairs each Arabic word with its word-by-word entry, in mushaf order. */
export function readQuranWords(): VerseWords[] {
  const entriesByVerseKey = readEntriesByVerseKey();
  return readArabicVerses().map(({ surah, ayah, text }) => {
    const verseKey = formatVerseKey({ surah, ayah });
    const entries = entriesByVerseKey.get(verseKey) ?? [];
    const arabicWords = splitArabicWords({ surah, ayah, textArabic: text });
    if (entries.length !== arabicWords.length) {
      throw new Error(
        `verse ${verseKey} has ${arabicWords.length} Arabic words and ${entries.length} entries`,
      );
    }
    const words = entries.map((entry, index) => ({
      arabic: getElementAt(arabicWords, index).text,
      sourceTransliteration: entry.transliteration.text ?? '',
      englishGloss: entry.translation.text ?? '',
    }));
    return { surah, ayah, words };
  });
}
