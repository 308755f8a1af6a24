import fc from 'fast-check';

import { TRANSLATIONS } from '@/domain/quran/types';

import { listSurahs, listVerses } from './quran';
import { getSnippet, searchQuran } from './search';

const INDEX_NAMES = ['names', 'keywords', 'transliteration', 'arabic'];

function listLoadedIndexes(query) {
  const loadedNames = [];
  jest.resetModules();
  for (const name of INDEX_NAMES) {
    const modulePath = `./generated/search/${name}.json`;
    jest.doMock(modulePath, () => {
      loadedNames.push(name);
      return jest.requireActual(modulePath);
    });
  }
  require('./search').searchQuran(query, 'bubenheim');
  return loadedNames;
}

it.each(['', ' a ', '(', '\\'])('reports "%s" as too short', query => {
  expect(searchQuran(query, 'bubenheim')).toEqual({ status: 'tooShort' });
});

it.each([
  [200, 'complete'],
  [201, 'tooLong'],
  [10_000, 'tooLong'],
])('reports a query of %i characters as %s', (length, status) => {
  expect(searchQuran('x'.repeat(length), 'bubenheim').status).toBe(status);
});

it.each(['.*', '((', '\\\\', '🙂', 'constructor'])('finds nothing for "%s"', query => {
  expect(searchQuran(query, 'bubenheim')).toEqual({ status: 'complete', results: [] });
});

it.each(['Allah', 'الله', 'alladhina', '2:1-286', 'Licht'])('caps "%s" at 50 results', query => {
  expect(searchQuran(query, 'bubenheim').results).toHaveLength(50);
});

it.each(['s-b-r', 'ṣ b r', 'ص ب ر'])('finds the root "%s"', query => {
  expect(searchQuran(query, 'bubenheim').results).toMatchObject([
    { matchType: 'root', root: { letters: 'صبر', occurrenceCount: 103 } },
  ]);
});

describe('properties', () => {
  const PARAMETERS = { seed: 6236, numRuns: 400 };
  const translations = fc.constantFrom(...TRANSLATIONS);
  const queryParts = fc.constantFrom(
    ...'Sure Vers Baqara al- ff. bis 0 2 300 : , - ( \\ s ṣ ß İ ’ ص ال ـ \u064E 🙂'.split(' '),
    ' ',
  );
  const arbitraryQueries = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.string({ unit: queryParts }),
  );
  const verses = listSurahs().flatMap(surah => listVerses(surah.number));
  const verseExcerpts = fc
    .record({
      verse: fc.nat(verses.length - 1).map(verseIndex => verses[verseIndex]),
      field: fc.constantFrom('textGerman', 'textGermanAbuRida', 'transliteration', 'textArabic'),
      start: fc.nat(40),
      length: fc.integer({ min: 2, max: 60 }),
    })
    .map(({ verse, field, start, length }) => verse[field].slice(start, start + length));

  function assertSnippets(checkSnippet) {
    const property = fc.property(verseExcerpts, translations, (query, translation) => {
      const { results = [] } = searchQuran(query, translation);
      for (const result of results) {
        if (['reference', 'root'].includes(result.matchType)) continue;
        checkSnippet(getSnippet(result, translation));
      }
    });
    fc.assert(property, PARAMETERS);
  }

  it('never throws', () => {
    const property = fc.property(arbitraryQueries, translations, (query, translation) => {
      expect(() => searchQuran(query, translation)).not.toThrow();
    });

    fc.assert(property, { ...PARAMETERS, numRuns: 2000 });
  });

  it('has a highlight inside the snippet of every text match', () => {
    assertSnippets(({ segments }) => {
      expect(segments.some(segment => segment.isHighlighted)).toBe(true);
    });
  });

  it('never splits a word between segments', () => {
    assertSnippets(({ segments }) => {
      expect(segments.map(segment => segment.text).join('|')).not.toMatch(
        /[\p{L}\p{M}]\|[\p{L}\p{M}]/u,
      );
    });
  });
});

it.each([
  ['', []],
  ['2:255', []],
  ['s-b-r', []],
  ['Baqara 255', ['names']],
  ['Thronvers', ['names']],
  ['Geduld', ['names', 'keywords']],
  ['رب العالمين', ['names', 'arabic']],
])('loads only the indexes that "%s" needs', (query, expected) => {
  expect(listLoadedIndexes(query)).toEqual(expected);
});
