export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent angle from 0° up to, but excluding, 360°. */
function normalizeAngle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the direction of a horizontal vector in degrees clockwise from north. */
export function calculateAzimuth(eastComponent: number, northComponent: number): number {
  return normalizeAngle((Math.atan2(eastComponent, northComponent) * 180) / Math.PI);
}

/** Returns the shorter rotation between two angles, from -180° to 180°. Clockwise is positive. */
export function calculateShortestRotation(fromDegrees: number, toDegrees: number): number {
  return normalizeAngle(toDegrees - fromDegrees + 180) - 180;
}
