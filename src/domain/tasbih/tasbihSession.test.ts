import { parseTarget } from './tasbihSession';

it.each([
  ['1', 1],
  [' 100 ', 100],
  ['1.000', 1000],
  ['٣٣', 33],
  ['10000', 10_000],
])('parses the target %j as %i', (text, expected) => {
  expect(parseTarget(text)).toBe(expected);
});

it.each(['', '0', '-33', '3,5', '10001', 'viele'])('rejects the target %j', text => {
  expect(parseTarget(text)).toBeNull();
});
