export const HADITH_COLLECTIONS = ['bukhari', 'muslim', 'abudawud', 'tirmidhi'] as const;
export const HADITH_GRADINGS = ['sahih', 'hasan'] as const;

/** Calendar records repeat every year, so they carry a day and no year. */
export interface CalendarRecord {
  dayOfMonth: number;
}

export interface DailyVerse extends CalendarRecord {
  surah: number;
  ayah: number;
  explanation: string;
  tafsirNoteId: string;
  /** The source of the tafsir note that the explanation rests on. */
  sourceName: string;
  closingDuaId: string;
}

export interface Hadith extends CalendarRecord {
  id: string;
  textGerman: string;
  narrator: string;
  collection: (typeof HADITH_COLLECTIONS)[number];
  number: string;
  grading: (typeof HADITH_GRADINGS)[number];
  isExcerpt: boolean;
}
