import { DEFAULT_PRAYER_SETTINGS } from '../prayer/prayerSettings';
import { planReminders } from './planReminders';

const BERLIN = { lat: 52.524, lng: 13.411, countryCode: 'DE', timeZone: 'Europe/Berlin' };
const COLOGNE = { ...BERLIN, lat: 50.933, lng: 6.95 };
const ISTANBUL = { lat: 41.014, lng: 28.95, countryCode: 'TR', timeZone: 'Europe/Istanbul' };
const ALL_PRAYERS = { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true };
const ONLY_DHUHR = { ...DEFAULT_PRAYER_SETTINGS.notify, dhuhr: true };

const texts = {
  channelNames: { prayerTimes: 'Gebetszeiten', today: 'Tagesvers' },
  formatPrayerMessage: (event, formattedTime) => ({ title: event.prayer, body: formattedTime }),
  dailyVerseMessage: { title: 'Tagesvers', body: 'Dein Vers ist da.' },
  continuationNotice: 'Öffne die App.',
};

function listReminders(changes, { now = '2027-01-15T09:00+01:00', maxCount = 64 } = {}) {
  const settings = { ...DEFAULT_PRAYER_SETTINGS, ...changes };
  return planReminders({ now: new Date(now), settings, maxCount, texts }).reminders;
}

it('plans nothing while every reminder is off', () => {
  expect(listReminders(BERLIN)).toEqual([]);
});

it('plans no prayer without a location', () => {
  expect(listReminders({ notify: ALL_PRAYERS })).toEqual([]);
});

it('lists the upcoming reminders in time order, each with its screen', () => {
  const settings = { ...BERLIN, notify: ALL_PRAYERS, reminderTime: '20:00' };

  const reminders = listReminders(settings, { maxCount: 6 });

  expect(reminders.map(({ title, screen }) => [title, screen])).toEqual([
    ['dhuhr', 'prayerTimes'],
    ['asr', 'prayerTimes'],
    ['maghrib', 'prayerTimes'],
    ['isha', 'prayerTimes'],
    ['Tagesvers', 'today'],
    ['fajr', 'prayerTimes'],
  ]);
});

it.each([
  [64, 'five prayers and the daily verse', { notify: ALL_PRAYERS, reminderTime: '20:00' }],
  [50, 'five prayers and the daily verse', { notify: ALL_PRAYERS, reminderTime: '20:00' }],
  [64, 'one prayer', { notify: ONLY_DHUHR }],
  [64, 'the daily verse', { reminderTime: '07:00' }],
])('plans %i distinct reminders for %s', (maxCount, _description, changes) => {
  const reminders = listReminders({ ...BERLIN, ...changes }, { maxCount });

  expect(reminders).toHaveLength(maxCount);
  expect(new Set(reminders.map(reminder => reminder.id)).size).toBe(maxCount);
});

it('appends the continuation notice to the last reminder only', () => {
  const reminders = listReminders({ reminderTime: '20:00' }, { maxCount: 2 });

  expect(reminders.map(reminder => reminder.body)).toEqual([
    'Dein Vers ist da.',
    'Dein Vers ist da.\nÖffne die App.',
  ]);
});

it.each([
  ['Berlin', '12:17', '+01:00', BERLIN],
  ['Köln', '12:43', '+01:00', COLOGNE],
  ['Istanbul', '13:18', '+03:00', { ...ISTANBUL, method: 'Turkey' }],
])('plans Dhuhr in %s at %s%s', (_name, expectedTime, utcOffset, changes) => {
  const [reminder] = listReminders({ ...changes, notify: ONLY_DHUHR });

  expect(reminder).toMatchObject({
    body: expectedTime,
    time: new Date(`2027-01-15T${expectedTime}${utcOffset}`),
  });
});

it("includes the previous day's Isha after midnight", () => {
  const settings = { ...COLOGNE, method: 'Karachi', notify: ALL_PRAYERS };

  const [reminder] = listReminders(settings, { now: '2027-06-22T00:01+02:00' });

  expect(reminder).toMatchObject({ title: 'isha', body: '00:04' });
});

it('keeps the clock time of the daily verse when daylight saving time starts', () => {
  const options = { now: '2027-03-27T06:00+01:00', maxCount: 2 };

  const reminders = listReminders({ reminderTime: '07:30' }, options);

  expect(reminders.map(reminder => reminder.time)).toEqual([
    new Date('2027-03-27T07:30+01:00'),
    new Date('2027-03-28T07:30+02:00'),
  ]);
});

it('gives a reminder the same ID in a later plan', () => {
  const settings = { ...BERLIN, notify: ONLY_DHUHR };
  const [, secondReminder] = listReminders(settings);

  const [reminder] = listReminders(settings, { now: '2027-01-16T09:00+01:00' });

  expect(reminder.id).toBe(secondReminder.id);
});
