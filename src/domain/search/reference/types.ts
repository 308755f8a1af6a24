/** A whole surah, a verse or a span of verses. */
export interface Passage {
  surah: number;
  ayahFrom?: number;
  ayahTo?: number;
}

/** The keys of all names of one passage. */
export interface NameEntry {
  passage: Passage;
  spellings: string[];
  sounds: string[];
}

export interface NameIndex {
  surahs: NameEntry[];
  verses: NameEntry[];
}
