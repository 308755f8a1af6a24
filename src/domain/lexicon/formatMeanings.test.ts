import { formatMeanings } from './formatMeanings';

it.each([
  [['Geduld', 'Standhaftigkeit'], 'Geduld, Standhaftigkeit'],
  [['was', 'das, was'], 'was; das, was'],
])('joins %j to "%s"', (meanings, expectedText) => {
  expect(formatMeanings({ meanings })).toBe(expectedText);
});
