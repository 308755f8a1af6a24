import type { Coordinates } from '../../location/types';
import { convertToEpochDay } from '../epochDay';
import { calculateAngleTimes } from './angleTimes';
import { applyNightRatio, calculateNightRatio } from './nightRatio';

const TRANSITION_MARGIN_MINUTES = 20;
const LATITUDE_SAMPLE_OFFSETS = [0, 0.005, 0.01];
/** Exceeds every distance that is searched between 45° and 56° N. */
const MAX_SEARCH_DAY_COUNT = 128;

type TwilightPrayer = 'fajr' | 'isha';
/** -1 leads from the solstice towards spring, and 1 towards autumn. */
type Direction = -1 | 1;

interface TransitionEndpoint {
  epochDay: number;
  utcMinutes: number;
}

/** A linear change between the last ratio-based time and the first angle-based one. */
interface Transition {
  prayer: TwilightPrayer;
  inner: TransitionEndpoint;
  outer: TransitionEndpoint;
}

/** The days on which the sun does not reach the Fajr angle, with one more day at each end. */
export interface SummerPeriod {
  startDay: number;
  endDay: number;
  nightRatio: number;
  transitions: Transition[];
}

/** A binary search, so `isMatch` must also hold for every day beyond the first match. */
function findFirstDay(
  originDay: number,
  direction: Direction,
  isMatch: (epochDay: number) => boolean,
): number {
  let minDistance = 0;
  let maxDistance = MAX_SEARCH_DAY_COUNT - 1;
  while (minDistance < maxDistance) {
    const distance = Math.floor((minDistance + maxDistance) / 2);
    if (isMatch(originDay + direction * distance)) maxDistance = distance;
    else minDistance = distance + 1;
  }
  return originDay + direction * minDistance;
}

function reachesFajrAngle(coordinates: Coordinates, epochDay: number): boolean {
  return !Number.isNaN(calculateAngleTimes(coordinates, epochDay).fajr);
}

/**
 * Where the sun barely reaches the Fajr angle on `startDay`, a position 1 km further north starts
 * a day earlier, which moves the whole summer by up to 8 minutes. Diyanet's coordinates are not
 * known that precisely, so the result is the mean over nearby latitudes.
 */
function estimateNightRatio(coordinates: Coordinates, startDay: number): number {
  const ratios = LATITUDE_SAMPLE_OFFSETS.map(offset => {
    const sample = { lat: coordinates.lat + offset, lng: coordinates.lng };
    const sampleStartDay = reachesFajrAngle(sample, startDay) ? startDay : startDay - 1;
    return calculateNightRatio(calculateAngleTimes(coordinates, sampleStartDay));
  });
  return ratios.reduce((sum, ratio) => sum + ratio) / ratios.length;
}

export function calculateSummerPeriod(coordinates: Coordinates, year: number): SummerPeriod {
  const solsticeDay = convertToEpochDay(`${year}-06-21`);
  const startDay = findFirstDay(solsticeDay, -1, day => reachesFajrAngle(coordinates, day));
  const endDay = findFirstDay(solsticeDay, 1, day => reachesFajrAngle(coordinates, day));
  const nightRatio = estimateNightRatio(coordinates, startDay);

  function calculateTransition(prayer: TwilightPrayer, direction: Direction): Transition {
    const innerDay = direction === -1 ? startDay : endDay;
    const innerTimes = applyNightRatio(calculateAngleTimes(coordinates, innerDay), nightRatio);
    const outerDay = findFirstDay(innerDay + direction, direction, epochDay => {
      const { fajr, isha } = calculateAngleTimes(coordinates, epochDay);
      const margin = prayer === 'fajr' ? fajr - innerTimes.fajr : innerTimes.isha - isha;
      return margin >= TRANSITION_MARGIN_MINUTES;
    });
    const outerTimes = calculateAngleTimes(coordinates, outerDay);
    return {
      prayer,
      inner: { epochDay: innerDay, utcMinutes: innerTimes[prayer] },
      outer: { epochDay: outerDay, utcMinutes: outerTimes[prayer] },
    };
  }

  const transitions = [
    calculateTransition('fajr', -1),
    calculateTransition('fajr', 1),
    calculateTransition('isha', -1),
    calculateTransition('isha', 1),
  ];
  return { startDay, endDay, nightRatio, transitions };
}
