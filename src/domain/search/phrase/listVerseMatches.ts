import { getElementAt } from '../../getElementAt';
import { findVerseIndex } from '../corpus';
import { listIntegers } from '../listIntegers';
import { MAX_RESULT_COUNT, type TextMatch } from '../types';
import { countBoundaries } from './boundaries';
import type { Occurrence } from './types';

/**
 * Adjacent words can share a letter, since doubled letters are collapsed. The first word is
 * therefore found by the word starts, and the last one by the word ends.
 */
function listCoveredWords({ index, start, end }: Occurrence, verseIndex: number): number[] {
  const verseStart = getElementAt(index.verseOffsets, verseIndex);
  const verseEnd = getElementAt(index.verseOffsets, verseIndex + 1);
  const firstIndex = countBoundaries(index, verseStart + 1, start + 1, 'wordStart');
  const lastIndex = countBoundaries(index, verseStart + 1, Math.min(end, verseEnd), 'wordEnd');
  return listIntegers(firstIndex, lastIndex);
}

/** Returns the first occurrence in each verse. One that spans verses counts for its first verse. */
export function listVerseMatches(
  occurrences: Occurrence[],
  source: 'transliteration' | 'arabic',
): TextMatch[] {
  const matches = new Map<number, TextMatch>();
  for (const occurrence of occurrences) {
    if (matches.size === MAX_RESULT_COUNT) break;
    const verseIndex = findVerseIndex(occurrence.index, occurrence.start);
    if (matches.has(verseIndex)) continue;
    matches.set(verseIndex, {
      matchType: source,
      source,
      verseIndex,
      wordIndexes: listCoveredWords(occurrence, verseIndex),
      isWholeWord: occurrence.isWholeWord,
    });
  }
  return [...matches.values()];
}
