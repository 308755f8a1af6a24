import { buildSnippet } from './buildSnippet';

const LONG_TEXT = `${Array.from({ length: 60 }, (_, index) => index).join(' ')}.`;

function formatSnippet(verse, source, wordIndexes) {
  const { segments } = buildSnippet(verse, { source, wordIndexes }, 'bubenheim');
  return segments.map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text)).join('');
}

it.each([
  ['its start without a match', [], /^0 1 .* 19 …$/],
  ['four words before a match', [30], /^… 26 27 28 29 \[30\] .* 45 …$/],
  ['its end for a match in the last word', [59], /^… 40 .* \[59\]\.$/],
  ['the part with the most matches', [1, 40, 42], /^… 36 .* \[40\] 41 \[42\] /],
])('excerpts a long verse at %s', (_, wordIndexes, expected) => {
  expect(formatSnippet({ textGerman: LONG_TEXT }, 'bubenheim', wordIndexes)).toMatch(expected);
});

it('joins adjacent words into one highlight and leaves the punctuation outside', () => {
  const verse = { textGerman: '„Geh zu Fir’aun!“' };

  expect(formatSnippet(verse, 'bubenheim', [1, 2])).toBe('„Geh [zu Fir’aun]!“');
});

it('does not count an Arabic pause sign as a word', () => {
  const verse = { surah: 2, ayah: 2, textArabic: 'لَا رَيْبَ ۛ فِيهِ' };

  expect(formatSnippet(verse, 'arabic', [2])).toBe('لَا رَيْبَ [فِيهِ]');
});
