import { getElementAt } from '@/domain/getElementAt';
import type { Lemma, Root } from '@/domain/lexicon/types';
import { encodeWordLocation } from '@/domain/lexicon/wordLocation';

import { compileLexicon } from './lexicon/compileLexicon';
import { groupBySurah } from './quran/compileQuran';
import type { VerseWords } from './sources/quranWords';

interface WordData {
  roots: Root[];
  lemmas: Lemma[];
  /** Indexed by surah, verse and word. */
  lemmaIndexesBySurah: number[][][];
  /** The encoded word locations of each lemma. Empty for a lemma without a root. */
  locationsByLemma: number[][];
  rootsByVerse: string[][];
}

/** Arranges the lexicon in the units that the app loads separately. */
export function compileWordData(verseWords: VerseWords[]): WordData {
  const lexicon = compileLexicon(verseWords);
  const verses = verseWords.map(({ surah, ayah }, verseIndex) => ({
    surah,
    ayah,
    lemmaIndexes: getElementAt(lexicon.lemmaIndexesByVerse, verseIndex),
  }));

  const locations = lexicon.lemmas.map((): number[] => []);
  for (const { surah, ayah, lemmaIndexes } of verses) {
    lemmaIndexes.forEach((lemmaIndex, wordIndex) => {
      const location = encodeWordLocation({ surah, ayah, position: wordIndex + 1 });
      getElementAt(locations, lemmaIndex).push(location);
    });
  }

  const lemmas = lexicon.lemmas.map((lemma, index) => ({
    ...lemma,
    index,
    occurrenceCount: getElementAt(locations, index).length,
  }));
  const roots = lexicon.roots.map(root => ({
    ...root,
    occurrenceCount: lemmas
      .filter(lemma => lemma.root === root.letters)
      .reduce((sum, lemma) => sum + lemma.occurrenceCount, 0),
  }));

  return {
    roots,
    lemmas,
    lemmaIndexesBySurah: groupBySurah(verses).map(surahVerses =>
      surahVerses.map(verse => verse.lemmaIndexes),
    ),
    locationsByLemma: lemmas.map(({ root, index }) => (root ? getElementAt(locations, index) : [])),
    rootsByVerse: verses.map(({ lemmaIndexes }) => [
      ...new Set(lemmaIndexes.flatMap(index => getElementAt(lemmas, index).root ?? [])),
    ]),
  };
}
