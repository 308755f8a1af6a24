/** The whole Quran in one normalised spelling, so that a match ignores spaces and verse ends. */
export interface PhraseIndex {
  /** All words without separators. */
  text: string;
  /** One digit of BOUNDARY_FLAGS per offset of `text`, and one for its end. */
  boundaries: string;
  /** The offset at which each verse starts, followed by the length of `text`. */
  verseOffsets: number[];
}

/** A range of `index.text`. `end` is exclusive. */
export interface Occurrence {
  index: PhraseIndex;
  start: number;
  end: number;
}
