import type { Translation } from '../../quran/types';
import type { Corpus } from '../types';

export interface WordFamily {
  /** The inflected forms of one word. */
  forms: string[];
  /** The compounds that end in one of the forms. */
  compounds: string[];
}

/** All words are folded, and each verse is joined by `joinPaddedWords`. */
export interface KeywordIndex {
  corpora: Record<Translation, Corpus>;
  /** The distinct words of both translations. */
  vocabulary: string;
  wordFamilies: WordFamily[];
  /** The names of one person, place or scripture in each group. */
  nameGroups: string[][];
}
