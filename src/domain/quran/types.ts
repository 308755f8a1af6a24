export const SURAH_COUNT = 114;

export const TRANSLATIONS = ['bubenheim', 'abuRida'] as const;
export type Translation = (typeof TRANSLATIONS)[number];

export interface VerseReference {
  surah: number;
  ayah: number;
}

/** Word positions count from 1. Without them, the reference covers the whole verse. */
export interface WordRangeReference extends VerseReference {
  wordFrom?: number;
  wordTo?: number;
}

export interface Surah {
  number: number;
  nameArabic: string;
  nameGerman: string;
  nameTransliterated: string;
  /** Other names and spellings, for search. */
  aliases: string[];
  verseCount: number;
  revelation: 'meccan' | 'medinan';
}

export interface SurahIntroduction {
  textGerman: string;
  sourceName: string;
}

export interface Verse extends VerseReference {
  textArabic: string;
  /** The translation by Bubenheim and Elyas. */
  textGerman: string;
  textGermanAbuRida: string;
  /** One space-separated entry per Arabic word. */
  transliteration: string;
  /** The distinct roots of the verse, in word order. */
  rootsIndex: string[];
}

export interface Juz {
  number: number;
  start: VerseReference;
}

export interface TafsirNote {
  id: string;
  surah: number;
  ayahFrom: number;
  ayahTo: number;
  textGerman: string;
  sourceName: string;
}
