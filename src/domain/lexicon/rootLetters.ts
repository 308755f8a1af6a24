import { LATIN_CONSONANTS } from '../quran/arabicLetters';

/** Returns "ṣ-b-r" for "صبر". */
export function transliterateRoot(letters: string): string {
  return [...letters].map(letter => LATIN_CONSONANTS[letter]).join('-');
}

/** Returns "ص ب ر" for "صبر". */
export function separateRootLetters(letters: string): string {
  return [...letters].join(' ');
}
