import type { PhraseIndex } from '../phrase/types';

export interface TransliterationIndex {
  /** Each word as it sounds alone ("rabb al-alamin"), in phonetic keys. */
  isolated: PhraseIndex;
  /** The words as they sound in sequence ("rabbil alamina"), in coarse phonetic keys. */
  recited: PhraseIndex;
  /** The offsets in `recited.text` of each consonant trigram. */
  offsetsByTrigram: Record<string, number[]>;
}
