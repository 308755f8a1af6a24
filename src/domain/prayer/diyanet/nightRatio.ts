import { minutesInDay } from 'date-fns/constants';

import type { UtcMinutes } from '../types';

const FAJR_TO_ISHA_ANGLE_RATIO = 18 / 16;

function calculateNightLength({ maghrib, sunrise }: UtcMinutes): number {
  return sunrise + minutesInDay - maghrib;
}

/** Returns a third of the time from Maghrib to Fajr, as a share of the night. */
export function calculateNightRatio(times: UtcMinutes): number {
  const maghribToFajr = times.fajr + minutesInDay - times.maghrib;
  return maghribToFajr / 3 / calculateNightLength(times);
}

/** Replaces Fajr and Isha with times at a fixed share of the night. */
export function applyNightRatio(times: UtcMinutes, nightRatio: number): UtcMinutes {
  const twilightLength = nightRatio * calculateNightLength(times);
  return {
    ...times,
    fajr: times.sunrise - twilightLength * FAJR_TO_ISHA_ANGLE_RATIO,
    isha: times.maghrib + twilightLength,
  };
}
