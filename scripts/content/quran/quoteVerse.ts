import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { Verse, WordRangeReference } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';
import { joinTransliteratedWords } from '@/domain/quran/verseText';

import { ContentError } from '../readContentFile';
import { getReferencedVerse } from './getReferencedVerse';

interface Quotation {
  arabic: string;
  transliteration: string;
}

/** Returns the words that the record at `location` refers to, or fails the build. */
export function quoteVerse(
  verses: Verse[],
  reference: WordRangeReference,
  location: string,
): Quotation {
  const verse = getReferencedVerse(verses, reference, location);
  const arabicWords = splitArabicWords(verse).map(word => word.text);
  const { wordFrom = 1, wordTo = arabicWords.length } = reference;
  if (wordFrom > wordTo || wordTo > arabicWords.length) {
    throw new ContentError(
      `${location}: wordFrom ${wordFrom} and wordTo ${wordTo} are out of range ` +
        `for the ${arabicWords.length} words of ${formatVerseKey(verse)}`,
    );
  }
  const transliteratedWords = verse.transliteration.toLowerCase().split(' ');
  return {
    arabic: arabicWords.slice(wordFrom - 1, wordTo).join(' '),
    transliteration: joinTransliteratedWords(transliteratedWords.slice(wordFrom - 1, wordTo)),
  };
}
