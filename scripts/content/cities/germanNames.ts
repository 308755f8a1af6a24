import { z } from 'zod';

import { ContentError, readContentFile } from '../readContentFile';
import { textSchema } from '../schemas';
import type { GeoName } from './readGeoNames';

const NAMES_PATH = 'cities/names.yaml';
const REGIONS_PATH = 'cities/regions.yaml';

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
const nameListSchema = z.array(textSchema).min(1);
const cityNamesSchema = z.record(countryCodeSchema, z.record(textSchema, nameListSchema));
const regionNamesSchema = z.strictObject({
  countries: z.record(countryCodeSchema, textSchema),
  states: z.record(countryCodeSchema, z.record(textSchema, textSchema)),
});

type CityNames = z.infer<typeof cityNamesSchema>;
type RegionNames = z.infer<typeof regionNamesSchema>;

const standardCountryNames = new Intl.DisplayNames('de', { type: 'region' });

export function readCityNames(): CityNames {
  return readContentFile(NAMES_PATH, cityNamesSchema);
}

export function readRegionNames(): RegionNames {
  return readContentFile(REGIONS_PATH, regionNamesSchema);
}

/** Assigns each list of names to the first place that has its key as the name. */
export function matchCityNames(geoNames: GeoName[], cityNames: CityNames): Map<GeoName, string[]> {
  const namesByGeoName = new Map<GeoName, string[]>();
  for (const [countryCode, entries] of Object.entries(cityNames)) {
    for (const [name, names] of Object.entries(entries)) {
      const geoName = geoNames.find(item => item.countryCode === countryCode && item.name === name);
      if (!geoName) {
        throw new ContentError(`content/${NAMES_PATH}: ${countryCode} has no city "${name}"`);
      }
      namesByGeoName.set(geoName, names);
    }
  }
  return namesByGeoName;
}

/** Returns the state where the country has a table of them, and the country except for Germany. */
export function listRegionNames(geoName: GeoName, { countries, states }: RegionNames): string[] {
  const { countryCode, stateCode } = geoName;
  const stateName = states[countryCode]?.[stateCode];
  if (countryCode in states && !stateName) {
    throw new ContentError(`content/${REGIONS_PATH}: ${countryCode} lacks state "${stateCode}"`);
  }
  const countryName = countries[countryCode] ?? standardCountryNames.of(countryCode);
  const names = countryCode === 'DE' ? [stateName] : [stateName, countryName];
  return names.filter(name => name !== undefined);
}
