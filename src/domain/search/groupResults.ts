import type { Translation, VerseReference } from '../quran/types';
import { formatVerseKey } from '../quran/verseReference';
import { MAX_RESULT_COUNT, type SearchResult, type VerseResult } from './types';

/** The places that local results leave free while results by meaning can still arrive. */
const RESERVED_MEANING_COUNT = 10;

/** A verse that suits the query without containing it. */
interface RelatedResult extends Omit<VerseResult, 'matchType'> {
  matchType: 'situation' | 'meaning';
}

export type ListedVerseResult = VerseResult | RelatedResult;
export type ListedResult = SearchResult | RelatedResult;

export interface ResultGroup {
  name: 'direct' | 'situation' | 'text' | 'meaning';
  results: ListedResult[];
}

interface ResultSources {
  localResults: SearchResult[];
  situationVerses: VerseReference[];
  /** Empty while the request is pending. Null when there is no request or it has failed. */
  meaningVerses: VerseReference[] | null;
  translation: Translation;
}

export function isDirectMatch({ matchType }: SearchResult): boolean {
  return matchType === 'reference' || matchType === 'root';
}

export function getResultKey(result: ListedResult): string {
  return result.matchType === 'root' ? result.root.letters : formatVerseKey(result.reference);
}

/**
 * Arranges at most MAX_RESULT_COUNT distinct results. Results by meaning come last, so their
 * arrival never moves another result.
 */
export function groupResults({
  localResults,
  situationVerses,
  meaningVerses,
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

  const maxLocalCount = MAX_RESULT_COUNT - (meaningVerses ? RESERVED_MEANING_COUNT : 0);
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
      results: takeResults(createResults(meaningVerses ?? [], 'meaning'), MAX_RESULT_COUNT),
    },
  ];
  return groups.filter(group => group.results.length > 0);
}
