import { getElementAt } from '../../getElementAt';
import { type Translation, TRANSLATIONS } from '../../quran/types';
import { getVerseText, listVersesContaining } from '../corpus';
import { listIntegers } from '../listIntegers';
import { listOffsets } from '../listOffsets';
import { MAX_RESULT_COUNT, type TextMatch } from '../types';
import { type KeywordQuery, parseKeywordQuery } from './parseKeywordQuery';
import { SCORES, scoreTerm } from './queryTerm';
import type { KeywordIndex } from './types';

/** Exceeds the sum of the term scores of any query. */
const PHRASE_SCORE = 1000;

interface Candidate {
  verseIndex: number;
  source: Translation;
  score: number;
}

/** Returns 0 if `text` lacks a term. */
function scoreText(text: string, { terms, phrase }: KeywordQuery): number {
  let score = 0;
  for (const term of terms) {
    const termScore = scoreTerm(term, text);
    if (termScore === 0) return 0;
    score += termScore;
  }
  if (phrase && text.includes(phrase)) return score + PHRASE_SCORE;
  // Scattered terms are more likely to belong together in a short verse.
  return terms.length > 1 ? score + 1 / text.length : score;
}

function rankVerses(
  query: KeywordQuery,
  translation: Translation,
  index: KeywordIndex,
): Candidate[] {
  const { fragments } = getElementAt(query.terms, 0);
  const candidates = new Map<number, Candidate>();
  // The selected translation comes first, so that it wins a tie.
  for (const source of new Set([translation, ...TRANSLATIONS])) {
    const corpus = index.corpora[source];
    const verseIndexes = fragments.flatMap(fragment => listVersesContaining(corpus, fragment));
    for (const verseIndex of new Set(verseIndexes)) {
      const score = scoreText(getVerseText(corpus, verseIndex), query);
      const previousScore = candidates.get(verseIndex)?.score ?? 0;
      if (score > previousScore) candidates.set(verseIndex, { verseIndex, source, score });
    }
  }
  return [...candidates.values()].sort(
    (first, second) => second.score - first.score || first.verseIndex - second.verseIndex,
  );
}

/** Lists the words covered by each occurrence of `pattern`, which starts with a space. */
function listCoveredWords(text: string, pattern: string): number[] {
  return listOffsets(text, pattern).flatMap(offset => {
    const firstIndex = text.slice(0, offset).split(' ').length - 1;
    const wordCount = pattern.trim().split(' ').length;
    return listIntegers(firstIndex, firstIndex + wordCount - 1);
  });
}

function listMatchedWords(text: string, { terms, phrase }: KeywordQuery): number[] {
  const patterns = terms.flatMap(term => term.patterns).map(pattern => pattern.text);
  if (phrase) patterns.push(phrase);
  const wordIndexes = new Set(patterns.flatMap(pattern => listCoveredWords(text, pattern)));
  return [...wordIndexes].sort((first, second) => first - second);
}

/** Finds the verses that contain the words of `queryText`, in any order, in either translation. */
export function searchKeywords(
  queryText: string,
  translation: Translation,
  index: KeywordIndex,
): TextMatch[] {
  const query = parseKeywordQuery(queryText, index);
  if (!query) return [];

  const candidates = rankVerses(query, translation, index).slice(0, MAX_RESULT_COUNT);
  return candidates.map(({ verseIndex, source, score }) => ({
    matchType: 'keyword',
    verseIndex,
    source,
    wordIndexes: listMatchedWords(getVerseText(index.corpora[source], verseIndex), query),
    isWholeWord: score >= query.terms.length * SCORES.inflectedForm,
  }));
}
