import { getElementAt } from '@/domain/getElementAt';
import type { Juz, Surah, Verse, VerseReference } from '@/domain/quran/types';
import {
  compareVerseReferences,
  formatVerseKey,
  isVerseInRange,
} from '@/domain/quran/verseReference';

import { loaders } from './generated/surahs';
import { loadChunk } from './loadChunk';

export function listSurahs(): Surah[] {
  return require('./generated/surahList.json');
}

export function getSurah(surah: number): Surah {
  return getElementAt(listSurahs(), surah - 1);
}

export function listJuz(): Juz[] {
  return require('./generated/juzList.json');
}

export function getJuzNumber(reference: VerseReference): number {
  return listJuz().filter(juz => compareVerseReferences(juz.start, reference) <= 0).length;
}

export function isExistingVerse(reference: VerseReference): boolean {
  return isVerseInRange(reference, listSurahs());
}

export function listVerses(surah: number): Verse[] {
  return loadChunk(loaders, surah);
}

export function getVerse({ surah, ayah }: VerseReference): Verse {
  return getElementAt(listVerses(surah), ayah - 1);
}

/** Returns a label such as "Al-Baqara 2:255". */
export function formatVerseLabel(reference: VerseReference): string {
  return `${getSurah(reference.surah).nameTransliterated} ${formatVerseKey(reference)}`;
}
