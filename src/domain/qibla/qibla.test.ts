import { calculateQibla } from './qibla';

it.each([
  ['Berlin', 136.7, 'SE', 52.52, 13.405],
  ['New York', 58.5, 'NE', 40.7128, -74.0059],
  ['Sydney', 277.5, 'W', -33.8688, 151.2093],
  ['Anchorage', 350.9, 'N', 61.2181, -149.9003],
])('points from %s to %d° (%s)', (_name, expectedBearing, expectedPoint, lat, lng) => {
  expect(calculateQibla({ lat, lng })).toMatchObject({
    bearing: expect.closeTo(expectedBearing, 1),
    compassPoint: expectedPoint,
  });
});

it('measures 4,130 km from Berlin', () => {
  expect(calculateQibla({ lat: 52.52, lng: 13.405 }).distanceKm).toBeCloseTo(4130, -1);
});

it('rounds a bearing just below 360° to 0°', () => {
  expect(calculateQibla({ lat: -4, lng: 39.9 }).roundedBearing).toBe(0);
});

it('has a finite bearing at the Kaaba', () => {
  expect(calculateQibla({ lat: 21.4225, lng: 39.8262 })).toMatchObject({
    bearing: 0,
    distanceKm: 0,
  });
});
