import { listRegionNames, matchCityNames } from './germanNames';

const MUNICH = { name: 'Munich', countryCode: 'DE', stateCode: '02' };

it('rejects a name for a city that is not listed', () => {
  expect(() => matchCityNames([MUNICH], { AT: { Munich: ['München'] } })).toThrow(
    'content/cities/names.yaml: AT has no city "Munich"',
  );
});

it('rejects an incomplete table of states', () => {
  expect(() => listRegionNames(MUNICH, { countries: {}, states: { DE: {} } })).toThrow(
    'content/cities/regions.yaml: DE lacks state "02"',
  );
});
