import { calculateAzimuth, convertToRadians } from '../location/angles';

/** Towards 90°, the top edge points at the sky and its heading is mostly noise. */
const MAX_TILT_DEGREES = 60;

/** In device axes: x towards the right edge, y towards the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface HeadingReading {
  /** The direction of the device's top edge, in degrees clockwise from magnetic north. */
  magneticHeading: number;
  strengthMicrotesla: number;
  /** False if the device is tilted too far for a reliable heading. */
  isLevel: boolean;
}

function calculateCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

function calculateMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

/** Compensates for tilt. `magneticField` is in microtesla, and `up` may have any magnitude. */
export function calculateHeadingReading(magneticField: Vector, up: Vector): HeadingReading {
  const upMagnitude = calculateMagnitude(up);
  const east = calculateCrossProduct(magneticField, up);
  const north = calculateCrossProduct(up, east);
  return {
    // `north` is longer than `east` by the factor `upMagnitude`.
    magneticHeading: calculateAzimuth(east.y * upMagnitude, north.y),
    strengthMicrotesla: calculateMagnitude(magneticField),
    isLevel: up.z > upMagnitude * Math.cos(convertToRadians(MAX_TILT_DEGREES)),
  };
}
