import { listOffsets } from '../listOffsets';
import { hasBoundary } from './boundaries';
import type { Occurrence, PhraseIndex } from './types';

/** Finds `key` at the start of a word or stem. It may end anywhere, as a half-typed word does. */
export function findOccurrences(key: string, index: PhraseIndex): Occurrence[] {
  return listOffsets(index.text, key)
    .filter(
      start => hasBoundary(index, start, 'wordStart') || hasBoundary(index, start, 'stemStart'),
    )
    .map(start => ({ index, start, end: start + key.length }));
}

export function endsAtWordEnd({ index, end }: Occurrence): boolean {
  return hasBoundary(index, end, 'wordEnd');
}

/** Puts whole words first, then stems, then word prefixes, and keeps the order within each. */
export function rankOccurrences(occurrences: Occurrence[]): Occurrence[] {
  return occurrences
    .map(occurrence => {
      const startsAtWordStart = hasBoundary(occurrence.index, occurrence.start, 'wordStart');
      return {
        occurrence,
        score: 2 * Number(endsAtWordEnd(occurrence)) + Number(startsAtWordStart),
      };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ occurrence }) => occurrence);
}
