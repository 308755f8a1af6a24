import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

export interface HijriDate {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** The whole Gregorian years that the Umm al-Qura tables cover. */
const FIRST_SUPPORTED_YEAR = 1925;
const LAST_SUPPORTED_YEAR = 2076;

/** Converts an ISO date by the Umm al-Qura calendar. Returns null outside its tables. */
export function convertToHijriDate(isoDate: string, offsetDays: number): HijriDate | null {
  const date = addDays(parseISO(isoDate), offsetDays);
  const year = date.getFullYear();
  if (year < FIRST_SUPPORTED_YEAR || year > LAST_SUPPORTED_YEAR) return null;
  return gregorianToHijri({ year, month: date.getMonth() + 1, day: date.getDate() });
}
