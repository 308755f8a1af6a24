import type { SourceWord } from '../sources/quranWords';
import { restoreConsonants } from './restoreConsonants';

const VOWEL = '[aiuāīū]';
const SUN_LETTER = '(th|dh|sh|[tdrzsṣḍṭẓln])';
const PARTICLES = '(?:a|wa|fa|bi|li|la|ka|sa|ta|-)*';
const ARABIC_MARKS = /[^\u0621-\u064A\u0671]/g;
const ARTICLE_AFTER_LAM = /^([وف]\u064E)?ل[\u064E\u0650\u0651]+ل[\u0652\u0621-\u064A]/;
/** The article's lam carries no mark before a sun letter. */
const ASSIMILATED_ARTICLE = /ل[\u0621-\u063A\u0641-\u064A]/;
/** As in iltaqā, where the lam belongs to the root. The source hyphenates it as an article. */
const ROOT_LAM_AFTER_ALIF_WASLA = /\u0671ل\u0652ت/;
/** As in ṣalāt, zakāt and ribā, which the source writes with a short a. */
const LONG_VOWEL_ON_WAW = /و\u0670/;
const SILENT_ALIF_AFTER_A = /\u064Eا\u06DF/;
const SILENT_ALIF_AFTER_U = /\u064Fا\u06DF/;
const ALIF_WASLA = '\u0671';

function normalizeSymbols(transliteration: string): string {
  return (
    transliteration
      .replaceAll('ʿ', '‘')
      .replaceAll(' ', '-')
      // An apostrophe next to a vowel is a hamza. Between consonants it only marks a sukun.
      .replace(new RegExp(`(?<=${VOWEL})'|'(?=${VOWEL})`, 'g'), '’')
      .replaceAll("'", '')
      .replace(/on$/, 'un')
      // The source writes an assimilated consonant beside the doubled one: "aradttum".
      .replace(/d(?=tt)|q(?=kk)/, '')
      .replace(new RegExp(`(?<=${VOWEL})(?=${VOWEL})`, 'g'), '’')
      // A hyphen before a vowel is a hamza, unless it follows particles or the article.
      .replace(new RegExp(`(?<!^${PARTICLES}ā?l?)-(?=${VOWEL})`, 'g'), '’')
  );
}

/** Alif wasla is silent after a prefix and after another word, but the source writes its vowel. */
function dropConnectingVowel(transliteration: string, arabic: string): string {
  if (arabic.startsWith(ALIF_WASLA)) return transliteration.replace(/^[aiu]/, '');
  if (arabic.includes(ALIF_WASLA)) return transliteration.replace(/(?<=[ai])-[aiu]/, '');
  return transliteration;
}

function correctVowelLength(transliteration: string, arabic: string): string {
  if (LONG_VOWEL_ON_WAW.test(arabic)) return transliteration.replace(/a(?=t|$)/, 'ā');
  if (SILENT_ALIF_AFTER_A.test(arabic)) return transliteration.replace(/ā(?!.*ā)/, 'a');
  if (SILENT_ALIF_AFTER_U.test(arabic)) return transliteration.replace(/ū$/, 'u');
  return transliteration;
}

function formatArticle(transliteration: string, arabic: string): string {
  if (ROOT_LAM_AFTER_ALIF_WASLA.test(arabic)) return transliteration.replace('l-', 'l');
  const hyphenated = ARTICLE_AFTER_LAM.test(arabic)
    ? transliteration.replace(/(l[ai]l)[-’]?/, '$1-')
    : transliteration;
  if (!ASSIMILATED_ARTICLE.test(arabic)) return hyphenated;
  return hyphenated.replace(new RegExp(`l-?${SUN_LETTER}\\1?`), '$1-$1');
}

/** Converts a word of the source ("bis'mi", "l-raḥmāni") to how it is recited inside a verse. */
export function formatTransliteration({
  arabic,
  sourceTransliteration,
}: Pick<SourceWord, 'arabic' | 'sourceTransliteration'>): string {
  const letters = arabic.replace(ARABIC_MARKS, '');
  const transliteration = normalizeSymbols(sourceTransliteration);

  const isNameOfAllah = /للهم?$/.test(letters) && /l-?l[aā]h/.test(transliteration);
  if (isNameOfAllah) {
    const name = transliteration.replace(/l-?l[aā]h/, 'llāh').replace(/huma$/, 'humma');
    return dropConnectingVowel(name, arabic);
  }
  const corrected = restoreConsonants(correctVowelLength(transliteration, arabic), arabic);
  return formatArticle(dropConnectingVowel(corrected, arabic), arabic);
}
