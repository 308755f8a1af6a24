import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';

/** Returns the device's local calendar date, such as "2027-01-09". */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns a date such as "Samstag, 9. Januar", with a no-break space before the month. */
export function formatWeekdayAndDate(date: Date): string {
  return format(date, 'EEEE, d.\u00A0MMMM', { locale: de });
}

/** Returns the ISO week, such as "2026-W53". These strings sort chronologically. */
export function formatIsoWeek(date: Date): string {
  return format(date, "RRRR-'W'II");
}
