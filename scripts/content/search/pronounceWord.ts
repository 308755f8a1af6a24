import { restoreInitialVowel } from '@/domain/quran/verseText';

const TANWIN = /[\u064B-\u064D]/;
/** The last vowel of a short word ("huwa") or of the suffix -na ("yaktumna") is no case ending. */
const FINAL_SHORT_VOWEL = /(?<=.{4})(?:[iu]|(?<![^aiuāīūnwy]n)a)$/;

export interface Word {
  arabic: string;
  /** In lower case. */
  transliteration: string;
}

/** Returns the word as it sounds alone: with the article's vowel and without a case ending. */
export function pronounceInIsolation(word: Word): string {
  const ending = TANWIN.test(word.arabic) ? /[aiu]n$/ : FINAL_SHORT_VOWEL;
  return restoreInitialVowel(word.transliteration).replace(ending, '');
}
