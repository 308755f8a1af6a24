import { getElementAt } from '../../getElementAt';
import type { Surah, Translation } from '../../quran/types';
import { isVerseInRange } from '../../quran/verseReference';
import { listIntegers } from '../listIntegers';
import type { SearchOutcome, VerseResult } from '../types';
import type { Passage } from './types';

/** Returns one result per verse, one for a whole surah, and none for a passage out of range. */
export function listPassageResults(
  { surah, ayahFrom, ayahTo }: Passage,
  translation: Translation,
  surahs: readonly Surah[],
): VerseResult[] {
  const firstAyah = ayahFrom ?? 1;
  if (!isVerseInRange({ surah, ayah: firstAyah }, surahs)) return [];

  // An end before the start is incomplete ("2:68-7"), and one beyond the surah means its end.
  const { verseCount } = getElementAt(surahs, surah - 1);
  const lastAyah = Math.min(Math.max(ayahTo ?? firstAyah, firstAyah), verseCount);
  return listIntegers(firstAyah, lastAyah).map(ayah => ({
    matchType: 'reference',
    reference: { surah, ayah },
    isWholeSurah: ayahFrom === undefined,
    source: translation,
    wordIndexes: [],
  }));
}

export function describeRangeError({ surah }: Passage, surahs: readonly Surah[]): SearchOutcome {
  const verseCount = surahs[surah - 1]?.verseCount;
  return verseCount === undefined
    ? { status: 'surahOutOfRange', validRange: [1, surahs.length] }
    : { status: 'verseOutOfRange', surah, validRange: [1, verseCount] };
}
