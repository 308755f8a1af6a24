import { listSurahs, listVerses } from '@/content/quran';
import { countBoundaries } from '@/domain/search/phrase/boundaries';

import { buildArabicIndex } from './buildArabicIndex';
import { buildPhraseIndex } from './buildPhraseIndex';
import { buildTransliterationIndex } from './buildTransliterationIndex';

it('marks word starts, stem starts, word ends and verse offsets', () => {
  expect(buildPhraseIndex([['abc', 'de'], ['fg']], ['a'])).toEqual({
    text: 'abcdefg',
    boundaries: '12050504',
    verseOffsets: [0, 5, 7],
  });
});

// Highlights count boundaries, so two words on one offset would shift them.
it.each([
  ['Arabic', buildArabicIndex, ['keyboard', 'skeleton']],
  ['transliteration', buildTransliterationIndex, ['isolated', 'recited']],
])(
  'gives each of the 77,429 words its own boundaries in the %s indexes',
  (_, buildIndex, names) => {
    const indexes = buildIndex(listSurahs().flatMap(surah => listVerses(surah.number)));

    const counts = names.flatMap(name =>
      ['wordStart', 'wordEnd'].map(boundary =>
        countBoundaries(indexes[name], 0, indexes[name].boundaries.length, boundary),
      ),
    );

    expect(counts).toEqual([77_429, 77_429, 77_429, 77_429]);
  },
);
