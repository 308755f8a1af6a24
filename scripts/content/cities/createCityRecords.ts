import type { City } from '@/domain/location/types';

import { findParentCities } from './findParentCities';
import { listRegionNames, matchCityNames, readCityNames, readRegionNames } from './germanNames';
import type { GeoName } from './readGeoNames';

/** GeoNames gives some districts the population of their whole city. */
const MAX_DISTRICT_POPULATION = 10_000;
/** Swiss districts have names such as "Zürich (Kreis 11) / Oerlikon". */
const DISTRICT_PREFIX_PATTERN = /^.*\) \/ /;

export interface CityRecord extends Omit<City, 'id'> {
  spellings: string[];
  population: number;
}

function listSaintVariants(name: string): string[] {
  return [name, name.replace(/\b(Sankt|Saint)\b/, 'St.'), name.replace(/\bSt\./, 'Sankt')];
}

/** Adds German names and regions. The result is sorted by population, the largest first. */
export function createCityRecords(geoNames: GeoName[]): CityRecord[] {
  const namesByGeoName = matchCityNames(geoNames, readCityNames());
  const regionNames = readRegionNames();
  const parentByDistrict = findParentCities(geoNames);

  function getDisplayName(geoName: GeoName): string {
    return namesByGeoName.get(geoName)?.[0] ?? geoName.name.replace(DISTRICT_PREFIX_PATTERN, '');
  }

  function listSpellings(geoName: GeoName): string[] {
    return [...(namesByGeoName.get(geoName) ?? []), geoName.name, geoName.asciiName]
      .map(name => name.replace(DISTRICT_PREFIX_PATTERN, ''))
      .flatMap(listSaintVariants);
  }

  function createRecord(geoName: GeoName): CityRecord {
    const { lat, lng, countryCode, timeZone, population } = geoName;
    const parent = parentByDistrict.get(geoName);
    const parentCityName = parent && getDisplayName(parent);
    // A set, because Berlin is both the parent city and the state of its districts.
    const regionParts = new Set([parentCityName, ...listRegionNames(geoName, regionNames)]);
    return {
      name: getDisplayName(geoName),
      spellings: listSpellings(geoName),
      regionName: [...regionParts].filter(Boolean).join(', '),
      population: parent ? Math.min(population, MAX_DISTRICT_POPULATION) : population,
      parentCityName,
      lat,
      lng,
      countryCode,
      timeZone,
    };
  }

  return geoNames.map(createRecord).sort((first, second) => second.population - first.population);
}
