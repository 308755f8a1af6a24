import { canAccess } from './entitlement';

const PREMIUM_ITEM = { premium: true };
const CHECKED_AT = '2027-01-09T12:00:00.000Z';
const SUBSCRIBED = {
  premium: true,
  productId: 'versweise.premium.yearly',
  expiresAt: '2028-01-09T12:00:00.000Z',
  willRenew: true,
  checkedAt: CHECKED_AT,
};

describe.each([
  ['before the first check', null],
  ['without a subscription', { premium: false, checkedAt: CHECKED_AT }],
])('%s', (_description, entitlement) => {
  it('grants access to a free item', () => {
    expect(canAccess({ premium: false }, entitlement, new Date(CHECKED_AT))).toBe(true);
  });

  it('denies access to a premium item', () => {
    expect(canAccess(PREMIUM_ITEM, entitlement, new Date(CHECKED_AT))).toBe(false);
  });
});

describe('cache age', () => {
  it.each([
    ['at the time of the check', '2027-01-09T12:00:00.000Z'],
    ['at the end of day 7', '2027-01-16T12:00:00.000Z'],
    ['after the clock is corrected by 5 seconds', '2027-01-09T11:59:55.000Z'],
  ])('grants access %s', (_description, now) => {
    expect(canAccess(PREMIUM_ITEM, SUBSCRIBED, new Date(now))).toBe(true);
  });

  it.each([
    ['at the start of day 8', '2027-01-16T12:00:00.001Z'],
    ['when checkedAt is 2 minutes in the future', '2027-01-09T11:58:00.000Z'],
    ['when checkedAt is a year in the future', '2026-01-09T12:00:00.000Z'],
  ])('denies access %s', (_description, now) => {
    expect(canAccess(PREMIUM_ITEM, SUBSCRIBED, new Date(now))).toBe(false);
  });
});

describe('a period that ends two days after the check', () => {
  const expiresAt = '2027-01-11T12:00:00.000Z';

  it.each([
    { willRenew: false, now: '2027-01-11T11:59:59.999Z', expected: true },
    { willRenew: false, now: '2027-01-11T12:00:00.000Z', expected: false },
    { willRenew: true, now: '2027-01-16T12:00:00.000Z', expected: true },
    { willRenew: true, now: '2027-01-16T12:00:00.001Z', expected: false },
  ])('returns $expected at $now with willRenew $willRenew', ({ willRenew, now, expected }) => {
    const entitlement = { ...SUBSCRIBED, expiresAt, willRenew };

    expect(canAccess(PREMIUM_ITEM, entitlement, new Date(now))).toBe(expected);
  });
});

it('grants access on day 7 to a cancelled subscription without expiresAt', () => {
  const entitlement = { ...SUBSCRIBED, expiresAt: undefined, willRenew: false };

  expect(canAccess(PREMIUM_ITEM, entitlement, new Date('2027-01-16T12:00:00.000Z'))).toBe(true);
});
