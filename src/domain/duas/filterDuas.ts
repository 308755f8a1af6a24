import { foldText } from '../text/foldText';
import type { Dua, DuaCategory } from './types';

const SPACE_OUTSIDE_REFERENCE = /(?<!\d) | (?!\d)/g;
/** Alif, hamza, tatweel, small waw and small ya, in which Uthmani and keyboard spelling differ. */
const VARIABLE_ARABIC_LETTERS = /[\u0627\u0621\u0640\u06E5\u06E6]/g;
/** Folded words for "dua", as in "Dua Qunut" or "Kunut Duası". They apply to every entry. */
const STOP_WORDS = ['dua', 'duas', 'duasi', 'dualari', 'bitgebet', 'bitgebete'];

/** Spacing and doubled letters vary between transliterations, so both are dropped. */
function foldForMatching(text: string): string {
  return foldText(text)
    .replace(SPACE_OUTSIDE_REFERENCE, '')
    .replace(VARIABLE_ARABIC_LETTERS, '')
    .replaceAll('ى', 'ي')
    .replace(/(\D)\1+/g, '$1');
}

/** Returns a filter for the duas that contain every word of a query, title matches first. */
export function createDuaFilter(
  duas: readonly Dua[],
  categoryNames: Record<DuaCategory, string>,
): (query: string) => Dua[] {
  const entries = duas.map(dua => {
    const heading = [dua.title, ...(dua.aliases ?? []), dua.occasion];
    const body = [
      categoryNames[dua.category],
      dua.german,
      dua.transliteration,
      dua.arabic,
      dua.sourceNote,
    ];
    return {
      dua,
      headingText: heading.map(foldForMatching).join(' '),
      fullText: [...heading, ...body].map(foldForMatching).join(' '),
    };
  });

  return query => {
    const words = query
      .split(/\s+/)
      .map(foldForMatching)
      .filter(word => !STOP_WORDS.includes(word));
    const hasAllWords = (text: string): boolean => words.every(word => text.includes(word));
    const matches = entries.filter(entry => hasAllWords(entry.fullText));
    const headingMatches = matches.filter(entry => hasAllWords(entry.headingText));
    return [...new Set([...headingMatches, ...matches])].map(entry => entry.dua);
  };
}
