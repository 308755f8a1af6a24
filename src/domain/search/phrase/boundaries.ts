import type { PhraseIndex } from './types';

/** The bits of a digit in `PhraseIndex.boundaries`. A stem starts after a particle or an article. */
export const BOUNDARY_FLAGS = { wordStart: 1, stemStart: 2, wordEnd: 4 };

type Boundary = keyof typeof BOUNDARY_FLAGS;

export function hasBoundary(index: PhraseIndex, offset: number, boundary: Boundary): boolean {
  return (Number(index.boundaries[offset]) & BOUNDARY_FLAGS[boundary]) !== 0;
}

/** `end` is exclusive. */
export function countBoundaries(
  index: PhraseIndex,
  start: number,
  end: number,
  boundary: Boundary,
): number {
  let count = 0;
  for (let offset = start; offset < end; offset++) {
    if (hasBoundary(index, offset, boundary)) count++;
  }
  return count;
}
