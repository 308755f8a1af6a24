import { transliterateRoot } from '../../lexicon/rootLetters';
import type { Root } from '../../lexicon/types';
import { LATIN_CONSONANTS } from '../../quran/arabicLetters';
import { foldText } from '../../text/foldText';

const SEPARATOR = /^wurzel|[\s.,،:/·√–-]+/;
const MIN_LETTER_COUNT = 2;
/** A digit is a chat letter in "r-7-m", but not in "Q 2:5" or "3-9". */
const REFERENCE_NUMBERS = /[^-]\d|^[\d-]+$/;

/** Plain, academic, German, Turkish and chat spellings beside those of LATIN_CONSONANTS. */
// prettier-ignore
const OTHER_SPELLINGS: Readonly<Record<string, string>> = {
  'ء': "ʾ ' ‘ a 2 ا أ إ آ ؤ ئ", 'ث': 'ṯ t', 'ج': 'ǧ g c dj dsch dž', 'ح': 'h 7',
  'خ': 'ḫ ch h x 5', 'ذ': 'ḏ d z', 'ش': 'š ş sch s', 'ص': 's 9',
  'ض': 'd dh', 'ط': 't 6', 'ظ': 'z dh', 'ع': "ʿ ' ’ ` a 3", 'غ': 'ġ ğ g', 'ق': 'ḳ k 9',
  'ه': 'هـ', 'و': 'v u', 'ي': 'j i ى',
};

function listArabicLetters(spelling: string): string[] {
  return Object.entries(LATIN_CONSONANTS)
    .filter(([letter, latin]) => {
      const otherSpellings = OTHER_SPELLINGS[letter]?.split(' ') ?? [];
      return [letter, latin, ...otherSpellings].includes(spelling);
    })
    .map(([letter]) => letter);
}

/**
 * Finds the roots that start with the separated letters of `query`. Roots that are spelled as
 * typed come first, then the frequent ones. `loadRoots` is called only for a query of that form.
 */
export function searchRoots(query: string, loadRoots: () => Root[]): Root[] {
  const spellings = query.toLowerCase().split(SEPARATOR).filter(Boolean);
  if (spellings.length < MIN_LETTER_COUNT || REFERENCE_NUMBERS.test(query)) return [];
  if (spellings.some(spelling => listArabicLetters(spelling).length === 0)) return [];

  const letterOptions = spellings.map(listArabicLetters);
  const roots = loadRoots()
    .filter(root =>
      letterOptions.every((options, index) => options.includes(root.letters.charAt(index))),
    )
    .sort((first, second) => second.occurrenceCount - first.occurrenceCount);
  const exactRoots = roots.filter(
    root => foldText(transliterateRoot(root.letters)) === foldText(query),
  );
  return [...new Set([...exactRoots, ...roots])];
}
