import { LATIN_CONSONANTS } from '@/domain/quran/arabicLetters';

const SHADDA = '\u0651';
const SUKUN = '\u0652';
const LETTER_WITH_MARKS = /[\u0621-\u064A\u0671][^\u0621-\u064A\u0671]*/g;
const HAMZA = /[\u0621\u0623-\u0626\u0654]/;
const VOWEL_OR_SUKUN = /[\u064B-\u0652]/;

/**
 * Restores the doubled consonants ("l-ḥaqi") and hamzas ("shayin", "takhudhuhu") that the source
 * omits, by reading the vowelled Arabic word and its transliteration in parallel.
 */
export function restoreConsonants(transliteration: string, arabic: string): string {
  let output = '';
  let remainder = transliteration;
  const letters = arabic.match(LETTER_WITH_MARKS) ?? [];

  letters.forEach((letter, index) => {
    const previousLetter = letters[index - 1] ?? '';

    if (HAMZA.test(letter)) {
      if (letter.includes(SUKUN) && VOWEL_OR_SUKUN.test(previousLetter)) {
        remainder = remainder.replace(/^([aiu])’?/, '$1’');
      } else if (previousLetter.includes(SUKUN)) {
        remainder = remainder.replace(/^(?=[aiuāīū])/, '’');
      }
      return;
    }

    // A letter without a mark is a long vowel, silent or assimilated.
    const consonant = LATIN_CONSONANTS[letter.charAt(0)];
    if (!consonant || !VOWEL_OR_SUKUN.test(letter) || !remainder.includes(consonant)) return;

    const endIndex = remainder.indexOf(consonant) + consonant.length;
    output += remainder.slice(0, endIndex);
    remainder = remainder.slice(endIndex);

    // After an unmarked lam or at the start of a word, a shadda marks assimilation.
    const isDoubled = letter.includes(SHADDA) && index > 0 && previousLetter !== 'ل';
    if (!isDoubled) return;
    if (remainder.startsWith(consonant)) {
      output += consonant;
      remainder = remainder.slice(consonant.length);
    } else if (/[aiuāīū]$/.test(output.slice(0, -consonant.length)) && !remainder.startsWith('-')) {
      output += consonant;
    }
  });

  return output + remainder;
}
