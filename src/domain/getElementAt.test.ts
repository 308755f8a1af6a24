import { getElementAt } from './getElementAt';

it('returns a falsy element', () => {
  expect(getElementAt([1, 0], 1)).toBe(0);
});

it.each([-1, 2])('throws for the index %i', index => {
  expect(() => getElementAt([1, 0], index)).toThrow(
    `index ${index} is out of range for 2 elements`,
  );
});
