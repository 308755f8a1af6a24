import { getElementAt } from '@/domain/getElementAt';
import type { Lemma, Root } from '@/domain/lexicon/types';
import type { VerseReference } from '@/domain/quran/types';

import { loaders } from './generated/words';
import { loadChunk } from './loadChunk';

function listLemmas(): Lemma[] {
  return require('./generated/lemmas.json');
}

export function listRoots(): Root[] {
  return require('./generated/roots.json');
}

export function findRoot(letters: string): Root | undefined {
  return listRoots().find(root => root.letters === letters);
}

/** Returns the lemma of each word of a verse, in word order. */
export function listVerseLemmas({ surah, ayah }: VerseReference): Lemma[] {
  const lemmaIndexes = getElementAt(loadChunk<number[][]>(loaders, surah), ayah - 1);
  const lemmas = listLemmas();
  return lemmaIndexes.map(index => getElementAt(lemmas, index));
}

/** Returns the lemmas of a root, the most frequent first. */
export function listWordFamily(root: Root): Lemma[] {
  return listLemmas()
    .filter(lemma => lemma.root === root.letters)
    .sort((first, second) => second.occurrenceCount - first.occurrenceCount);
}

/** Returns the encoded word locations of the lemmas, in mushaf order. */
export function listOccurrences(lemmas: Lemma[]): number[] {
  const locationsByLemma: number[][] = require('./generated/occurrences.json');
  return lemmas
    .flatMap(lemma => getElementAt(locationsByLemma, lemma.index))
    .sort((first, second) => first - second);
}
