import { minutesInDay } from 'date-fns/constants';

import type { Coordinates } from '../../location/types';
import { type AdhanOptions, calculateAdhanTimes } from '../adhanTimes';
import { mapTimeNames } from '../mapTimeNames';
import type { AsrMadhab, UtcMinutes } from '../types';

/**
 * Returns the times with Fajr at 18° and Isha at 16°, or NaN where the sun stays above the angle.
 * Diyanet's tables follow the solar position at 00:00 UTC, and adhan the position at each event,
 * so every time is moved towards that of the previous day.
 */
export function calculateAngleTimes(
  coordinates: Coordinates,
  epochDay: number,
  asrMadhab?: AsrMadhab,
): UtcMinutes {
  const options: AdhanOptions = { method: 'DiyanetGermany', asrMadhab };
  const times = calculateAdhanTimes(coordinates, epochDay, options);
  const previousTimes = calculateAdhanTimes(coordinates, epochDay - 1, options);
  return mapTimeNames(name => {
    const dayFraction = times[name] / minutesInDay;
    return times[name] + (previousTimes[name] - times[name]) * dayFraction;
  });
}
