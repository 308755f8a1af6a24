import type { Translation } from '@/domain/quran/types';
import { buildSnippet } from '@/domain/search/buildSnippet';
import { runSearch } from '@/domain/search/runSearch';
import type { SearchOutcome, Snippet, VerseResult } from '@/domain/search/types';

import { listRoots } from './lexicon';
import { getVerse, listSurahs } from './quran';

export function searchQuran(query: string, translation: Translation): SearchOutcome {
  return runSearch(query, translation, {
    loadSurahs: listSurahs,
    loadRoots: listRoots,
    loadNameIndex: () => require('./generated/search/names.json'),
    loadKeywordIndex: () => require('./generated/search/keywords.json'),
    loadTransliterationIndex: () => require('./generated/search/transliteration.json'),
    loadArabicIndex: () => require('./generated/search/arabic.json'),
  });
}

/** Loads the result's surah, so it is meant to be called per visible row. */
export function getSnippet(
  result: Pick<VerseResult, 'reference' | 'source' | 'wordIndexes'>,
  translation: Translation,
): Snippet {
  return buildSnippet(getVerse(result.reference), result, translation);
}
