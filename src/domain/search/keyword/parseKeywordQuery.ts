import { spellNumber } from '../numberWords';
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

export interface KeywordQuery {
  terms: QueryTerm[];
  /** All words in order, without a final space because the last may be incomplete. */
  phrase: string | null;
}

/** Returns null if no verse can match. */
export function parseKeywordQuery(queryText: string, index: KeywordIndex): KeywordQuery | null {
  // The translations spell out every number.
  const text = queryText.replace(/\b\d+\b/g, digits => spellNumber(Number(digits)) ?? digits);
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
