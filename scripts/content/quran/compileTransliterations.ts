import { z } from 'zod';

import { joinTransliteratedWords } from '@/domain/quran/verseText';

import { formatRecordLocation } from '../assertions';
import { ContentError, readContentList } from '../readContentFile';
import { textSchema } from '../schemas';
import type { VerseWords } from '../sources/quranWords';
import { formatTransliteration } from './formatTransliteration';

const CORRECTIONS_PATH = 'transliteration-corrections.yaml';
const correctionSchema = z.strictObject({ from: textSchema, to: textSchema });

function readCorrections(verses: VerseWords[]): Map<string, string> {
  const sourceWords = new Set(
    verses.flatMap(verse => verse.words.map(word => word.sourceTransliteration)),
  );
  const corrections = readContentList(CORRECTIONS_PATH, correctionSchema);
  corrections.forEach(({ from }, index) => {
    if (sourceWords.has(from)) return;
    const location = formatRecordLocation(CORRECTIONS_PATH, index);
    throw new ContentError(`${location}, field from: "${from}" does not occur in the source`);
  });
  return new Map(corrections.map(({ from, to }) => [from, to]));
}

/** Returns the display transliteration of each verse. */
export function compileTransliterations(verses: VerseWords[]): string[] {
  const corrections = readCorrections(verses);
  return verses.map(({ words }) =>
    joinTransliteratedWords(
      words.map(word => corrections.get(word.sourceTransliteration) ?? formatTransliteration(word)),
    ),
  );
}
