import { DEFAULT_PRAYER_SETTINGS } from '@/domain/prayer/prayerSettings';

export function createBerlinData(changes = {}) {
  return {
    prayerSettings: {
      ...DEFAULT_PRAYER_SETTINGS,
      locationMode: 'manual',
      lat: 52.52,
      lng: 13.405,
      cityName: 'Berlin',
      countryCode: 'DE',
      timeZone: 'Europe/Berlin',
      method: 'DiyanetGermany',
      hasChosenMethod: true,
      ...changes,
    },
  };
}
