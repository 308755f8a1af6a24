import { calculateGeomagneticField } from './geomagneticField';

const BERLIN = { lat: 52.52, lng: 13.405 };

afterEach(() => jest.restoreAllMocks());

it('gives Berlin a declination of +5.2° and 50 µT in 2027', () => {
  expect(calculateGeomagneticField(BERLIN, new Date('2027-01-15'))).toEqual({
    declination: expect.closeTo(5.2, 1),
    strengthMicrotesla: expect.closeTo(50, 0),
  });
});

it("extrapolates after the model's last valid date", () => {
  // geomagnetism logs every extrapolation.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  expect(calculateGeomagneticField(BERLIN, new Date('2032-01-15')).declination).toBeCloseTo(6, 0);
});
