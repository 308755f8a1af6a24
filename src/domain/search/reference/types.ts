/** A whole surah, a verse or a span of verses. */
export interface Passage {
  surah: number;
  ayahFrom?: number;
  ayahTo?: number;
}

/** Name keys, grouped by their first letter. */
export type KeyTable = Record<string, { key: string; passage: Passage }[]>;

export interface NameTables {
  spellings: KeyTable;
  sounds: KeyTable;
}

export interface NameIndex {
  surahs: NameTables;
  verses: NameTables;
}
