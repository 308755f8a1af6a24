import type { Translation, Verse } from './types';

/** Links a word that starts with alif wasla to a preceding consonant: "nūḥun (i)bnahu". */
export const HELPING_VOWEL = '(i)';

const ARTICLE = /^(ll|(th|dh|sh|[tdrzsṣḍṭẓln])-)/;
const CONSONANT_CLUSTER = /^(?![tdskg]h[aiuāīū])[^aiuāīū]{2}/;
const FIRST_VOWEL_U = /^[^aiāī]+[uū]/;
/** In these nouns and imperatives, the u belongs to the ending and not to the stem. */
const INFLECTIONAL_U = /^(smu|bnu|mru|bnū|mshū|qḍū|’tū)/;

export function getGermanText(verse: Verse, translation: Translation): string {
  return translation === 'bubenheim' ? verse.textGerman : verse.textGermanAbuRida;
}

/** In surah 1 the basmala is the first verse, and surah 9 has none. */
export function hasBasmalaHeading(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}

function getConnectingVowel(transliteration: string): string {
  if (ARTICLE.test(transliteration)) return 'a';
  return FIRST_VOWEL_U.test(transliteration) && !INFLECTIONAL_U.test(transliteration) ? 'u' : 'i';
}

/**
 * Restores the vowel that a word loses inside a verse: "r-raḥmāni" to "ar-raḥmāni" and "shraḥ" to
 * "ishraḥ". `transliteration` is in lower case.
 */
export function restoreInitialVowel(transliteration: string): string {
  const text = transliteration.startsWith(HELPING_VOWEL)
    ? transliteration.slice(HELPING_VOWEL.length)
    : transliteration;
  if (!CONSONANT_CLUSTER.test(text)) return text;
  // The jussive prefix li- has its vowel after the consonant.
  if (text.startsWith('ly')) return text.replace('l', 'li');
  // A hamza without a vowel merges with the connecting vowel.
  return (getConnectingVowel(text) + text).replace(/^i’/, 'ī').replace(/^u’/, 'ū');
}

/** Joins consecutive transliterated words into a phrase that can be read on its own. */
export function joinTransliteratedWords(words: readonly string[]): string {
  return restoreInitialVowel(words.join(' ')).replace(/[^‘]/, letter => letter.toUpperCase());
}

/**
 * Prepares a translated verse for display without its neighbours: it starts with a capital, has no
 * unpaired quotation mark or outer dash, and ends in an ellipsis when its sentence continues.
 */
export function formatStandaloneVerse(germanText: string): string {
  return germanText
    .replace(/^([^„“]*)“/, '$1')
    .replace(/„([^“]*)$/, '$1')
    .replace(/^-,? |[\s,;:-]+$/g, '')
    .replace(/\p{L}/u, letter => letter.toUpperCase())
    .replace(/[\p{L}),][‘“]*$/u, '$& …');
}
