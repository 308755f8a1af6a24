import { parseReminderTime } from './reminderTime';

it.each(['7:30', '07:30', '0730', '730', '7.30 Uhr', '7,30', ' 7 30 ', '7 Uhr 30', '٧:٣٠'])(
  'parses %j as 07:30',
  text => {
    expect(parseReminderTime(text)).toBe('07:30');
  },
);

it.each([
  ['7', '07:00'],
  ['19 Uhr', '19:00'],
  ['0', '00:00'],
  ['2359', '23:59'],
])('parses %j as %s', (text, expected) => {
  expect(parseReminderTime(text)).toBe(expected);
});

it.each(['', 'Uhr', '24:00', '7:60', '7:3', '1 5', '-7:30', '07300', 'morgens'])(
  'rejects %j',
  text => {
    expect(parseReminderTime(text)).toBeNull();
  },
);
