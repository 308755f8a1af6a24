import { bindSignsToWords, isWordInRange, splitArabicWords } from './arabicWords';

const SECTION_SIGN = '\u06DE';
const PAUSE_SIGN = '\u06DA';
const PROSTRATION_SIGN = '\u06E9';
const TEXT = `${SECTION_SIGN} a ${PAUSE_SIGN} b ${PROSTRATION_SIGN}`;

it('allows no line break between a sign and its word', () => {
  expect(bindSignsToWords(TEXT).split(' ')).toEqual([
    `${SECTION_SIGN}\u00A0a\u00A0${PAUSE_SIGN}`,
    `b\u00A0${PROSTRATION_SIGN}`,
  ]);
});

it('counts no sign as a word', () => {
  expect(splitArabicWords({ surah: 1, ayah: 1, textArabic: TEXT })).toEqual([
    {
      position: 1,
      text: 'a',
      leadingSign: `${SECTION_SIGN}\u00A0`,
      trailingSign: `\u00A0${PAUSE_SIGN}`,
    },
    { position: 2, text: 'b', leadingSign: '', trailingSign: `\u00A0${PROSTRATION_SIGN}` },
  ]);
});

it('counts the two-part name in 37:130 as one word', () => {
  const words = splitArabicWords({ surah: 37, ayah: 130, textArabic: 'a b c d' });

  expect(words.map(word => word.text)).toEqual(['a', 'b', 'c d']);
});

it.each([
  [{ wordFrom: 2, wordTo: 3 }, [2, 3]],
  [{ wordFrom: 3 }, [3, 4]],
  [{ wordTo: 2 }, [1, 2]],
  [{}, []],
])('selects for the range %j the positions %j', (range, expectedPositions) => {
  expect([1, 2, 3, 4].filter(position => isWordInRange(position, range))).toEqual(
    expectedPositions,
  );
});
