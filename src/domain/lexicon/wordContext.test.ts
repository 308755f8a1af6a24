import { getWordContext } from './wordContext';

const VERSE = { surah: 1, ayah: 1, textArabic: 'a b c d e f g' };
const GERMAN_TEXT = Array.from({ length: 70 }, (_, index) => index + 1).join(' ');

it.each([
  [1, { before: '', word: 'a', after: 'b c …' }],
  [3, { before: 'a b', word: 'c', after: 'd e …' }],
  [4, { before: '… b c', word: 'd', after: 'e f …' }],
  [7, { before: '… e f', word: 'g', after: '' }],
])('shows up to two neighbours on each side of word %i', (position, expectedContext) => {
  expect(getWordContext(VERSE, position, GERMAN_TEXT)).toMatchObject(expectedContext);
});

it.each([
  [1, /^1 .+ 24 …$/],
  [4, /^… 24 .+ 47 …$/],
  [7, /^… 47 .+ 70$/],
])('takes the German excerpt at the relative position of word %i', (position, pattern) => {
  expect(getWordContext(VERSE, position, GERMAN_TEXT).germanExcerpt).toMatch(pattern);
});

it('keeps a short translation whole', () => {
  expect(getWordContext(VERSE, 7, 'Ein kurzer Satz.').germanExcerpt).toBe('Ein kurzer Satz.');
});
