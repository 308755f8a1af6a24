import { restoreInitialVowel } from '@/domain/quran/verseText';

const ALEF_WASLA = 'ٱ';
const TANWIN = /[\u064B-\u064D]/;
/** The last vowel of a short word ("huwa") or of the suffix -na ("yaktumna") is no case ending. */
const FINAL_SHORT_VOWEL = /(?<=.{4})(?:[iu]|(?<![^aiuāīūnwy]n)a)$/;

export interface Word {
  arabic: string;
  /** In lower case. */
  transliteration: string;
}

/** The connecting vowel is silent after a particle: "wa-i‘taṣimū" sounds as "wa‘taṣimū". */
function dropInnerConnectingVowel({ arabic, transliteration }: Word): string {
  return arabic.indexOf(ALEF_WASLA) > 0
    ? transliteration.replace(/(?<=^(?:wa|fa|bi|la|ka)+)-[aiu]/, '')
    : transliteration;
}

/** Returns the word as it sounds inside its verse. */
export function pronounceInSequence(word: Word, wordIndex: number): string {
  const isConnected = wordIndex > 0 && word.arabic.startsWith(ALEF_WASLA);
  return isConnected ? word.transliteration.replace(/^[aiu]/, '') : dropInnerConnectingVowel(word);
}

/** Returns the word as it sounds alone: with the article's vowel and without a case ending. */
export function pronounceInIsolation(word: Word): string {
  const ending = TANWIN.test(word.arabic) ? /[aiu]n$/ : FINAL_SHORT_VOWEL;
  return restoreInitialVowel(dropInnerConnectingVowel(word)).replace(ending, '');
}
