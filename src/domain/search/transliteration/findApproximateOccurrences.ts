import findApproximateMatches from 'approx-string-match';

import { listIntegers } from '../listIntegers';
import { hasBoundary } from '../phrase/boundaries';
import type { Occurrence, PhraseIndex } from '../phrase/types';
import { listConsonantTrigrams } from './consonantTrigrams';
import type { TransliterationIndex } from './types';

const BLOCK_LENGTH = 8;
const MAX_CANDIDATE_COUNT = 32;
const MIN_COVERAGE = 0.22;
/** Relative to the best candidate. */
const MIN_COVERAGE_RATIO = 0.6;
/** A key has no error allowance for its first letters, because short German words would match. */
const EXACT_KEY_LENGTH = 4;
const MAX_ERROR_RATIO = 0.25;

interface Candidate {
  key: string;
  /** `key` may start in this block of the text or in the next one. */
  blockIndex: number;
  /** The share of the key's trigrams that support this start. */
  coverage: number;
}

interface ScoredOccurrence extends Occurrence {
  errorCount: number;
}

function getMaxErrorCount(key: string): number {
  return Math.floor((key.length - EXACT_KEY_LENGTH) * MAX_ERROR_RATIO);
}

function listCandidates(key: string, index: TransliterationIndex): Candidate[] {
  const trigrams = listConsonantTrigrams(key);
  const countByBlock = new Map<number, number>();
  for (const trigram of trigrams) {
    index.offsetsByTrigram[trigram.letters]?.forEach(offset => {
      const blockIndex = Math.floor((offset - trigram.offset) / BLOCK_LENGTH);
      countByBlock.set(blockIndex, (countByBlock.get(blockIndex) ?? 0) + 1);
    });
  }

  const candidates: Candidate[] = [];
  countByBlock.forEach((count, blockIndex) => {
    // An inserted or omitted letter can shift the later trigrams into the next block.
    const coverage = (count + (countByBlock.get(blockIndex + 1) ?? 0)) / trigrams.length;
    if (coverage >= MIN_COVERAGE) candidates.push({ key, blockIndex, coverage });
  });
  return candidates;
}

function selectBestCandidates(candidates: Candidate[]): Candidate[] {
  const maxCoverage = candidates.reduce((max, { coverage }) => Math.max(max, coverage), 0);
  return candidates
    .filter(({ coverage }) => coverage >= maxCoverage * MIN_COVERAGE_RATIO)
    .sort((first, second) => second.coverage - first.coverage)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** The edits of a match can extend it into the previous word or verse. */
function findAlignedStart(
  index: PhraseIndex,
  start: number,
  errorCount: number,
): number | undefined {
  const offsets = listIntegers(start, start + errorCount);
  return (
    offsets.find(offset => hasBoundary(index, offset, 'wordStart')) ??
    offsets.find(offset => hasBoundary(index, offset, 'stemStart'))
  );
}

function matchCandidate(
  { key, blockIndex }: Candidate,
  index: PhraseIndex,
): ScoredOccurrence | null {
  const maxErrorCount = getMaxErrorCount(key);
  const windowStart = Math.max(0, blockIndex * BLOCK_LENGTH - maxErrorCount);
  const windowEnd = (blockIndex + 2) * BLOCK_LENGTH + key.length + maxErrorCount;
  const [match] = findApproximateMatches(
    index.text.slice(windowStart, windowEnd),
    key,
    maxErrorCount,
  );
  if (!match) return null;

  const start = findAlignedStart(index, windowStart + match.start, match.errors);
  if (start === undefined) return null;
  return {
    index,
    start,
    end: windowStart + match.end,
    isWholeWord: false,
    errorCount: match.errors,
  };
}

/** Finds the passages within a small edit distance of one of `keys`, the closest first. */
export function findApproximateOccurrences(
  keys: string[],
  index: TransliterationIndex,
): Occurrence[] {
  const candidates = keys
    .filter(key => getMaxErrorCount(key) > 0)
    .flatMap(key => listCandidates(key, index));
  return selectBestCandidates(candidates)
    .flatMap(candidate => matchCandidate(candidate, index.recited) ?? [])
    .sort((first, second) => first.errorCount - second.errorCount || first.start - second.start);
}
