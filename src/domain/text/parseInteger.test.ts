import { parseInteger } from './parseInteger';

it.each([
  ['255', 255],
  [' 007 ', 7],
  ['+ 3', 3],
  ['-3', -3],
  ['\u22123', -3],
  ['1.000', 1000],
  ['٢٥٥', 255],
  ['۲۵۵', 255],
])('parses "%s" as %i', (text, expectedNumber) => {
  expect(parseInteger(text)).toBe(expectedNumber);
});

it.each(['', ' ', '-', '1,5', '1.5', '0.500', '1e3', '0x10', '2 55', 'drei'])(
  'rejects "%s"',
  text => {
    expect(parseInteger(text)).toBeNull();
  },
);
