import { listSurahs, listVerses } from '@/content/quran';

import { compileCare } from './compileCare';

const VERSES = listSurahs().flatMap(surah => listVerses(surah.number));

describe('compileCare', () => {
  it('folds phrases like queries', () => {
    expect(compileCare(VERSES).ruling.phrases).toContainEqual([[[' gultig ', ' ungultig ']]]);
  });

  it.each([
    [
      93,
      3,
      'content/care/crisis.yaml: record 1, field verses.0: verse does not exist (value "93:3")',
    ],
    [
      26,
      80,
      'content/care/situations.yaml: record 5, field verses.0: verse does not exist (value "26:80")',
    ],
  ])(
    'names the file, record and field when %i:%i does not exist',
    (surah, ayah, expectedMessage) => {
      const otherVerses = VERSES.filter(verse => verse.surah !== surah || verse.ayah !== ayah);

      expect(() => compileCare(otherVerses)).toThrow(expectedMessage);
    },
  );
});
