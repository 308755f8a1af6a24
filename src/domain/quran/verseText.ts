import type { Translation, Verse } from './types';

export function getGermanText(verse: Verse, translation: Translation): string {
  return translation === 'bubenheim' ? verse.textGerman : verse.textGermanAbuRida;
}

/** In surah 1 the basmala is the first verse, and surah 9 has none. */
export function hasBasmalaHeading(surah: number): boolean {
  return surah !== 1 && surah !== 9;
}

/** Restores the article's vowel, which is elided inside a verse: "r-raḥmāni" to "ar-raḥmāni". */
export function restoreInitialVowel(transliteration: string): string {
  return transliteration.replace(/^(?=llāh|(?:th|dh|sh|[tdrzsṣḍṭẓln])-)/, 'a');
}

/** Joins consecutive transliterated words into a phrase that can be read on its own. */
export function joinTransliteratedWords(words: readonly string[]): string {
  return restoreInitialVowel(words.join(' ')).replace(/[^‘]/, letter => letter.toUpperCase());
}

/**
 * Prepares a translated verse for display without its neighbours: it starts with a capital, has no
 * unpaired quotation mark, and ends in an ellipsis when its sentence continues.
 */
export function formatStandaloneVerse(germanText: string): string {
  return germanText
    .replace(/^([^„“]*)“/, '$1')
    .replace(/„([^“]*)$/, '$1')
    .replace(/\p{L}/u, letter => letter.toUpperCase())
    .replace(/([\p{L})])[\s,;:-]*$/u, '$1 …');
}
