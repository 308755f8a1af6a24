import { getElementAt } from '@/domain/getElementAt';
import { splitArabicWords } from '@/domain/quran/arabicWords';
import type { Verse } from '@/domain/quran/types';
import type { PhraseIndex } from '@/domain/search/phrase/types';
import { listConsonantTrigrams } from '@/domain/search/transliteration/consonantTrigrams';
import {
  assimilateSounds,
  coarsenPhoneticKey,
  createPhoneticKey,
} from '@/domain/search/transliteration/phoneticKey';
import type { TransliterationIndex } from '@/domain/search/transliteration/types';

import { buildPhraseIndex, combinePrefixes } from './buildPhraseIndex';
import { pronounceInIsolation, type Word } from './pronounceWord';

/** A conjunction, a preposition or the vocative, and the article, which can be assimilated. */
const PREFIXES = combinePrefixes([
  ['wa', 'fa'],
  ['bi', 'li', 'la', 'ka', 'ya'],
  ['al', 'l', 'a'],
]).map(createPhoneticKey);

function listWords(verse: Verse): Word[] {
  const transliterations = verse.transliteration.toLowerCase().split(' ');
  return splitArabicWords(verse).map((word, wordIndex) => ({
    arabic: word.text,
    transliteration: getElementAt(transliterations, wordIndex),
  }));
}

function buildIndex(verses: Verse[], createKey: (word: Word) => string): PhraseIndex {
  return buildPhraseIndex(
    verses.map(verse => listWords(verse).map(createKey)),
    PREFIXES,
    (verseKey, wordKey) => assimilateSounds(verseKey + wordKey),
  );
}

export function buildTransliterationIndex(verses: Verse[]): TransliterationIndex {
  const isolated = buildIndex(verses, word => createPhoneticKey(pronounceInIsolation(word)));
  const recited = buildIndex(verses, word =>
    coarsenPhoneticKey(createPhoneticKey(word.transliteration)),
  );
  const offsetsByTrigram: Record<string, number[]> = {};
  for (const { letters, offset } of listConsonantTrigrams(recited.text)) {
    (offsetsByTrigram[letters] ??= []).push(offset);
  }
  return { isolated, recited, offsetsByTrigram };
}
