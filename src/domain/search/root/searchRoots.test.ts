import { searchRoots } from './searchRoots';

const ROOTS = [
  { letters: 'سكر', occurrenceCount: 7 },
  { letters: 'شكر', occurrenceCount: 75 },
  { letters: 'ءلم', occurrenceCount: 75 },
  { letters: 'علم', occurrenceCount: 854 },
  { letters: 'عصر', occurrenceCount: 5 },
];

function listRootLetters(query) {
  return searchRoots(query, () => ROOTS).map(root => root.letters);
}

it.each(['sh-k-r', 'Sch K R', 'š.k.r', 'ش ك ر', 'Wurzel sh-k-r'])(
  'reads "%s" as one root',
  query => {
    expect(listRootLetters(query)).toEqual(['شكر']);
  },
);

it('lists every root that plain letters could mean, the most frequent first', () => {
  expect(listRootLetters('a-l-m')).toEqual(['علم', 'ءلم']);
});

it('puts the root that is spelled as typed before a more frequent one', () => {
  expect(listRootLetters('s-k-r')).toEqual(['سكر', 'شكر']);
});

it('completes a half-typed root', () => {
  expect(listRootLetters('sh-k-')).toEqual(['شكر']);
});

it.each(['shkr', 's-', '3:9'])('does not take "%s" for a root', query => {
  expect(listRootLetters(query)).toEqual([]);
});
