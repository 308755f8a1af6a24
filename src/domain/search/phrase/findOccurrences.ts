import { listOffsets } from '../listOffsets';
import { countBoundaries, hasBoundary } from './boundaries';
import type { Occurrence, PhraseIndex } from './types';

const CASE_VOWELS = ['a', 'i', 'u'];

/** A transliteration omits the last word's case ending: "bismillah" for "bismi llāhi". */
function isWordEnd(index: PhraseIndex, offset: number): boolean {
  if (hasBoundary(index, offset, 'wordEnd')) return true;
  if (!CASE_VOWELS.includes(index.text.charAt(offset))) return false;
  if (hasBoundary(index, offset + 1, 'wordEnd')) return true;
  return index.text[offset + 1] === 'n' && hasBoundary(index, offset + 2, 'wordEnd');
}

/** Finds `key` at word starts, then at stem starts. A half-typed key may end anywhere. */
export function findOccurrences(key: string, index: PhraseIndex): Occurrence[] {
  const offsets = listOffsets(index.text, key);
  const wordStarts = offsets.filter(offset => hasBoundary(index, offset, 'wordStart'));
  const stemStarts = offsets.filter(offset => hasBoundary(index, offset, 'stemStart'));
  return [...wordStarts, ...stemStarts].map(start => {
    const end = start + key.length;
    return { index, start, end, isWholeWord: isWordEnd(index, end) };
  });
}

export function countInnerWordEnds({ index, start, end }: Occurrence): number {
  // The previous word can end after the first letter, which both words share.
  return countBoundaries(index, start + 2, end, 'wordEnd');
}

/** Puts whole words first, and among them those that are spaced like `query`. */
export function rankOccurrences(occurrences: Occurrence[], query: string): Occurrence[] {
  const spaceCount = query.split(' ').length - 1;
  const wholeWords = occurrences.filter(occurrence => occurrence.isWholeWord);
  const equallySpaced = wholeWords.filter(
    occurrence => countInnerWordEnds(occurrence) === spaceCount,
  );
  return [...new Set([...equallySpaced, ...wholeWords, ...occurrences])];
}
