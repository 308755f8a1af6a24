import type { Verse } from '@/domain/quran/types';

import { writeJson } from '../writeOutput';
import { buildArabicIndex } from './buildArabicIndex';
import { buildKeywordIndex } from './buildKeywordIndex';
import { buildNameIndex } from './buildNameIndex';
import { buildTransliterationIndex } from './buildTransliterationIndex';

/** `verses` are all verses in mushaf order. */
export function writeSearchIndexes(verses: Verse[]): void {
  writeJson('search/names.json', buildNameIndex(verses));
  writeJson('search/keywords.json', buildKeywordIndex(verses));
  writeJson('search/transliteration.json', buildTransliterationIndex(verses));
  writeJson('search/arabic.json', buildArabicIndex(verses));
}
