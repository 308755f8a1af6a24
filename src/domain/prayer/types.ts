import type { Coordinates } from '../location/types';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
/** The rows of a timetable: the five prayers and sunrise. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
/** In the order of the method picker. */
export const PRAYER_METHODS = [
  'DiyanetGermany',
  'MWL',
  'Turkey',
  'Egypt',
  'Makkah',
  'Karachi',
  'ISNA',
] as const;
export const ASR_MADHABS = ['shafi', 'hanafi'] as const;

export type Prayer = (typeof PRAYERS)[number];
export type TimeName = (typeof TIME_NAMES)[number];
export type PrayerMethod = (typeof PRAYER_METHODS)[number];
export type AsrMadhab = (typeof ASR_MADHABS)[number];

/** Unrounded minutes after 00:00 UTC of one day. NaN stands for a time that does not occur. */
export type UtcMinutes = Record<TimeName, number>;

/** Everything that determines the prayer times. */
export interface PrayerConfig extends Coordinates {
  timeZone: string;
  countryCode: string | null;
  method: PrayerMethod;
  asrMadhab: AsrMadhab;
  offsetMinutes: Record<Prayer, number>;
  hijriOffsetDays: number;
}

export interface PrayerDay {
  isoDate: string;
  /** Rounded to whole minutes, offsets included. */
  times: Record<TimeName, Date>;
  /** True around polar day and polar night, when the times are those of a lower latitude. */
  isEstimated: boolean;
  isRamadan: boolean;
}

export interface PrayerEvent {
  prayer: Prayer;
  time: Date;
  /** The day that the prayer belongs to. An Isha after midnight belongs to the previous date. */
  day: PrayerDay;
}
