import { getElementAt } from '@/domain/getElementAt';
import { type Juz, SURAH_COUNT, type Verse } from '@/domain/quran/types';

import { readArabicVerses } from '../sources/arabicText';
import { type QuranEncRow, readQuranEncRows } from '../sources/germanText';
import type { VerseWords } from '../sources/quranWords';
import { compileTranslations } from './compileTranslations';
import { compileTransliterations } from './compileTransliterations';

interface CompiledQuran {
  /** All verses in mushaf order. */
  verses: Verse[];
  juzList: Juz[];
}

export function groupBySurah<Item extends { surah: number }>(items: Item[]): Item[][] {
  return Array.from({ length: SURAH_COUNT }, (_, index) =>
    items.filter(item => item.surah === index + 1),
  );
}

function listJuzStarts(rows: QuranEncRow[]): Juz[] {
  return rows
    .filter((row, index) => row.juz !== rows[index - 1]?.juz)
    .map(row => ({ number: row.juz, start: { surah: row.sura, ayah: row.ayaNumber } }));
}

export function compileQuran(verseWords: VerseWords[], rootsByVerse: string[][]): CompiledQuran {
  const rows = readQuranEncRows();
  const translations = compileTranslations(rows);
  const transliterations = compileTransliterations(verseWords);
  const verses = readArabicVerses().map(({ surah, ayah, text }, index) => ({
    surah,
    ayah,
    textArabic: text,
    textGerman: getElementAt(translations, index).bubenheim,
    textGermanAbuRida: getElementAt(translations, index).abuRida,
    transliteration: getElementAt(transliterations, index),
    rootsIndex: getElementAt(rootsByVerse, index),
  }));
  return { verses, juzList: listJuzStarts(rows) };
}
