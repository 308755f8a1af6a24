import { getElementAt } from '../getElementAt';
import { calculateBearing, calculateDistanceKm } from '../location/greatCircle';
import type { Coordinates } from '../location/types';

const KAABA: Coordinates = { lat: 21.4225, lng: 39.8262 };
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export interface Qibla {
  /** Degrees clockwise from true north. */
  bearing: number;
  /** Whole degrees, 0 to 359. */
  roundedBearing: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
  distanceKm: number;
}

export function calculateQibla(coordinates: Coordinates): Qibla {
  const bearing = calculateBearing(coordinates, KAABA);
  const pointIndex = Math.round((bearing / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return {
    bearing,
    roundedBearing: Math.round(bearing) % 360,
    compassPoint: getElementAt(COMPASS_POINTS, pointIndex),
    distanceKm: calculateDistanceKm(coordinates, KAABA),
  };
}
