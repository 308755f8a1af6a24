/** Degrees north and east. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface City extends Coordinates {
  /** Unique within one build of the city list, so it is not to be stored. */
  id: number;
  name: string;
  /** Tells namesakes apart: "Bayern", "Köln, Nordrhein-Westfalen" or "Türkei". */
  regionName: string;
  /** Set for a district: the city that it belongs to. */
  parentCityName?: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  timeZone: string;
}

export type LocationFailure = 'denied' | 'permanentlyDenied' | 'servicesOff' | 'timeout';
