import {
  type CityIndex,
  type CityRegion,
  type CityRow,
  createSearchText,
} from '@/domain/location/cityIndex';

import { type CityRecord, createCityRecords } from './createCityRecords';
import { distinguishNamesakes } from './distinguishNamesakes';
import { readGeoNames } from './readGeoNames';

/** Three decimals are about 100 m, or a quarter of a second in prayer times. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

export function compileCities(): CityIndex {
  const regions: CityRegion[] = [];
  const regionIndexByKey = new Map<string, number>();

  function internRegion({ regionName, parentCityName, countryCode, timeZone }: CityRecord): number {
    const region = { regionName, parentCityName, countryCode, timeZone };
    const key = JSON.stringify(region);
    const regionIndex = regionIndexByKey.get(key) ?? regions.length;
    regionIndexByKey.set(key, regionIndex);
    regions[regionIndex] ??= { ...region, searchText: createSearchText([regionName]) };
    return regionIndex;
  }

  const records = distinguishNamesakes(createCityRecords(readGeoNames()));
  const rows = records.map((record): CityRow => [
    record.name,
    createSearchText(record.spellings),
    roundCoordinate(record.lat),
    roundCoordinate(record.lng),
    internRegion(record),
  ]);
  return { regions, rows };
}
