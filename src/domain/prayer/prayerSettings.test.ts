import { DEFAULT_PRAYER_SETTINGS, parseOffsetMinutes, selectPrayerConfig } from './prayerSettings';

it('has no prayer config without a location', () => {
  expect(selectPrayerConfig(DEFAULT_PRAYER_SETTINGS)).toBeNull();
});

it.each([
  ['0', 0],
  ['+5', 5],
  [' - 5 ', -5],
  ['−3 Min.', -3],
  ['10 Minuten', 10],
  ['٧', 7],
  ['30', 30],
  ['-30', -30],
])('parses the offset %j as %i', (text, expected) => {
  expect(parseOffsetMinutes(text)).toBe(expected);
});

it.each(['', '-', 'min', '31', '-31', '2,5', '1e1', 'fünf'])('rejects the offset %j', text => {
  expect(parseOffsetMinutes(text)).toBeNull();
});
