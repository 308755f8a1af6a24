import { convertToIsoDate } from '../epochDay';
import { calculateSummerPeriod } from './summerPeriod';

const BERLIN = { lat: 52.52437, lng: 13.41053 };
const MUNICH = { lat: 48.13743, lng: 11.57549 };

it.each([
  ['Berlin', '2027-05-18', '2027-07-28', BERLIN],
  ['München', '2027-06-21', '2027-06-21', MUNICH],
])('lasts in %s from %s to %s', (_name, expectedStart, expectedEnd, coordinates) => {
  const { startDay, endDay } = calculateSummerPeriod(coordinates, 2027);

  expect([startDay, endDay].map(convertToIsoDate)).toEqual([expectedStart, expectedEnd]);
});

it('takes the night ratio from the first day', () => {
  expect(calculateSummerPeriod(BERLIN, 2027).nightRatio).toBeCloseTo(0.173, 4);
});

it('gives Fajr and Isha their own transitions', () => {
  const { transitions } = calculateSummerPeriod(BERLIN, 2027);

  expect(
    transitions.map(({ prayer, outer }) => `${prayer} ${convertToIsoDate(outer.epochDay)}`),
  ).toEqual(['fajr 2027-04-17', 'fajr 2027-08-30', 'isha 2027-04-18', 'isha 2027-08-24']);
});

it('averages the night ratio where the sun barely reaches the Fajr angle on the first day', () => {
  // In Osnabrück, the ratio is 0.1706 on 2026-05-19 and 0.1848 on the day before.
  const { nightRatio } = calculateSummerPeriod({ lat: 52.27264, lng: 8.0498 }, 2026);

  expect(nightRatio).toBeCloseTo(0.18, 3);
});
