import type { Translation, VerseReference } from '../quran/types';
import { getResultKey } from './runSearch';
import {
  type ListedResult,
  MAX_RESULT_COUNT,
  type RelatedResult,
  type SearchResult,
} from './types';

/** The part of MAX_RESULT_COUNT that local results leave to results by meaning. */
const RESERVED_MEANING_COUNT = 10;

interface ResultGroup {
  name: 'direct' | 'situation' | 'text' | 'meaning';
  results: ListedResult[];
}

interface ResultSources {
  localResults: SearchResult[];
  situationVerses: VerseReference[];
  meaningVerses: VerseReference[];
  isMeaningPending: boolean;
  translation: Translation;
}

export function isDirectMatch({ matchType }: SearchResult): boolean {
  return matchType === 'reference' || matchType === 'root';
}

/**
 * Arranges at most MAX_RESULT_COUNT distinct results. Results by meaning come last, so their
 * arrival never moves another result.
 */
export function groupResults({
  localResults,
  situationVerses,
  meaningVerses,
  isMeaningPending,
  translation,
}: ResultSources): ResultGroup[] {
  const listedKeys = new Set<string>();

  function takeResults(candidates: ListedResult[], maxTotalCount: number): ListedResult[] {
    const results: ListedResult[] = [];
    for (const result of candidates) {
      if (listedKeys.size >= maxTotalCount || listedKeys.has(getResultKey(result))) continue;
      listedKeys.add(getResultKey(result));
      results.push(result);
    }
    return results;
  }

  function createResults(
    verses: VerseReference[],
    matchType: RelatedResult['matchType'],
  ): RelatedResult[] {
    return verses.map(reference => ({
      matchType,
      reference,
      source: translation,
      wordIndexes: [],
    }));
  }

  const needsReserve = isMeaningPending || meaningVerses.length > 0;
  const maxLocalCount = MAX_RESULT_COUNT - (needsReserve ? RESERVED_MEANING_COUNT : 0);
  const textResults = localResults.filter(result => !isDirectMatch(result));
  const groups: ResultGroup[] = [
    { name: 'direct', results: takeResults(localResults.filter(isDirectMatch), maxLocalCount) },
    {
      name: 'situation',
      results: takeResults(createResults(situationVerses, 'situation'), maxLocalCount),
    },
    { name: 'text', results: takeResults(textResults, maxLocalCount) },
    {
      name: 'meaning',
      results: takeResults(createResults(meaningVerses, 'meaning'), MAX_RESULT_COUNT),
    },
  ];
  return groups.filter(group => group.results.length > 0);
}
