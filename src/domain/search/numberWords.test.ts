import { parseCardinal, parseOrdinal, spellNumber } from './numberWords';

it.each([
  ['eins', 1],
  ['fuenf', 5],
  ['sechzehn', 16],
  ['einunddreißig', 31],
  ['hundert', 100],
  ['hunderteins', 101],
  ['zweihundertsechsundachtzig', 286],
  ['ein', null],
  ['-', null],
])('reads the cardinal "%s" as %s', (word, expected) => {
  expect(parseCardinal(word)).toBe(expected);
});

it.each([
  ['erste', 1],
  ['dritten', 3],
  ['sechster', 6],
  ['siebente', 7],
  ['achte', 8],
  ['dreißigste', 30],
  ['hundertste', 100],
  ['hundertvierzehnte', 114],
  ['zwei', null],
  ['schönste', null],
])('reads the ordinal "%s" as %s', (word, expected) => {
  expect(parseOrdinal(word)).toBe(expected);
});

it.each([
  [99, 'neunundneunzig'],
  [1000, 'tausend'],
  [0, null],
  [400, null],
])('spells %i as %s', (value, expected) => {
  expect(spellNumber(value)).toBe(expected);
});
