import { getElementAt } from '../../getElementAt';
import { MIN_QUERY_LENGTH } from '../types';
import { joinPaddedWords, listFoldedWords } from './germanWords';
import { createQueryTerm, type QueryTerm, SCORES } from './queryTerm';
import type { KeywordIndex } from './types';

const FRAGMENT_LENGTH = 5;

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
  /** Every matching verse contains one of these. They are fewer to scan for than the patterns. */
  fragments: string[];
}

/** Compounds need no fragment of their own, because each contains one of the other patterns. */
function listFragments(term: QueryTerm): string[] {
  const patterns = term.filter(pattern => pattern.score > SCORES.compound);
  const fragments = [...new Set(patterns.map(({ text }) => text.trim().slice(0, FRAGMENT_LENGTH)))];
  return fragments.filter(
    fragment => !fragments.some(other => other !== fragment && fragment.includes(other)),
  );
}

/** Returns null if no verse can match. */
export function parseKeywordQuery(queryText: string, index: KeywordIndex): KeywordQuery | null {
  const words = listFoldedWords(queryText).filter(word => word !== '');
  if (words.join('').length < MIN_QUERY_LENGTH) return null;

  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  // The longest word tends to be the rarest, so it rules out the most verses.
  const requiredWords = [...new Set(contentWords.length > 0 ? contentWords : words)].sort(
    (first, second) => second.length - first.length,
  );
  const terms: QueryTerm[] = [];
  for (const word of requiredWords) {
    const term = createQueryTerm(word, word === words.at(-1), index);
    if (term.length === 0) return null;
    terms.push(term);
  }
  return {
    terms,
    phrase: words.length > 1 ? joinPaddedWords(words).trimEnd() : null,
    fragments: listFragments(getElementAt(terms, 0)),
  };
}
