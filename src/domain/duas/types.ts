export const DUA_CATEGORIES = [
  'morning',
  'evening',
  'in-prayer',
  'after-prayer',
  'sleep',
  'food',
  'home-mosque',
  'travel',
  'distress',
  'illness-grief',
  'forgiveness',
  'family',
  'knowledge',
  'quran',
] as const;

export type DuaCategory = (typeof DUA_CATEGORIES)[number];

export interface DuaText {
  arabic: string;
  transliteration: string;
  german: string;
}

export interface Dua extends DuaText {
  id: string;
  category: DuaCategory;
  title: string;
  /** Other well-known names and spellings. Only the filter reads them. */
  aliases?: string[];
  occasion: string;
  sourceNote: string;
  premium: boolean;
  repeatCount: number;
  phrases: DuaText[];
}

/** The categories whose duas are spoken one after another. */
export const SEQUENTIAL_CATEGORIES: readonly DuaCategory[] = [
  'morning',
  'evening',
  'in-prayer',
  'after-prayer',
];
