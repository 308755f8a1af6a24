import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { convertToHijriDate } from '../calendar/hijriDate';
import { calculateAdhanTimes } from './adhanTimes';
import { calculateDiyanetTimes } from './diyanet/diyanetTimes';
import { addDaysToIsoDate, convertToEpochDay, getUtcMidnight } from './epochDay';
import { mapTimeNames } from './mapTimeNames';
import { getEffectiveMethod } from './methods';
import type { PrayerConfig, PrayerDay, UtcMinutes } from './types';
import { formatZonedIsoDate } from './zonedTime';

const RAMADAN_MONTH = 9;
/** The highest whole latitude at which the sun rises and sets on every day of the year. */
const ESTIMATION_LATITUDE = 65;

/**
 * Returns the UTC day whose solar noon falls on `isoDate` in the time zone. The two differ where
 * a zone lies across the 180th meridian, as in Samoa.
 */
function findSolarDay({ lng, timeZone }: PrayerConfig, isoDate: string): number {
  const epochDay = convertToEpochDay(isoDate);
  const meanSolarNoon = addMinutes(getUtcMidnight(epochDay), minutesInDay * (0.5 - lng / 360));
  const dayShift = convertToEpochDay(formatZonedIsoDate(meanSolarNoon, timeZone)) - epochDay;
  return epochDay - dayShift;
}

/** Also false if any time is NaN. */
function isChronological({ fajr, sunrise, dhuhr, asr, maghrib, isha }: UtcMinutes): boolean {
  return fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
}

function calculateMethodTimes(
  config: PrayerConfig,
  epochDay: number,
  isRamadan: boolean,
): { utcMinutes: UtcMinutes; isEstimated: boolean } {
  const { lat, lng, asrMadhab } = config;
  const method = getEffectiveMethod(config.method, config.countryCode);
  if (method === 'DiyanetGermany') {
    return { utcMinutes: calculateDiyanetTimes(config, epochDay, asrMadhab), isEstimated: false };
  }

  const options = { method, asrMadhab, isRamadan };
  const utcMinutes = calculateAdhanTimes(config, epochDay, options);
  if (isChronological(utcMinutes)) return { utcMinutes, isEstimated: false };

  const substitute = { lat: Math.sign(lat) * ESTIMATION_LATITUDE, lng };
  return { utcMinutes: calculateAdhanTimes(substitute, epochDay, options), isEstimated: true };
}

/** `isoDate` is a date in `config.timeZone`. The device's time zone has no effect. */
export function calculatePrayerDay(config: PrayerConfig, isoDate: string): PrayerDay {
  const epochDay = findSolarDay(config, isoDate);
  const isRamadan = convertToHijriDate(isoDate, config.hijriOffsetDays)?.month === RAMADAN_MONTH;
  const { utcMinutes, isEstimated } = calculateMethodTimes(config, epochDay, isRamadan);
  const times = mapTimeNames(name => {
    const offset = name === 'sunrise' ? 0 : config.offsetMinutes[name];
    return addMinutes(getUtcMidnight(epochDay), Math.round(utcMinutes[name]) + offset);
  });
  return { isoDate, times, isEstimated, isRamadan };
}

/** Returns every day of the month that contains `isoDate`. */
export function calculatePrayerMonth(config: PrayerConfig, isoDate: string): PrayerDay[] {
  const date = parseISO(isoDate);
  const firstIsoDate = addDaysToIsoDate(isoDate, 1 - date.getDate());
  return Array.from({ length: getDaysInMonth(date) }, (_, dayIndex) =>
    calculatePrayerDay(config, addDaysToIsoDate(firstIsoDate, dayIndex)),
  );
}
