import { foldText } from './foldText';

it.each([
  ['Gläubige', 'glaubige'],
  ['Glaeubige', 'glaubige'],
  ['daß', 'dass'],
  ['Fir’aun', 'firaun'],
  ['İhlâs', 'ihlas'],
  ['  (Sure 2, Vers 5) ', 'sure 2 vers 5'],
])('folds "%s" to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
