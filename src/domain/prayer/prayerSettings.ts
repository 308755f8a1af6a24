import { z } from 'zod';

import { calculateDistanceKm } from '../location/greatCircle';
import type { Coordinates } from '../location/types';
import { reminderTimeSchema } from '../reminders/reminderTime';
import { parseInteger } from '../text/parseInteger';
import { ASR_MADHABS, PRAYER_METHODS, type PrayerConfig, PRAYERS } from './types';

export const MAX_OFFSET_MINUTES = 30;
export const MAX_HIJRI_OFFSET_DAYS = 2;
/** In Germany, 2 km to the east or west move the times by about 7 seconds. */
const MIN_MOVEMENT_KM = 2;

const offsetSchema = z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES);

export const prayerSettingsSchema = z.object({
  locationMode: z.enum(['gps', 'manual', 'none']),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  /** Like `countryCode`, also null for a GPS position that is far from every listed city. */
  cityName: z.string().nullable(),
  countryCode: z.string().nullable(),
  timeZone: z.string().nullable(),
  method: z.enum(PRAYER_METHODS),
  hasChosenMethod: z.boolean(),
  asrMadhab: z.enum(ASR_MADHABS),
  offsetMinutes: z.record(z.enum(PRAYERS), offsetSchema),
  hijriOffsetDays: z.int().min(-MAX_HIJRI_OFFSET_DAYS).max(MAX_HIJRI_OFFSET_DAYS),
  notify: z.record(z.enum(PRAYERS), z.boolean()),
  /** The time of the daily verse reminder, or null if it is off. */
  reminderTime: reminderTimeSchema.nullable(),
});

export type PrayerSettings = z.infer<typeof prayerSettingsSchema>;

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  locationMode: 'none',
  lat: null,
  lng: null,
  cityName: null,
  countryCode: null,
  timeZone: null,
  method: 'MWL',
  hasChosenMethod: false,
  asrMadhab: 'shafi',
  offsetMinutes: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  hijriOffsetDays: 0,
  notify: { fajr: false, dhuhr: false, asr: false, maghrib: false, isha: false },
  reminderTime: null,
};

/** Returns null without a location. Results for unchanged settings are shallowly equal. */
export function selectPrayerConfig(settings: PrayerSettings): PrayerConfig | null {
  const { lat, lng, timeZone } = settings;
  if (lat === null || lng === null || timeZone === null) return null;
  const { countryCode, method, asrMadhab, offsetMinutes, hijriOffsetDays } = settings;
  return { lat, lng, timeZone, countryCode, method, asrMadhab, offsetMinutes, hijriOffsetDays };
}

export function countReminders({ notify, reminderTime }: PrayerSettings): number {
  return PRAYERS.filter(prayer => notify[prayer]).length + (reminderTime === null ? 0 : 1);
}

/** Whether the stored location is a GPS position near `coordinates`, in the same time zone. */
export function isSameGpsLocation(
  settings: PrayerSettings,
  coordinates: Coordinates,
  timeZone: string,
): boolean {
  const config = selectPrayerConfig(settings);
  if (settings.locationMode !== 'gps' || config?.timeZone !== timeZone) return false;
  return calculateDistanceKm(config, coordinates) < MIN_MOVEMENT_KM;
}

/** Parses "5", "+5" or "−3 Min.". Returns null for other text and beyond MAX_OFFSET_MINUTES. */
export function parseOffsetMinutes(text: string): number | null {
  const numberText = text.trim().replace(/min(\.|uten?)?$/i, '');
  return offsetSchema.safeParse(parseInteger(numberText)).data ?? null;
}
