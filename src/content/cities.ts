import type { CityIndex } from '@/domain/location/cityIndex';
import { findNearestCity } from '@/domain/location/findNearestCity';
import { searchCityIndex } from '@/domain/location/searchCityIndex';
import type { City, Coordinates } from '@/domain/location/types';

function loadCityIndex(): CityIndex {
  return require('./generated/cities.json');
}

export function searchCities(query: string): City[] {
  return searchCityIndex(loadCityIndex(), query);
}

export function findCityNear(coordinates: Coordinates): City | null {
  return findNearestCity(loadCityIndex(), coordinates);
}
