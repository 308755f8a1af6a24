import { getElementAt } from '../getElementAt';
import { foldText } from '../text/foldText';
import type { City } from './types';

/** The fields that many cities share. */
export interface CityRegion extends Omit<City, 'id' | 'name' | 'lat' | 'lng'> {
  searchText: string;
}

/** A tuple, because field names would double the size of the generated file. */
export type CityRow = [
  name: string,
  searchText: string,
  lat: number,
  lng: number,
  regionIndex: number,
];

export interface CityIndex {
  regions: CityRegion[];
  /** Sorted by population, the largest first. */
  rows: CityRow[];
}

// Scans of all rows read by column, because array destructuring is slow without a JIT compiler.
export const SEARCH_TEXT_COLUMN = 1;
export const LAT_COLUMN = 2;
export const LNG_COLUMN = 3;
export const REGION_COLUMN = 4;

export const NAME_START = '| ';

/**
 * Returns a text such as "| munchen | munich ". Each name follows NAME_START and each word stands
 * between spaces, so a substring test finds the start of a name and either end of a word.
 */
export function createSearchText(names: string[]): string {
  const foldedNames = new Set(names.map(foldText));
  return [...foldedNames].map(name => `${NAME_START}${name} `).join('');
}

export function getCity(index: CityIndex, id: number): City {
  const [name, , lat, lng, regionIndex] = getElementAt(index.rows, id);
  const region = getElementAt(index.regions, regionIndex);
  const { regionName, countryCode, timeZone, parentCityName } = region;
  return { id, name, lat, lng, regionName, countryCode, timeZone, parentCityName };
}
