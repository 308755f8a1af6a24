export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'properNoun',
  'pronoun',
  'preposition',
  'particle',
  'adverb',
  'initials',
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface Root {
  /** Arabic letters without spaces, with hamza written as ء. */
  letters: string;
  meaning: string;
  occurrenceCount: number;
}

export interface Lemma {
  /** Index in the compiled lexicon. It can change between builds and is never stored. */
  index: number;
  arabic: string;
  transliteration: string;
  partOfSpeech: PartOfSpeech;
  /** The most common meaning comes first. */
  meanings: string[];
  /** `Root.letters`, or null for particles and foreign names. */
  root: string | null;
  occurrenceCount: number;
}

export interface WordLocation {
  surah: number;
  ayah: number;
  /** Word position in the verse, counted from 1. */
  position: number;
}
