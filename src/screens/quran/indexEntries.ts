import type { TFunction } from 'i18next';

import { getSurah, listJuz, listSurahs } from '@/content/quran';
import type { VerseReference } from '@/domain/quran/types';

/** A row of the surah list or the juz list. */
export interface IndexEntry {
  number: number;
  title: string;
  subtitle: string;
  nameArabic: string;
  start: VerseReference;
}

export function listSurahEntries(t: TFunction): IndexEntry[] {
  return listSurahs().map(surah => ({
    number: surah.number,
    title: surah.nameTransliterated,
    subtitle: t('quran.surahSummary', {
      description: surah.nameGerman,
      verseCount: surah.verseCount,
    }),
    nameArabic: surah.nameArabic,
    start: { surah: surah.number, ayah: 1 },
  }));
}

export function listJuzEntries(t: TFunction): IndexEntry[] {
  return listJuz().map(({ number, start }) => {
    const surah = getSurah(start.surah);
    return {
      number,
      title: t('quran.juzNumber', { number }),
      subtitle: t('quran.juzStart', { surahName: surah.nameTransliterated, ayah: start.ayah }),
      nameArabic: surah.nameArabic,
      start,
    };
  });
}
