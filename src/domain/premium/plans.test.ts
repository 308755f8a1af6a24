import { formatMonthlyEquivalent } from './plans';

it.each([
  [24.99, 'EUR', '2,08\u00a0€'],
  [25, 'CHF', '2,08\u00a0CHF'],
  [4000, 'JPY', '333\u00a0¥'],
])('formats %d %s a year as %s a month', (amount, currency, expectedText) => {
  expect(formatMonthlyEquivalent({ amount, currency, period: 'year' })).toBe(expectedText);
});

it('returns no monthly equivalent for a monthly plan', () => {
  expect(formatMonthlyEquivalent({ amount: 2.99, currency: 'EUR', period: 'month' })).toBeNull();
});
