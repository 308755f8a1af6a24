import { MIN_QUERY_LENGTH } from '../types';
import { joinPaddedWords, listFoldedWords } from './germanWords';
import { createQueryTerm, type QueryTerm } from './queryTerm';
import type { KeywordIndex } from './types';

/** Beside other words, these count only as part of the phrase. */
const STOP_WORDS = new Set(
  listFoldedWords(
    'der die das den dem des ein eine einen einem einer eines und oder dass ' +
      'in im an am auf aus bei für mit über von vom vor zu zum zur',
  ),
);

/** The translations spell out every number. */
// prettier-ignore
const NUMERALS: Record<number, string> = {
  2: 'zwei', 3: 'drei', 4: 'vier', 5: 'fünf', 6: 'sechs', 7: 'sieben', 8: 'acht', 9: 'neun',
  10: 'zehn', 11: 'elf', 12: 'zwölf', 19: 'neunzehn', 20: 'zwanzig', 30: 'dreißig', 40: 'vierzig',
  50: 'fünfzig', 60: 'sechzig', 70: 'siebzig', 80: 'achtzig', 100: 'hundert', 1000: 'tausend',
};

export interface KeywordQuery {
  terms: QueryTerm[];
  /** All words in order, without a final space because the last may be incomplete. */
  phrase: string | null;
}

/** Returns null if no verse can match. */
export function parseKeywordQuery(queryText: string, index: KeywordIndex): KeywordQuery | null {
  const text = queryText.replace(/\b\d+\b/g, digits => NUMERALS[Number(digits)] ?? digits);
  const words = listFoldedWords(text);
  if (words.join('').length < MIN_QUERY_LENGTH) return null;

  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  // The longest word tends to be the rarest, so it rules out the most verses.
  const requiredWords = [...new Set(contentWords.length > 0 ? contentWords : words)].sort(
    (first, second) => second.length - first.length,
  );
  const terms: QueryTerm[] = [];
  for (const word of requiredWords) {
    const term = createQueryTerm(word, word === words.at(-1), index);
    if (term.patterns.length === 0) return null;
    terms.push(term);
  }
  return {
    terms,
    phrase: words.length > 1 ? joinPaddedWords(words).trimEnd() : null,
  };
}
