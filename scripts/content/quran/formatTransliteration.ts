import type { SourceWord } from '../sources/quranWords';
import { restoreConsonants } from './restoreConsonants';

const VOWEL = '[aiuāīū]';
const SUN_LETTER = '(th|dh|sh|[tdrzsṣḍṭẓln])';
const PARTICLES = '(?:a|wa|fa|bi|li|la|ka|sa|ta|-)*';
const ARABIC_MARKS = /[^\u0621-\u064A\u0671]/g;
const ARTICLE_AFTER_LAM = /^([وف]\u064E)?ل[\u064E\u0650\u0651]+ل[\u0652\u0621-\u064A]/;
/** The article's lam carries no mark before a sun letter. */
const ASSIMILATED_ARTICLE = /ل[\u0621-\u063A\u0641-\u064A]/;
/** As in ṣalāt, zakāt and ḥayāt, which the source writes with a short a. */
const LONG_VOWEL_ON_WAW = /و\u0670ة/;

function normalizeSymbols(transliteration: string): string {
  return (
    transliteration
      .replaceAll('ʿ', '‘')
      .replaceAll(' ', '-')
      // An apostrophe next to a vowel is a hamza. Between consonants it only marks a sukun.
      .replace(new RegExp(`(?<=${VOWEL})'|'(?=${VOWEL})`, 'g'), '’')
      .replaceAll("'", '')
      .replace(/on$/, 'un')
      .replace(new RegExp(`(?<=${VOWEL})(?=${VOWEL})`, 'g'), '’')
      // A hyphen before a vowel is a hamza, unless it follows particles or the article.
      .replace(new RegExp(`(?<!^${PARTICLES}ā?l?)-(?=${VOWEL})`, 'g'), '’')
  );
}

function formatArticle(transliteration: string, arabic: string): string {
  const hyphenated = ARTICLE_AFTER_LAM.test(arabic)
    ? transliteration.replace(/(l[ai]l)[-’]?/, '$1-')
    : transliteration.replace(/^(wa|fa|bi)-al-/, '$1l-');
  if (!ASSIMILATED_ARTICLE.test(arabic)) return hyphenated;
  return hyphenated.replace(new RegExp(`l-?${SUN_LETTER}\\1?`), '$1-$1');
}

/** Converts a word of the source's scheme ("bis'mi", "l-raḥmāni") to the Reader's scheme. */
export function formatTransliteration({
  arabic,
  sourceTransliteration,
}: Pick<SourceWord, 'arabic' | 'sourceTransliteration'>): string {
  const letters = arabic.replace(ARABIC_MARKS, '');
  const transliteration = normalizeSymbols(sourceTransliteration);

  const isNameOfAllah = /للهم?$/.test(letters) && /l-?l[aā]h/.test(transliteration);
  if (isNameOfAllah) {
    return transliteration.replace(/l-?l[aā]h/, 'llāh').replace(/huma$/, 'humma');
  }
  const lengthened = LONG_VOWEL_ON_WAW.test(arabic)
    ? transliteration.replace(/at(?=[aiu]n?$)/, 'āt')
    : transliteration;
  return formatArticle(restoreConsonants(lengthened, arabic), arabic);
}
