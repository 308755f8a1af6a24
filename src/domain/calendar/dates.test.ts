import { formatIsoDate, formatIsoWeek, formatWeekdayAndDate } from './dates';

it.each([
  ['2027-01-09T22:59:59Z', '2027-01-09'],
  ['2027-01-09T23:00:00Z', '2027-01-10'],
])('takes the local date in Berlin for %s', (instant, expectedDate) => {
  expect(formatIsoDate(new Date(instant))).toBe(expectedDate);
});

it('formats the weekday and date in German', () => {
  expect(formatWeekdayAndDate(new Date('2027-01-09T12:00'))).toBe('Samstag, 9.\u00A0Januar');
});

it.each([
  ['2026-12-28T00:00', '2026-W53'],
  ['2027-01-03T23:59', '2026-W53'],
  ['2027-01-04T00:00', '2027-W01'],
  ['2028-01-02T12:00', '2027-W52'],
  ['2029-12-31T12:00', '2030-W01'],
])('assigns %s to the ISO week %s', (dateTime, expectedWeek) => {
  expect(formatIsoWeek(new Date(dateTime))).toBe(expectedWeek);
});
