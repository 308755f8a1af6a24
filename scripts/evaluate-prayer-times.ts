import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { DEFAULT_PRAYER_SETTINGS } from '@/domain/prayer/prayerSettings';
import { calculatePrayerDay } from '@/domain/prayer/prayerTimes';
import { type PrayerConfig, TIME_NAMES, type TimeName } from '@/domain/prayer/types';
import { formatZonedTime } from '@/domain/prayer/zonedTime';

const MIN_WITHIN_TWO_MINUTES_RATIO = 0.97;
const MAX_ERROR_MINUTES = 7;

const citySchema = z.object({
  name: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  timeZone: z.string(),
  file: z.string(),
});
const timesSchema = z.record(z.enum(TIME_NAMES), z.iso.time({ precision: -1 }));

interface Comparison {
  name: TimeName;
  errorMinutes: number;
}

interface Summary {
  caseCount: number;
  withinTwoMinutesRatio: number;
  maxErrorMinutes: number;
}

function readCsvRecords(filePath: string): Record<string, string | undefined>[] {
  const lines = readFileSync(filePath, 'utf8').trim().split(/\r?\n/);
  const [header = [], ...rows] = lines.map(line => line.split(','));
  return rows.map(row => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function compareTimetable(directory: string, city: z.infer<typeof citySchema>): Comparison[] {
  const config: PrayerConfig = {
    ...DEFAULT_PRAYER_SETTINGS,
    lat: city.latitude,
    lng: city.longitude,
    timeZone: city.timeZone,
    countryCode: 'DE',
    method: 'DiyanetGermany',
  };
  return readCsvRecords(path.join(directory, city.file)).flatMap(({ date, ...columns }) => {
    const expectedTimes = timesSchema.parse(columns);
    const { times } = calculatePrayerDay(config, z.iso.date().parse(date));
    return TIME_NAMES.map(name => {
      const actualMinutes = convertToMinutes(formatZonedTime(times[name], city.timeZone));
      const difference = Math.abs(actualMinutes - convertToMinutes(expectedTimes[name]));
      return { name, errorMinutes: Math.min(difference, minutesInDay - difference) };
    });
  });
}

function summarizeErrors(comparisons: Comparison[], names: TimeName[]): Summary {
  const errors = comparisons
    .filter(({ name }) => names.includes(name))
    .map(({ errorMinutes }) => errorMinutes);
  const ratio = errors.filter(error => error <= 2).length / errors.length;
  return {
    caseCount: errors.length,
    withinTwoMinutesRatio: Number(ratio.toFixed(4)),
    maxErrorMinutes: errors.reduce((maximum, error) => Math.max(maximum, error), 0),
  };
}

const directoryArgument = process.argv[2];
// npm runs a script in the package's root, and passes the caller's directory as INIT_CWD.
const directory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument ?? '');
const cityListPath = path.join(directory, 'cities.json');
if (!directoryArgument || !existsSync(cityListPath)) {
  console.error('Usage: npm run evaluate:prayer-times -- <directory that contains cities.json>');
  process.exit(2);
}

const cities = z.array(citySchema).parse(JSON.parse(readFileSync(cityListPath, 'utf8')));
const comparisons = cities.flatMap(city => {
  const cityComparisons = compareTimetable(directory, city);
  console.log(city.name, JSON.stringify(summarizeErrors(cityComparisons, ['fajr', 'isha'])));
  return cityComparisons;
});
for (const name of TIME_NAMES) {
  console.log(name, JSON.stringify(summarizeErrors(comparisons, [name])));
}

const summary = summarizeErrors(comparisons, ['fajr', 'isha']);
console.log(JSON.stringify(summary));
const meetsTarget =
  summary.withinTwoMinutesRatio >= MIN_WITHIN_TWO_MINUTES_RATIO &&
  summary.maxErrorMinutes <= MAX_ERROR_MINUTES;
if (!meetsTarget) process.exitCode = 1;
