import { getEffectiveMethod, listAvailableMethods } from './methods';

it.each([
  ['DiyanetGermany', 'DE', 'DiyanetGermany'],
  ['DiyanetGermany', 'AT', 'DiyanetGermany'],
  ['DiyanetGermany', 'CH', 'DiyanetGermany'],
  ['DiyanetGermany', 'NL', 'Turkey'],
  ['DiyanetGermany', null, 'Turkey'],
  ['MWL', 'TR', 'MWL'],
])('resolves %s in %s to %s', (method, countryCode, expected) => {
  expect(getEffectiveMethod(method, countryCode)).toBe(expected);
});

it.each([
  ['DE', ['DiyanetGermany', 'MWL', 'Turkey', 'Egypt', 'Makkah', 'Karachi', 'ISNA']],
  ['TR', ['MWL', 'Turkey', 'Egypt', 'Makkah', 'Karachi', 'ISNA']],
])('offers in %s the methods %j', (countryCode, expected) => {
  expect(listAvailableMethods(countryCode)).toEqual(expected);
});
