import { getElementAt } from '@/domain/getElementAt';

import { readQuranWords } from '../sources/quranWords';
import { compileLexicon } from './compileLexicon';

const verses = readQuranWords();
const { lemmas, lemmaIndexesByVerse } = compileLexicon(verses);
const lemmasByVerse = lemmaIndexesByVerse.map(indexes =>
  indexes.map(index => getElementAt(lemmas, index)),
);

function getVerseLemmas(surah: number, ayah: number) {
  const verseIndex = verses.findIndex(verse => verse.surah === surah && verse.ayah === ayah);
  return getElementAt(lemmasByVerse, verseIndex);
}

describe('content/lexicon', () => {
  it('has a lemma for each of the 77,429 words', () => {
    expect(lemmasByVerse.flat()).toHaveLength(77429);
  });

  it.each([
    ['صبر', 103],
    ['رحم', 339],
  ])('assigns the root %s to %i words', (root, expectedCount) => {
    expect(lemmasByVerse.flat().filter(lemma => lemma.root === root)).toHaveLength(expectedCount);
  });

  it('assigns the roots of the basmala', () => {
    expect(getVerseLemmas(1, 1).map(lemma => lemma.root)).toEqual(['سمو', 'ءله', 'رحم', 'رحم']);
  });

  it.each([
    [2, 181, 'wissend'],
    [8, 6, 'schauen'],
    [13, 37, 'Beschützer'],
    [37, 130, 'Ilyas'],
  ])('aligns the last word of %i:%i, a verse with a two-part word', (surah, ayah, meaning) => {
    expect(getVerseLemmas(surah, ayah).at(-1)?.meanings[0]).toBe(meaning);
  });

  it('assigns no root to a particle', () => {
    expect(lemmas.filter(lemma => lemma.partOfSpeech === 'particle' && lemma.root)).toEqual([]);
  });
});
