import { calculateShortestRotation } from '../location/angles';
import type { GeomagneticField } from './geomagneticField';
import type { HeadingReading } from './headingReading';

export const READING_INTERVAL_MS = 40;
/** The weight of a new reading. At READING_INTERVAL_MS, the time constant is 0.25 seconds. */
const SMOOTHING_FACTOR = 0.15;
const MAX_SLIGHT_TURN_DEGREES = 30;

// Each state has separate limits for entering and leaving it, so sensor noise cannot toggle it.
const ALIGNMENT_DEGREES = { enter: 3, leave: 7 };
const CALIBRATION_DEVIATION = { enter: 0.25, leave: 0.18 };

export type TurnHint = 'aligned' | 'slightlyLeft' | 'left' | 'slightlyRight' | 'right';

export interface CompassTarget {
  /** Degrees clockwise from true north. */
  bearing: number;
  field: GeomagneticField;
}

/** Both angles are damped and continuous: they pass 360° and 0° without a jump. */
export interface CompassState {
  /** Degrees clockwise from true north to the device's top edge. */
  heading: number;
  /** Degrees clockwise from the device's top edge to the target. */
  needleAngle: number;
  turnHint: TurnHint;
  /** True for the first state of each alignment. */
  hasJustAligned: boolean;
  needsCalibration: boolean;
  isLevel: boolean;
}

function dampHeading(previousHeading: number, measuredHeading: number): number {
  const rotation = calculateShortestRotation(previousHeading, measuredHeading);
  return previousHeading + rotation * SMOOTHING_FACTOR;
}

function getTurnHint(rotation: number, wasAligned: boolean): TurnHint {
  const distance = Math.abs(rotation);
  const tolerance = wasAligned ? ALIGNMENT_DEGREES.leave : ALIGNMENT_DEGREES.enter;
  if (distance <= tolerance) return 'aligned';
  if (distance <= MAX_SLIGHT_TURN_DEGREES) return rotation > 0 ? 'slightlyRight' : 'slightlyLeft';
  return rotation > 0 ? 'right' : 'left';
}

/** expo-sensors reports no accuracy. Nearby metal or a bad calibration changes the strength. */
function isFieldDisturbed(strengthRatio: number, wasDisturbed: boolean): boolean {
  const tolerance = wasDisturbed ? CALIBRATION_DEVIATION.leave : CALIBRATION_DEVIATION.enter;
  return Math.abs(strengthRatio - 1) > tolerance;
}

/** Returns the state after one more reading. `previous` is null for the first one. */
export function updateCompass(
  previous: CompassState | null,
  reading: HeadingReading,
  { bearing, field }: CompassTarget,
): CompassState {
  const measuredHeading = reading.magneticHeading + field.declination;
  const heading = previous ? dampHeading(previous.heading, measuredHeading) : measuredHeading;
  const wasAligned = previous?.turnHint === 'aligned';
  const turnHint = getTurnHint(calculateShortestRotation(heading, bearing), wasAligned);
  const strengthRatio = reading.strengthMicrotesla / field.strengthMicrotesla;
  return {
    heading,
    needleAngle: bearing - heading,
    turnHint,
    hasJustAligned: turnHint === 'aligned' && !wasAligned,
    needsCalibration: isFieldDisturbed(strengthRatio, previous?.needsCalibration ?? false),
    isLevel: reading.isLevel,
  };
}
