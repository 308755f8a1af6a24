import { calculateDistanceKm } from '@/domain/location/greatCircle';

import type { CityRecord } from './createCityRecords';

/** GeoNames lists some places twice, with slightly different coordinates. */
const MAX_DUPLICATE_DISTANCE_KM = 5;
const MIN_TOWN_POPULATION = 5000;

/** Skips a town that is nearer to another of the namesakes, so no two of them get the same one. */
function findNearestTown(
  record: CityRecord,
  namesakes: CityRecord[],
  towns: CityRecord[],
): CityRecord | undefined {
  const candidates = towns
    .filter(town => town.countryCode === record.countryCode && town.name !== record.name)
    .map(town => ({ town, distanceKm: calculateDistanceKm(record, town) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const nearest = candidates.find(({ town, distanceKm }) =>
    namesakes.every(namesake => calculateDistanceKm(namesake, town) >= distanceKm),
  );
  return nearest?.town;
}

/**
 * Drops duplicates, and adds the nearest town to the region of places that share both name and
 * region: "bei Coburg, Bayern". The order is kept.
 */
export function distinguishNamesakes(records: CityRecord[]): CityRecord[] {
  const namesakesByLabel = new Map<string, CityRecord[]>();
  const entries: { record: CityRecord; namesakes: CityRecord[] }[] = [];
  for (const record of records) {
    const label = `${record.name}, ${record.regionName}`;
    const namesakes = namesakesByLabel.get(label) ?? [];
    const isDuplicate = namesakes.some(
      namesake => calculateDistanceKm(record, namesake) < MAX_DUPLICATE_DISTANCE_KM,
    );
    if (isDuplicate) continue;
    namesakes.push(record);
    namesakesByLabel.set(label, namesakes);
    entries.push({ record, namesakes });
  }

  const towns = records.filter(
    record => record.population >= MIN_TOWN_POPULATION && !record.parentCityName,
  );
  return entries.map(({ record, namesakes }) => {
    const town = namesakes.length > 1 ? findNearestTown(record, namesakes, towns) : undefined;
    // The largest namesake is better known than a smaller town beside it.
    if (!town || (record === namesakes[0] && record.population > town.population)) return record;
    return { ...record, regionName: `bei ${town.name}, ${record.regionName}` };
  });
}
