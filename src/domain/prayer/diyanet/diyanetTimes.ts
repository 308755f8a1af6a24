import type { Coordinates } from '../../location/types';
import { getUtcMidnight } from '../epochDay';
import type { AsrMadhab, UtcMinutes } from '../types';
import { calculateAngleTimes } from './angleTimes';
import { applyNightRatio } from './nightRatio';
import { calculateSummerPeriod, type SummerPeriod } from './summerPeriod';

/** A summer period costs as much as about 50 days of times, and every day of its year needs it. */
const summerPeriodCache = new Map<string, SummerPeriod>();

function getSummerPeriod(coordinates: Coordinates, year: number): SummerPeriod {
  const cacheKey = `${coordinates.lat},${coordinates.lng},${year}`;
  const period = summerPeriodCache.get(cacheKey) ?? calculateSummerPeriod(coordinates, year);
  summerPeriodCache.set(cacheKey, period);
  return period;
}

/** Approximates Diyanet's German timetables by the rule in docs/prayer-times.md. */
export function calculateDiyanetTimes(
  coordinates: Coordinates,
  epochDay: number,
  asrMadhab: AsrMadhab,
): UtcMinutes {
  const times = calculateAngleTimes(coordinates, epochDay, asrMadhab);
  const year = getUtcMidnight(epochDay).getUTCFullYear();
  const { startDay, endDay, nightRatio, transitions } = getSummerPeriod(coordinates, year);
  if (epochDay >= startDay && epochDay <= endDay) return applyNightRatio(times, nightRatio);

  for (const { prayer, inner, outer } of transitions) {
    const progress = (epochDay - inner.epochDay) / (outer.epochDay - inner.epochDay);
    if (progress > 0 && progress < 1) {
      times[prayer] = inner.utcMinutes + (outer.utcMinutes - inner.utcMinutes) * progress;
    }
  }
  return times;
}
