import { z } from 'zod';

import { normalizeDigits } from '../text/parseInteger';

/** HH:mm. */
export const reminderTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

// The comma is the only separator on a German decimal keypad.
const TYPED_TIME_PATTERN = /^(\d{1,2})(?:(?:[:.,]|uhr|h)?(\d{2}))?(?:uhr|h)?$/i;

/** Converts "7:30", "0730", "7.30 Uhr" or "7" to HH:mm. Returns null if it is not a time of day. */
export function parseReminderTime(text: string): string | null {
  const compactText = normalizeDigits(text)
    .replace(/(\d)\s+(\d)/, '$1:$2')
    .replace(/\s/g, '');
  const [, hour, minute = '00'] = TYPED_TIME_PATTERN.exec(compactText) ?? [];
  if (hour === undefined) return null;
  return reminderTimeSchema.safeParse(`${hour.padStart(2, '0')}:${minute}`).data ?? null;
}
