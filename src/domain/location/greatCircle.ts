import { calculateAzimuth, convertToRadians } from './angles';
import type { Coordinates } from './types';

const EARTH_RADIUS_KM = 6371;

export const KM_PER_LATITUDE_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;

export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLat = convertToRadians(origin.lat);
  const destinationLat = convertToRadians(destination.lat);
  const lngDifference = convertToRadians(destination.lng - origin.lng);
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lngDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial direction of the shortest path, in degrees clockwise from true north. */
export function calculateBearing(origin: Coordinates, destination: Coordinates): number {
  const originLat = convertToRadians(origin.lat);
  const destinationLat = convertToRadians(destination.lat);
  const lngDifference = convertToRadians(destination.lng - origin.lng);
  const eastComponent = Math.cos(destinationLat) * Math.sin(lngDifference);
  const northComponent =
    Math.cos(originLat) * Math.sin(destinationLat) -
    Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lngDifference);
  return calculateAzimuth(eastComponent, northComponent);
}
