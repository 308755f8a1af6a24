import { findOccurrences, rankOccurrences } from '../phrase/findOccurrences';
import { listVerseMatches } from '../phrase/listVerseMatches';
import type { PhraseIndex } from '../phrase/types';
import { MIN_QUERY_LENGTH, type TextMatch } from '../types';
import { createKeyboardKey, createSkeletonKey } from './arabicKeys';

const MIN_SKELETON_LENGTH = 3;

export interface ArabicIndex {
  keyboard: PhraseIndex;
  skeleton: PhraseIndex;
}

export function searchArabic(query: string, index: ArabicIndex): TextMatch[] {
  const keyboardKey = createKeyboardKey(query);
  if (keyboardKey.length < MIN_QUERY_LENGTH) return [];

  const exactOccurrences = findOccurrences(keyboardKey, index.keyboard);
  const skeletonKey = createSkeletonKey(query);
  const needsSkeleton = exactOccurrences.length === 0 && skeletonKey.length >= MIN_SKELETON_LENGTH;
  const occurrences = needsSkeleton
    ? findOccurrences(skeletonKey, index.skeleton)
    : exactOccurrences;
  return listVerseMatches(rankOccurrences(occurrences, query), 'arabic');
}
