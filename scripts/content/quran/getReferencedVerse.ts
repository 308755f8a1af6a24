import type { Verse, VerseReference } from '@/domain/quran/types';
import { formatVerseKey } from '@/domain/quran/verseReference';

import { ContentError } from '../readContentFile';

/** Returns the verse that the record at `location` refers to, or fails the build. */
export function getReferencedVerse(
  verses: Verse[],
  reference: VerseReference,
  location: string,
): Verse {
  const verse = verses.find(
    ({ surah, ayah }) => surah === reference.surah && ayah === reference.ayah,
  );
  if (!verse) {
    throw new ContentError(`${location}: verse ${formatVerseKey(reference)} does not exist`);
  }
  return verse;
}
