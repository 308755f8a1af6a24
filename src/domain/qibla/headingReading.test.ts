import { calculateHeadingReading } from './headingReading';

// In world axes: x east, y north, z up.
const EARTH_FIELD = { x: 0, y: 14, z: -48 };
const UP = { x: 0, y: 0, z: 9.81 };

function rotateAxes(vector, firstAxis, secondAxis, degrees) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return {
    ...vector,
    [firstAxis]: vector[firstAxis] * cosine + vector[secondAxis] * sine,
    [secondAxis]: vector[secondAxis] * cosine - vector[firstAxis] * sine,
  };
}

function simulateReading({ heading = 0, pitch = 0, roll = 0 }) {
  const [magneticField, up] = [EARTH_FIELD, UP]
    .map(vector => rotateAxes(vector, 'y', 'x', heading))
    .map(vector => rotateAxes(vector, 'y', 'z', pitch))
    .map(vector => rotateAxes(vector, 'z', 'x', roll));
  return calculateHeadingReading(magneticField, up);
}

it.each([
  ['top', 0, { x: 0, y: 14 }],
  ['left', 90, { x: -14, y: 0 }],
  ['bottom', 180, { x: 0, y: -14 }],
  ['right', 270, { x: 14, y: 0 }],
])('reads north at the %s edge as a heading of %i°', (_edge, expected, horizontalField) => {
  const reading = calculateHeadingReading({ ...horizontalField, z: -48 }, UP);

  expect(reading.magneticHeading).toBeCloseTo(expected);
});

it.each([
  [0, 0],
  [40, 0],
  [-40, 0],
  [0, 30],
  [40, -25],
])('reads the same heading at pitch %i° and roll %i°', (pitch, roll) => {
  expect(simulateReading({ heading: 131.5, pitch, roll })).toEqual({
    magneticHeading: expect.closeTo(131.5),
    strengthMicrotesla: expect.closeTo(50),
    isLevel: true,
  });
});

it.each([{ pitch: 80 }, { roll: 90 }, { roll: 180 }])('is not level at %j', orientation => {
  expect(simulateReading(orientation).isLevel).toBe(false);
});

it('stays finite when the sensors report zeros', () => {
  const zeroVector = { x: 0, y: 0, z: 0 };

  expect(calculateHeadingReading(zeroVector, zeroVector)).toEqual({
    magneticHeading: 0,
    strengthMicrotesla: 0,
    isLevel: false,
  });
});
