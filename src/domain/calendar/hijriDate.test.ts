import { convertToHijriDate } from './hijriDate';

it.each([
  ['2024-07-07', 0, { year: 1446, month: 1, day: 1 }],
  ['2025-03-01', 0, { year: 1446, month: 9, day: 1 }],
  ['2025-03-01', 1, { year: 1446, month: 9, day: 2 }],
  ['2025-03-01', -1, { year: 1446, month: 8, day: 29 }],
])('converts %s with an offset of %i days', (isoDate, offsetDays, expectedDate) => {
  expect(convertToHijriDate(isoDate, offsetDays)).toEqual(expectedDate);
});

it.each([
  ['1925-01-01', 1343],
  ['2076-12-31', 1500],
])('converts %s, at the edge of the tables', (isoDate, expectedYear) => {
  expect(convertToHijriDate(isoDate, 0).year).toBe(expectedYear);
});

it.each(['1924-12-31', '2077-01-01'])('returns null for %s, outside the tables', isoDate => {
  expect(convertToHijriDate(isoDate, 0)).toBeNull();
});
