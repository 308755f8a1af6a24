import type { Surah, VerseReference } from '../quran/types';

/** The indexes identify a verse by `verseIndex`, its zero-based position in mushaf order. */
export function getVerseReference(verseIndex: number, surahs: readonly Surah[]): VerseReference {
  let ayah = verseIndex + 1;
  for (const surah of surahs) {
    if (ayah <= surah.verseCount) return { surah: surah.number, ayah };
    ayah -= surah.verseCount;
  }
  throw new RangeError(`verseIndex ${verseIndex} is out of range`);
}
