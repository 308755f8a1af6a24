import { transliterateRoot } from '@/domain/lexicon/rootLetters';
import { decodeWordLocation } from '@/domain/lexicon/wordLocation';
import { splitArabicWords } from '@/domain/quran/arabicWords';

import { findRoot, listOccurrences, listVerseLemmas, listWordFamily } from './lexicon';
import { getVerse, listSurahs, listVerses } from './quran';

it('has a German meaning for every word', () => {
  const verses = listSurahs().flatMap(surah => listVerses(surah.number));

  const meaningCounts = verses.map(
    verse => listVerseLemmas(verse).filter(lemma => lemma.meanings[0]).length,
  );

  expect(meaningCounts).toEqual(verses.map(verse => splitArabicWords(verse).length));
});

it.each([
  ['صبر', 103],
  ['رحم', 339],
])('counts and lists the root %s %i times', (letters, expectedCount) => {
  const root = findRoot(letters);

  expect(root.occurrenceCount).toBe(expectedCount);
  expect(listOccurrences(listWordFamily(root))).toHaveLength(expectedCount);
});

it('lists occurrences in mushaf order', () => {
  const occurrences = listOccurrences(listWordFamily(findRoot('رحم')));

  expect(occurrences.slice(0, 3).map(decodeWordLocation)).toEqual([
    { surah: 1, ayah: 1, position: 3 },
    { surah: 1, ayah: 1, position: 4 },
    { surah: 1, ayah: 3, position: 1 },
  ]);
});

it('lists the most frequent member of a word family first', () => {
  expect(listWordFamily(findRoot('قول'))[0].transliteration).toBe('qāla');
});

it('indexes each root of 1:1 once', () => {
  const { rootsIndex } = getVerse({ surah: 1, ayah: 1 });

  expect(rootsIndex.map(transliterateRoot)).toEqual(['s-m-w', '’-l-h', 'r-ḥ-m']);
});

it.each([
  [2, 181, 'wissend'],
  [8, 6, 'schauen'],
  [13, 37, 'Beschützer'],
  [37, 130, 'Ilyas'],
])('gives the last displayed word of %i:%i its own meaning', (surah, ayah, expectedMeaning) => {
  const verse = getVerse({ surah, ayah });
  const { position } = splitArabicWords(verse).at(-1);

  expect(listVerseLemmas(verse)[position - 1].meanings[0]).toBe(expectedMeaning);
});

it('gives a particle no root', () => {
  expect(listVerseLemmas({ surah: 94, ayah: 6 })[0]).toMatchObject({
    partOfSpeech: 'particle',
    root: null,
  });
});
