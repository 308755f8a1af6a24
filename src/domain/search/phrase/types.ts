import type { Corpus } from '../types';

/** Its text has no separators, so that a match ignores spaces and verse ends. */
export interface PhraseIndex extends Corpus {
  /** One digit of BOUNDARY_FLAGS per offset of `text`, and one for its end. */
  boundaries: string;
}

/** A range of `index.text`. `end` is exclusive. */
export interface Occurrence {
  index: PhraseIndex;
  start: number;
  end: number;
  isWholeWord: boolean;
}
