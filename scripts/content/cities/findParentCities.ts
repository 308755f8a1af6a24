import { DISTRICT_FEATURE_CODE, type GeoName, isInFullyCoveredCountry } from './readGeoNames';

/** In a city of this size, every other place is a district, even if GeoNames does not say so. */
const MIN_LARGE_CITY_POPULATION = 50_000;

/** Maps each district to the largest place of its municipality. `geoNames` is sorted by size. */
export function findParentCities(geoNames: GeoName[]): Map<GeoName, GeoName> {
  const membersByMunicipality = new Map<string, GeoName[]>();
  for (const geoName of geoNames) {
    if (!isInFullyCoveredCountry(geoName) || geoName.municipalityCode === '') continue;
    const key = `${geoName.countryCode}.${geoName.municipalityCode}`;
    membersByMunicipality.set(key, [...(membersByMunicipality.get(key) ?? []), geoName]);
  }

  const parentByDistrict = new Map<GeoName, GeoName>();
  for (const members of membersByMunicipality.values()) {
    const parent = members.find(member => member.featureCode !== DISTRICT_FEATURE_CODE);
    if (!parent) continue;
    const isLargeCity = parent.population >= MIN_LARGE_CITY_POPULATION;
    for (const member of members) {
      const isDistrict = isLargeCity || member.featureCode === DISTRICT_FEATURE_CODE;
      if (member !== parent && isDistrict) parentByDistrict.set(member, parent);
    }
  }
  return parentByDistrict;
}
