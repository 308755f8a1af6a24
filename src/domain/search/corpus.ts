import { getElementAt } from '../getElementAt';
import type { Corpus } from './types';

export function getVerseText({ text, verseOffsets }: Corpus, verseIndex: number): string {
  return text.slice(verseOffsets[verseIndex], verseOffsets[verseIndex + 1]);
}

/** Finds the verse that contains `offset`, by binary search. */
export function findVerseIndex({ verseOffsets }: Corpus, offset: number): number {
  let low = 0;
  let high = verseOffsets.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getElementAt(verseOffsets, middle) <= offset) low = middle;
    else high = middle;
  }
  return low;
}

export function listVersesContaining({ text, verseOffsets }: Corpus, substring: string): number[] {
  const verseIndexes: number[] = [];
  let offset = text.indexOf(substring);
  for (let verseIndex = 0; offset >= 0; verseIndex++) {
    const verseEnd = verseOffsets[verseIndex + 1] ?? text.length;
    if (offset >= verseEnd) continue;
    verseIndexes.push(verseIndex);
    offset = text.indexOf(substring, verseEnd);
  }
  return verseIndexes;
}
