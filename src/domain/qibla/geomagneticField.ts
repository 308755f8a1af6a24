import { model as createModel } from 'geomagnetism';

import type { Coordinates } from '../location/types';

const NANOTESLA_PER_MICROTESLA = 1000;

export interface GeomagneticField {
  /** Degrees from true north to magnetic north. East is positive. */
  declination: number;
  strengthMicrotesla: number;
}

/** Evaluates the World Magnetic Model, and extrapolates it after its last valid date. */
export function calculateGeomagneticField({ lat, lng }: Coordinates, now: Date): GeomagneticField {
  const point = createModel(now, { allowOutOfBoundsModel: true }).point([lat, lng]);
  return { declination: point.decl, strengthMicrotesla: point.f / NANOTESLA_PER_MICROTESLA };
}
