import { PRAYER_METHODS, type PrayerMethod } from './types';

const DIYANET_GERMANY_COUNTRY_CODES = ['DE', 'AT', 'CH'];

/** Outside Germany, Austria and Switzerland, Turkey replaces DiyanetGermany. */
export function getEffectiveMethod(method: PrayerMethod, countryCode: string | null): PrayerMethod {
  const isAbroad = countryCode === null || !DIYANET_GERMANY_COUNTRY_CODES.includes(countryCode);
  return method === 'DiyanetGermany' && isAbroad ? 'Turkey' : method;
}

export function listAvailableMethods(countryCode: string | null): PrayerMethod[] {
  return PRAYER_METHODS.filter(method => getEffectiveMethod(method, countryCode) === method);
}
