import { selectCalendarRecord } from './selectCalendarRecord';

const RECORDS_BY_MONTH = { 2: [{ dayOfMonth: 28 }, { dayOfMonth: 29 }], 12: [{ dayOfMonth: 30 }] };

it.each([
  ['the same day', '2027-02-28', '2027-02-28'],
  ['the leap day', '2028-03-01', '2028-02-29'],
  ['no leap day in a common year', '2027-03-01', '2027-02-28'],
  ['a day before the change to summer time', '2027-04-01', '2027-02-28'],
  ['a day of the previous year', '2027-01-05', '2026-12-30'],
])('selects %s for %s', (_case, isoDate, expectedDate) => {
  const record = selectCalendarRecord(isoDate, month => RECORDS_BY_MONTH[month] ?? []);

  expect(record.date).toBe(expectedDate);
});

it('throws for an empty calendar', () => {
  expect(() => selectCalendarRecord('2027-01-09', () => [])).toThrow(
    'the calendar has no record in the year before 2027-01-09',
  );
});
