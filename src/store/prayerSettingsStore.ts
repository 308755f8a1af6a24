import { createStore, type StoreApi } from 'zustand';

import { findCityNear } from '@/content/cities';
import type { City, Coordinates, LocationFailure } from '@/domain/location/types';
import {
  DEFAULT_PRAYER_SETTINGS,
  isSameGpsLocation,
  type PrayerSettings,
  prayerSettingsSchema,
} from '@/domain/prayer/prayerSettings';
import type { AsrMadhab, Prayer, PrayerMethod } from '@/domain/prayer/types';

import type { StoreDependencies } from './persistence/persistenceStore';

export const PRAYER_SETTINGS_KEY = 'versweise.prayerSettings';

/** Actions throw on a value that the schema rejects. Forms validate first. */
interface PrayerSettingsState extends PrayerSettings {
  setCity(city: City): void;
  /** Switches to GPS and may ask for permission. A failure keeps the previous location. */
  requestGpsLocation(): Promise<LocationFailure | null>;
  /** Updates a GPS location without any dialog. A failure keeps the previous position. */
  refreshGpsLocation(): Promise<void>;
  setMethod(method: PrayerMethod): void;
  setAsrMadhab(asrMadhab: AsrMadhab): void;
  setOffsetMinutes(prayer: Prayer, minutes: number): void;
  setHijriOffsetDays(hijriOffsetDays: number): void;
  setNotify(prayer: Prayer, isEnabled: boolean): void;
  setReminderTime(reminderTime: string | null): void;
}

export function createPrayerSettingsStore({
  clock,
  location,
  persistStore,
}: StoreDependencies): StoreApi<PrayerSettingsState> {
  // A city that is chosen while a GPS request is pending takes precedence over its result.
  let citySelectionCount = 0;

  const store = createStore<PrayerSettingsState>((set, get) => {
    function updateSettings(changes: Partial<PrayerSettings>): void {
      prayerSettingsSchema.parse({ ...get(), ...changes });
      set(changes);
    }

    function setGpsLocation(coordinates: Coordinates): void {
      const timeZone = clock.getTimeZone();
      // Returning here keeps the city list unloaded on an ordinary launch.
      if (isSameGpsLocation(get(), coordinates, timeZone)) return;

      const city = findCityNear(coordinates);
      const cityName = city?.parentCityName ?? city?.name ?? null;
      const countryCode = city?.countryCode ?? null;
      updateSettings({ locationMode: 'gps', ...coordinates, cityName, countryCode, timeZone });
    }

    return {
      ...DEFAULT_PRAYER_SETTINGS,

      setCity({ lat, lng, name, countryCode, timeZone }) {
        citySelectionCount++;
        updateSettings({ locationMode: 'manual', lat, lng, cityName: name, countryCode, timeZone });
      },

      async requestGpsLocation() {
        const initialSelectionCount = citySelectionCount;
        const result = await location.requestPosition();
        if (citySelectionCount !== initialSelectionCount) return null;
        if ('failure' in result) return result.failure;
        setGpsLocation(result.coordinates);
        return null;
      },

      async refreshGpsLocation() {
        if (get().locationMode !== 'gps') return;
        const result = await location.getPositionSilently();
        if ('failure' in result || get().locationMode !== 'gps') return;
        setGpsLocation(result.coordinates);
      },

      setMethod: method => updateSettings({ method, hasChosenMethod: true }),
      setAsrMadhab: asrMadhab => updateSettings({ asrMadhab }),
      setOffsetMinutes: (prayer, minutes) =>
        updateSettings({ offsetMinutes: { ...get().offsetMinutes, [prayer]: minutes } }),
      setHijriOffsetDays: hijriOffsetDays => updateSettings({ hijriOffsetDays }),
      setNotify: (prayer, isEnabled) =>
        updateSettings({ notify: { ...get().notify, [prayer]: isEnabled } }),
      setReminderTime: reminderTime => updateSettings({ reminderTime }),
    };
  });
  persistStore(store, {
    key: PRAYER_SETTINGS_KEY,
    version: 1,
    schema: prayerSettingsSchema,
  });
  return store;
}
