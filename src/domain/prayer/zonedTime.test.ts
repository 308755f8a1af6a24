import { formatZonedIsoDate, formatZonedTime, hasDifferentClock } from './zonedTime';

it.each([
  ['Europe/Berlin', '2027-01-01', '00:04'],
  ['America/New_York', '2026-12-31', '18:04'],
  ['Asia/Kathmandu', '2027-01-01', '04:49'],
])('formats an instant in %s as %s %s', (timeZone, expectedIsoDate, expectedTime) => {
  const time = new Date('2026-12-31T23:04Z');

  expect(formatZonedIsoDate(time, timeZone)).toBe(expectedIsoDate);
  expect(formatZonedTime(time, timeZone)).toBe(expectedTime);
});

it.each([
  ['Europe/Istanbul', '2027-01-15', true],
  ['Europe/Vienna', '2027-01-15', false],
  ['Africa/Tunis', '2027-01-15', false],
  ['Africa/Tunis', '2027-07-15', true],
])("compares the clock of %s on %s with Berlin's: different is %s", (timeZone, date, expected) => {
  expect(hasDifferentClock(new Date(date), timeZone, 'Europe/Berlin')).toBe(expected);
});
