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
const TILTED_READING_RATIO = { enter: 0.8, leave: 0.2 };

export type TurnHint = 'aligned' | 'slightlyLeft' | 'left' | 'slightlyRight' | 'right';

export interface CompassTarget {
  /** Degrees clockwise from true north. */
  bearing: number;
  field: GeomagneticField;
}

export interface CompassState {
  /** Degrees clockwise from true north to the top edge. Damped, and continuous across 360°. */
  heading: number;
  turnHint: TurnHint;
  /** True for the first state of each alignment. */
  hasJustAligned: boolean;
  needsCalibration: boolean;
  /** The damped share of readings in which the device is not level. */
  tiltedRatio: number;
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

function updateTilt(
  previous: CompassState | null,
  { isLevel }: HeadingReading,
): Pick<CompassState, 'tiltedRatio' | 'isLevel'> {
  const measuredRatio = isLevel ? 0 : 1;
  if (!previous) return { tiltedRatio: measuredRatio, isLevel };

  const tiltedRatio =
    previous.tiltedRatio + (measuredRatio - previous.tiltedRatio) * SMOOTHING_FACTOR;
  const limit = previous.isLevel ? TILTED_READING_RATIO.enter : TILTED_READING_RATIO.leave;
  return { tiltedRatio, isLevel: tiltedRatio < limit };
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
    turnHint,
    hasJustAligned: turnHint === 'aligned' && !wasAligned,
    needsCalibration: isFieldDisturbed(strengthRatio, previous?.needsCalibration ?? false),
    ...updateTilt(previous, reading),
  };
}
