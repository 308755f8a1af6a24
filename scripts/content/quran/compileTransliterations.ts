import { z } from 'zod';

import {
  HELPING_VOWEL,
  joinTransliteratedWords,
  restoreInitialVowel,
} from '@/domain/quran/verseText';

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

function insertHelpingVowels(words: string[]): string[] {
  return words.map((word, index) => {
    const followsTanwin = words[index - 1]?.endsWith('n');
    const hasElidedVowel = restoreInitialVowel(word) !== word;
    return followsTanwin && hasElidedVowel ? HELPING_VOWEL + word : word;
  });
}

/** Returns the display transliteration of each verse. */
export function compileTransliterations(verses: VerseWords[]): string[] {
  const corrections = readCorrections(verses);
  return verses.map(verse => {
    const words = verse.words.map(
      word => corrections.get(word.sourceTransliteration) ?? formatTransliteration(word),
    );
    return joinTransliteratedWords(insertHelpingVowels(words));
  });
}
