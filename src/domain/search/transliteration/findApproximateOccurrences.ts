import findApproximateMatches from 'approx-string-match';

import { listIntegers } from '../listIntegers';
import { hasBoundary } from '../phrase/boundaries';
import type { Occurrence, PhraseIndex } from '../phrase/types';
import { listConsonantTrigrams } from './consonantTrigrams';
import type { TransliterationIndex } from './types';

const BLOCK_LENGTH = 16;
const MAX_CANDIDATE_COUNT = 32;
/** Relative to the block with the most trigrams. */
const MIN_TRIGRAM_RATIO = 0.6;
/** A key has no error allowance for its first letters, because short German words would match. */
const EXACT_KEY_LENGTH = 4;
const MAX_ERROR_RATIO = 0.25;

interface Candidates {
  key: string;
  /** The blocks of the text in which the key may start, the most likely first. */
  blockIndexes: number[];
  /** The share of the key's trigrams that the first block has. */
  coverage: number;
}

function findCandidates(key: string, index: TransliterationIndex): Candidates {
  const trigrams = listConsonantTrigrams(key);
  const countByBlock = new Map<number, number>();
  let maxCount = 0;
  for (const trigram of trigrams) {
    index.offsetsByTrigram[trigram.letters]?.forEach(offset => {
      const blockIndex = Math.floor((offset - trigram.offset) / BLOCK_LENGTH);
      const count = (countByBlock.get(blockIndex) ?? 0) + 1;
      countByBlock.set(blockIndex, count);
      if (count > maxCount) maxCount = count;
    });
  }

  const blocks: { blockIndex: number; count: number }[] = [];
  countByBlock.forEach((count, blockIndex) => {
    if (count >= maxCount * MIN_TRIGRAM_RATIO) blocks.push({ blockIndex, count });
  });
  blocks.sort((first, second) => second.count - first.count);
  return {
    key,
    blockIndexes: blocks.slice(0, MAX_CANDIDATE_COUNT).map(block => block.blockIndex),
    coverage: maxCount / Math.max(1, trigrams.length),
  };
}

/** The edits of a match can extend it into the previous word or verse. */
function alignToWordStart(index: PhraseIndex, start: number, errorCount: number): number {
  const offsets = listIntegers(start, start + errorCount);
  return offsets.find(offset => hasBoundary(index, offset, 'wordStart')) ?? start;
}

/** Finds the passages with the smallest edit distance to the most promising of `keys`. */
export function findApproximateOccurrences(
  keys: string[],
  index: TransliterationIndex,
): Occurrence[] {
  const [candidates] = keys
    .map(key => findCandidates(key, index))
    .sort((first, second) => second.coverage - first.coverage);
  if (!candidates) return [];

  const { key, blockIndexes } = candidates;
  const maxErrors = Math.floor((key.length - EXACT_KEY_LENGTH) * MAX_ERROR_RATIO);
  if (maxErrors < 1) return [];

  const occurrences = blockIndexes.flatMap(blockIndex => {
    const windowStart = Math.max(0, blockIndex * BLOCK_LENGTH - maxErrors);
    const windowEnd = (blockIndex + 1) * BLOCK_LENGTH + key.length + maxErrors;
    const window = index.recited.text.slice(windowStart, windowEnd);
    return findApproximateMatches(window, key, maxErrors)
      .slice(0, 1)
      .map(({ start, end, errors }) => ({
        index: index.recited,
        start: alignToWordStart(index.recited, windowStart + start, errors),
        end: windowStart + end,
        errors,
      }));
  });
  return occurrences.sort(
    (first, second) => first.errors - second.errors || first.start - second.start,
  );
}
