import { millisecondsInDay } from 'date-fns/constants';

/** Returns the number of days since 1970-01-01, which does not depend on any time zone. */
export function convertToEpochDay(isoDate: string): number {
  return Date.parse(isoDate) / millisecondsInDay;
}

export function getUtcMidnight(epochDay: number): Date {
  return new Date(epochDay * millisecondsInDay);
}

export function convertToIsoDate(epochDay: number): string {
  return getUtcMidnight(epochDay).toISOString().slice(0, 10);
}

export function addDaysToIsoDate(isoDate: string, dayCount: number): string {
  return convertToIsoDate(convertToEpochDay(isoDate) + dayCount);
}
