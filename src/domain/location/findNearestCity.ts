import { type CityIndex, getCity, LAT_COLUMN, LNG_COLUMN } from './cityIndex';
import { calculateDistanceKm, KM_PER_LATITUDE_DEGREE } from './greatCircle';
import type { City, Coordinates } from './types';

/** The name of a more distant city would misstate where the prayer times apply. */
const MAX_DISTANCE_KM = 100;

/** Returns null if no city lies within MAX_DISTANCE_KM. */
export function findNearestCity(index: CityIndex, coordinates: Coordinates): City | null {
  let nearestId: number | null = null;
  let nearestDistanceKm = MAX_DISTANCE_KM;

  index.rows.forEach((row, id) => {
    const lat = row[LAT_COLUMN];
    // The north-south distance is a lower bound that excludes most rows without trigonometry.
    if (Math.abs(lat - coordinates.lat) * KM_PER_LATITUDE_DEGREE > nearestDistanceKm) return;

    const distanceKm = calculateDistanceKm(coordinates, { lat, lng: row[LNG_COLUMN] });
    if (distanceKm < nearestDistanceKm) {
      nearestId = id;
      nearestDistanceKm = distanceKm;
    }
  });

  return nearestId === null ? null : getCity(index, nearestId);
}
