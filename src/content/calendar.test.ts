import { getDailyHadith, getDailyVerse } from './calendar';
import { getDua } from './duas';
import { getTafsirNote } from './tafsir';

const leapYearDates = Array.from({ length: 366 }, (_, index) =>
  new Date(Date.UTC(2028, 0, index + 1)).toISOString().slice(0, 10),
);
const dailyVerses = leapYearDates.map(getDailyVerse);

it('has 366 different verses', () => {
  expect(new Set(dailyVerses.map(({ surah, ayah }) => `${surah}:${ayah}`)).size).toBe(366);
});

it('has 366 different hadith', () => {
  expect(new Set(leapYearDates.map(date => getDailyHadith(date).id)).size).toBe(366);
});

it.each(['2027-01-09', '2041-01-09'])('repeats every year, as on %s', date => {
  expect(getDailyVerse(date)).toMatchObject({ surah: 94, ayah: 6, date });
});

it("names the note and source of each verse's passage", () => {
  const notes = dailyVerses.map(getTafsirNote);

  expect(dailyVerses).toMatchObject(
    notes.map(({ id, sourceName }) => ({ tafsirNoteId: id, sourceName })),
  );
});

it('uses at least 30 closing duas', () => {
  expect(new Set(dailyVerses.map(verse => verse.closingDuaId)).size).toBeGreaterThanOrEqual(30);
});

it('uses no premium closing dua', () => {
  expect(dailyVerses.filter(verse => getDua(verse.closingDuaId).premium)).toEqual([]);
});
