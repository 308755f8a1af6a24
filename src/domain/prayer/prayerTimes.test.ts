import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { addDaysToIsoDate } from './epochDay';
import { findAdjacentPrayers } from './prayerEvents';
import { DEFAULT_PRAYER_SETTINGS } from './prayerSettings';
import { calculatePrayerDay, calculatePrayerMonth } from './prayerTimes';
import { ASR_MADHABS, PRAYER_METHODS, TIME_NAMES } from './types';
import { formatZonedIsoDate, formatZonedTime } from './zonedTime';

function createConfig(lat, lng, countryCode, timeZone) {
  return { ...DEFAULT_PRAYER_SETTINGS, lat, lng, countryCode, timeZone };
}

const BERLIN = createConfig(52.52437, 13.41053, 'DE', 'Europe/Berlin');
const COLOGNE = createConfig(50.93333, 6.95, 'DE', 'Europe/Berlin');
const ISTANBUL = createConfig(41.01384, 28.94966, 'TR', 'Europe/Istanbul');
const MAKKAH = createConfig(21.42664, 39.82563, 'SA', 'Asia/Riyadh');
const TROMSO = createConfig(69.65, 18.96, null, 'Europe/Oslo');

const anyConfig = fc
  .record({
    lat: fc.integer({ min: -9000, max: 9000 }).map(value => value / 100),
    lng: fc.integer({ min: -180, max: 180 }),
    method: fc.constantFrom(...PRAYER_METHODS),
    asrMadhab: fc.constantFrom(...ASR_MADHABS),
    timeZone: fc.constantFrom('UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
  })
  .map(values => ({ ...DEFAULT_PRAYER_SETTINGS, ...values }));
const anyIsoDate = fc.nat(730).map(dayCount => addDaysToIsoDate('2027-01-01', dayCount));

function formatPrayerTime(config, isoDate, name) {
  return formatZonedTime(calculatePrayerDay(config, isoDate).times[name], config.timeZone);
}

function expectTimeNear(actualTime, expectedTime) {
  const [actualMs, expectedMs] = [actualTime, expectedTime].map(time =>
    Date.parse(`2027-01-01T${time}Z`),
  );
  expect(Math.abs(actualMs - expectedMs) / 60_000).toBeLessThanOrEqual(2);
}

function isStrictlyAscending({ times }) {
  return TIME_NAMES.slice(1).every((name, index) => times[name] > times[TIME_NAMES[index]]);
}

describe('calculatePrayerDay', () => {
  it.each([
    ['DiyanetGermany', '2027-06-21', '03:15', '22:52'],
    ['Turkey', '2027-06-21', '02:34', '23:35'],
    ['DiyanetGermany', '2027-01-09', '06:09', '18:04'],
    ['MWL', '2027-01-09', '06:09', '18:11'],
    ['Turkey', '2027-01-09', '06:09', '18:11'],
    ['Egypt', '2027-01-09', '05:59', '18:15'],
    ['Makkah', '2027-01-09', '06:06', '17:43'],
    ['Karachi', '2027-01-09', '06:09', '18:18'],
    ['ISNA', '2027-01-09', '06:30', '17:58'],
  ])('gives Berlin under %s on %s Fajr at %s and Isha at %s', (method, isoDate, fajr, isha) => {
    expectTimeNear(formatPrayerTime({ ...BERLIN, method }, isoDate, 'fajr'), fajr);
    expectTimeNear(formatPrayerTime({ ...BERLIN, method }, isoDate, 'isha'), isha);
  });

  it.each([
    ['2027-03-27', '12:17'],
    ['2027-03-28', '13:17'],
    ['2027-10-30', '12:55'],
    ['2027-10-31', '11:55'],
  ])('follows daylight saving time: Dhuhr on %s is at %s', (isoDate, expected) => {
    const config = { ...BERLIN, method: 'DiyanetGermany' };

    expectTimeNear(formatPrayerTime(config, isoDate, 'dhuhr'), expected);
  });

  it("gives a city's times in its own time zone", () => {
    const config = { ...ISTANBUL, method: 'Turkey' };

    expect(formatPrayerTime(config, '2027-01-15', 'dhuhr')).toBe('13:18');
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'gives the same times on a device in %s',
    deviceTimeZone => {
      const script = `
        const { calculatePrayerDay } = require(${JSON.stringify(require.resolve('./prayerTimes'))});
        console.log(JSON.stringify(calculatePrayerDay(${JSON.stringify(BERLIN)}, '2027-03-28')));`;

      // A process cannot change its time zone from within Jest.
      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
        env: { ...process.env, TZ: deviceTimeZone },
      });

      expect(JSON.parse(output).times.dhuhr).toBe('2027-03-28T11:12:00.000Z');
    },
  );

  it.each([
    ['Pacific/Apia', -13.83, -171.77],
    ['Pacific/Kiritimati', 1.87, -157.43],
    ['Pacific/Pago_Pago', -14.28, -170.7],
    ['Pacific/Fiji', -18.14, 178.44],
    ['Pacific/Auckland', -36.85, 174.76],
  ])('keeps the requested date in %s, beside the date line', (timeZone, lat, lng) => {
    const { times } = calculatePrayerDay(createConfig(lat, lng, null, timeZone), '2027-11-03');

    const isoDates = TIME_NAMES.map(name => formatZonedIsoDate(times[name], timeZone));
    expect(new Set(isoDates)).toEqual(new Set(['2027-11-03']));
  });

  it('uses the Turkey method for DiyanetGermany abroad', () => {
    const day = calculatePrayerDay({ ...ISTANBUL, method: 'DiyanetGermany' }, '2027-06-21');

    expect(day).toEqual(calculatePrayerDay({ ...ISTANBUL, method: 'Turkey' }, '2027-06-21'));
  });

  it.each(['MWL', 'DiyanetGermany'])('delays Asr for the Hanafi madhab under %s', method => {
    const shafi = calculatePrayerDay({ ...BERLIN, method }, '2027-06-21');
    const hanafi = calculatePrayerDay({ ...BERLIN, method, asrMadhab: 'hanafi' }, '2027-06-21');

    expect((hanafi.times.asr - shafi.times.asr) / 60_000).toBeGreaterThan(60);
  });

  it('moves each prayer by its own offset', () => {
    const offsetMinutes = { fajr: -30, dhuhr: 0, asr: 1, maghrib: 5, isha: 30 };
    const { times: baseTimes } = calculatePrayerDay(BERLIN, '2027-01-15');

    const { times } = calculatePrayerDay({ ...BERLIN, offsetMinutes }, '2027-01-15');

    const differences = TIME_NAMES.map(name => (times[name] - baseTimes[name]) / 60_000);
    expect(differences).toEqual([-30, 0, 0, 1, 5, 30]);
  });

  it.each([
    ['2027-06-21', true],
    ['2027-12-21', true],
    ['2027-03-21', false],
  ])('sets isEstimated for Tromsø on %s to %s', (isoDate, expected) => {
    const day = calculatePrayerDay(TROMSO, isoDate);

    expect(day.isEstimated).toBe(expected);
    expect(isStrictlyAscending(day)).toBe(true);
  });

  it('gives valid, ascending times anywhere on earth', () => {
    fc.assert(
      fc.property(anyConfig, anyIsoDate, (config, isoDate) =>
        isStrictlyAscending(calculatePrayerDay(config, isoDate)),
      ),
      { numRuns: 2000, seed: 1 },
    );
  });

  it.each([
    ['2027-02-20', 120],
    ['2027-01-20', 90],
  ])("puts Makkah's Isha on %s %i minutes after Maghrib", (isoDate, expectedMinutes) => {
    const { times } = calculatePrayerDay({ ...MAKKAH, method: 'Makkah' }, isoDate);

    expect((times.isha - times.maghrib) / 60_000).toBe(expectedMinutes);
  });

  it.each([
    ['2027-02-07', 0, false],
    ['2027-02-08', 0, true],
    ['2027-03-08', 0, true],
    ['2027-03-09', 0, false],
    ['2027-02-07', 1, true],
    ['2027-02-08', -1, false],
    ['2090-01-01', 0, false],
  ])('sets isRamadan on %s with Hijri offset %i to %s', (isoDate, hijriOffsetDays, expected) => {
    expect(calculatePrayerDay({ ...BERLIN, hijriOffsetDays }, isoDate).isRamadan).toBe(expected);
  });
});

describe('calculatePrayerMonth', () => {
  it.each([
    ['2027-03-28', 31, '2027-03-01', '2027-03-31'],
    ['2028-02-29', 29, '2028-02-01', '2028-02-29'],
  ])('lists the month of %s with %i days', (isoDate, dayCount, firstIsoDate, lastIsoDate) => {
    const days = calculatePrayerMonth(BERLIN, isoDate);

    expect(days).toHaveLength(dayCount);
    expect([days[0].isoDate, days.at(-1).isoDate]).toEqual([firstIsoDate, lastIsoDate]);
  });
});

describe('findAdjacentPrayers', () => {
  it.each([
    ['03:00', 'isha 2027-01-14', 'fajr 2027-01-15'],
    ['07:00', 'fajr 2027-01-15', 'dhuhr 2027-01-15'],
    ['22:00', 'isha 2027-01-15', 'fajr 2027-01-16'],
  ])('puts %s in Berlin between %s and %s', (time, expectedPrevious, expectedNext) => {
    const { previous, next } = findAdjacentPrayers(BERLIN, new Date(`2027-01-15T${time}+01:00`));

    expect(`${previous.prayer} ${previous.day.isoDate}`).toBe(expectedPrevious);
    expect(`${next.prayer} ${next.day.isoDate}`).toBe(expectedNext);
  });

  it("finds the previous day's Isha after midnight", () => {
    const config = { ...COLOGNE, method: 'Karachi' };

    const { next } = findAdjacentPrayers(config, new Date('2027-06-22T00:01+02:00'));

    expect(next).toMatchObject({
      prayer: 'isha',
      time: new Date('2027-06-22T00:04+02:00'),
      day: { isoDate: '2027-06-21' },
    });
  });

  it('counts a prayer as the previous one from its first instant', () => {
    const { times } = calculatePrayerDay(BERLIN, '2027-01-15');

    expect(findAdjacentPrayers(BERLIN, times.dhuhr).previous.prayer).toBe('dhuhr');
  });

  it('encloses the current time anywhere on earth', () => {
    fc.assert(
      fc.property(anyConfig, anyIsoDate, fc.nat(1439), (config, isoDate, minuteCount) => {
        const now = new Date(Date.parse(isoDate) + minuteCount * 60_000);
        const { previous, next } = findAdjacentPrayers(config, now);
        return previous.time <= now && now < next.time;
      }),
      { numRuns: 500, seed: 1 },
    );
  });
});
