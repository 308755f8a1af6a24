import { getElementAt } from '../../getElementAt';
import { type Translation, TRANSLATIONS } from '../../quran/types';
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

interface KeywordOutcome {
  matches: TextMatch[];
  /** False if only parts of German words match, as they can for a transliteration. */
  isGermanQuery: boolean;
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
  const candidates = new Map<number, Candidate>();
  // The selected translation comes first, so that it wins a tie.
  for (const source of new Set([translation, ...TRANSLATIONS])) {
    for (const fragment of query.fragments) {
      index.verseTexts[source].forEach((text, verseIndex) => {
        if (!text.includes(fragment)) return;
        const score = scoreText(text, query);
        const previousScore = candidates.get(verseIndex)?.score ?? 0;
        if (score > previousScore) candidates.set(verseIndex, { verseIndex, source, score });
      });
    }
  }
  return [...candidates.values()].sort(
    (first, second) => second.score - first.score || first.verseIndex - second.verseIndex,
  );
}

/** Lists the words covered by each occurrence of `pattern`, which starts with a space. */
function listCoveredWords(text: string, pattern: string): number[] {
  const wordIndexes: number[] = [];
  for (const offset of listOffsets(text, pattern)) {
    const firstIndex = text.slice(0, offset).split(' ').length - 1;
    wordIndexes.push(
      ...listIntegers(firstIndex, firstIndex + pattern.trim().split(' ').length - 1),
    );
  }
  return wordIndexes;
}

function listMatchedWords(text: string, { terms, phrase }: KeywordQuery): number[] {
  const patterns = terms.flat().map(pattern => pattern.text);
  if (phrase) patterns.push(phrase);
  const wordIndexes = new Set(patterns.flatMap(pattern => listCoveredWords(text, pattern)));
  return [...wordIndexes].sort((first, second) => first - second);
}

/** Finds the verses that contain the words of `queryText`, in any order, in either translation. */
export function searchKeywords(
  queryText: string,
  translation: Translation,
  index: KeywordIndex,
): KeywordOutcome {
  const query = parseKeywordQuery(queryText, index);
  if (!query) return { matches: [], isGermanQuery: false };

  const candidates = rankVerses(query, translation, index).slice(0, MAX_RESULT_COUNT);
  return {
    matches: candidates.map(({ verseIndex, source }) => ({
      matchType: 'keyword',
      verseIndex,
      source,
      wordIndexes: listMatchedWords(getElementAt(index.verseTexts[source], verseIndex), query),
    })),
    isGermanQuery: candidates.some(
      ({ score }) => score >= query.terms.length * SCORES.inflectedForm,
    ),
  };
}
