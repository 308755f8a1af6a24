import { formatAyahRange, parseVerseKey } from './verseReference';

it('parses a verse key', () => {
  expect(parseVerseKey('2:255')).toEqual({ surah: 2, ayah: 255 });
});

it.each(['', '2', '2:', '2:255:1', '-2:255', 'musa-ease'])('rejects the verse key "%s"', key => {
  expect(parseVerseKey(key)).toBeNull();
});

it.each([
  [5, 5, '5'],
  [5, 6, '5–6'],
])('formats the range %i to %i as %s', (ayahFrom, ayahTo, expectedText) => {
  expect(formatAyahRange(ayahFrom, ayahTo)).toBe(expectedText);
});
