import { listSurahs, listVerses } from './quran';
import {
  getNextTafsirNote,
  getPreviousTafsirNote,
  getSurahIntroduction,
  getTafsirNote,
} from './tafsir';

it('has a note with a source for every verse', () => {
  const verses = listSurahs().flatMap(surah => listVerses(surah.number));

  const explainedVerses = verses.filter(({ surah, ayah }) => {
    const note = getTafsirNote({ surah, ayah });
    return note.surah === surah && note.ayahFrom <= ayah && ayah <= note.ayahTo && note.sourceName;
  });

  expect(explainedVerses.length).toBe(6236);
});

it('has a different introduction for every surah', () => {
  const texts = listSurahs().map(surah => getSurahIntroduction(surah.number).textGerman);

  expect(new Set(texts).size).toBe(114);
});

describe('paging', () => {
  it.each([
    [
      { surah: 94, ayah: 4 },
      { surah: 94, ayahFrom: 5 },
    ],
    [
      { surah: 94, ayah: 8 },
      { surah: 95, ayahFrom: 1 },
    ],
  ])('goes forward from %j to %j', (reference, expectedNote) => {
    expect(getNextTafsirNote(getTafsirNote(reference))).toMatchObject(expectedNote);
  });

  it.each([
    [
      { surah: 94, ayah: 5 },
      { surah: 94, ayahTo: 4 },
    ],
    [
      { surah: 94, ayah: 1 },
      { surah: 93, ayahTo: 11 },
    ],
  ])('goes back from %j to %j', (reference, expectedNote) => {
    expect(getPreviousTafsirNote(getTafsirNote(reference))).toMatchObject(expectedNote);
  });

  it('has no note before the first', () => {
    expect(getPreviousTafsirNote(getTafsirNote({ surah: 1, ayah: 1 }))).toBeNull();
  });

  it('has no note after the last', () => {
    expect(getNextTafsirNote(getTafsirNote({ surah: 114, ayah: 6 }))).toBeNull();
  });
});
