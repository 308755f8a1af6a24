import { updateCompass } from './compass';
import { calculateGeomagneticField } from './geomagneticField';
import { calculateQibla } from './qibla';

const TARGET = { bearing: 100, field: { declination: 0, strengthMicrotesla: 50 } };

function createReading(magneticHeading) {
  return { magneticHeading, strengthMicrotesla: 50, isLevel: true };
}

function createSteadyReadings(magneticHeading) {
  return Array(60).fill(createReading(magneticHeading));
}

function listStates(readings) {
  const states = [];
  for (const reading of readings) {
    states.push(updateCompass(states.at(-1) ?? null, reading, TARGET));
  }
  return states;
}

it('is aligned in Berlin in 2027 at a magnetic heading of 131.5°', () => {
  const berlin = { lat: 52.52, lng: 13.405 };
  const { bearing } = calculateQibla(berlin);
  const field = calculateGeomagneticField(berlin, new Date('2027-01-15'));

  const state = updateCompass(null, createReading(131.5), { bearing, field });

  expect(state).toMatchObject({ turnHint: 'aligned', heading: expect.closeTo(136.7, 0) });
});

it.each([
  [359, 1, 2],
  [1, 359, -2],
])('turns from heading %i° to %i° by %i°', (first, second, expectedRotation) => {
  const states = listStates([first, second].flatMap(createSteadyReadings));

  expect(states.at(-1).heading - states[0].heading).toBeCloseTo(expectedRotation);
});

it('accumulates a full turn into a continuous heading', () => {
  const states = listStates([0, 120, 240, 0, 120].flatMap(createSteadyReadings));

  expect(states.at(-1).heading).toBeCloseTo(480, 1);
});

it('stays within 1° of 8° while headings alternate between 17° and 359°', () => {
  const readings = Array(50).fill([17, 359]).flat().map(createReading);

  const settledStates = listStates(readings).slice(30);

  expect(Math.max(...settledStates.map(({ heading }) => Math.abs(heading - 8)))).toBeLessThan(1);
});

it.each([
  [98, 'aligned'],
  [95, 'slightlyRight'],
  [125, 'slightlyLeft'],
  [200, 'left'],
  [350, 'right'],
])('gives heading %i° the hint %s for a bearing of 100°', (heading, expected) => {
  expect(updateCompass(null, createReading(heading), TARGET).turnHint).toBe(expected);
});

it.each([
  [[80, 100], 1],
  [[80, 98, 95, 98, 105, 102], 1],
  [[100, 120, 100], 2],
  [[80, 95], 0],
])('reports for the headings %j %i alignments', (headings, expectedCount) => {
  const states = listStates(headings.flatMap(createSteadyReadings));

  expect(states.filter(state => state.hasJustAligned)).toHaveLength(expectedCount);
});

it.each([
  [[50], false],
  [[0], true],
  [[30], true],
  [[90], true],
  [[50, 61], false],
  [[90, 61], true],
  [[90, 55], false],
])('sets needsCalibration after the field strengths %j to %s', (strengths, expected) => {
  const readings = strengths.map(value => ({ ...createReading(0), strengthMicrotesla: value }));

  expect(listStates(readings).at(-1).needsCalibration).toBe(expected);
});

it.each([true, false])('keeps isLevel %s while the tilt alternates around its limit', isLevel => {
  const readings = Array(50)
    .fill([isLevel, !isLevel])
    .flat()
    .map(value => ({ ...createReading(0), isLevel: value }));

  expect(listStates(readings).map(state => state.isLevel)).not.toContain(!isLevel);
});
