import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { Verse } from '@/domain/quran/types';
import { createKeyboardKey, createSkeletonKey } from '@/domain/search/arabic/arabicKeys';
import type { ArabicIndex } from '@/domain/search/arabic/searchArabic';
import type { PhraseIndex } from '@/domain/search/phrase/types';

import { buildPhraseIndex, combinePrefixes } from './buildPhraseIndex';

/** A conjunction, a preposition or the vocative, and the article. */
const PREFIXES = combinePrefixes([
  ['و', 'ف'],
  ['ب', 'ل', 'ك', 'يا'],
  ['ال', 'ل'],
]);

function buildIndex(verses: Verse[], createKey: (text: string) => string): PhraseIndex {
  const wordKeys = verses.map(verse => splitArabicWords(verse).map(word => createKey(word.text)));
  return buildPhraseIndex(wordKeys, PREFIXES.map(createKey));
}

export function buildArabicIndex(verses: Verse[]): ArabicIndex {
  return {
    keyboard: buildIndex(verses, createKeyboardKey),
    skeleton: buildIndex(verses, createSkeletonKey),
  };
}
