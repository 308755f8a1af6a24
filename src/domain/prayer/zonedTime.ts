/** Constructing a formatter costs far more than using it. */
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('de-DE', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

type DateTimeParts = Partial<Record<Intl.DateTimeFormatPartTypes, string>>;

function getDateTimeParts(time: Date, timeZone: string): DateTimeParts {
  const parts = getFormatter(timeZone).formatToParts(time);
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

/** Returns a time such as "06:09". */
export function formatZonedTime(time: Date, timeZone: string): string {
  const { hour, minute } = getDateTimeParts(time, timeZone);
  return `${hour}:${minute}`;
}

/** Returns a date such as "2027-01-09". */
export function formatZonedIsoDate(time: Date, timeZone: string): string {
  const { year, month, day } = getDateTimeParts(time, timeZone);
  return `${year}-${month}-${day}`;
}

/** Compares what the clocks show, so Europe/Vienna does not differ from Europe/Berlin. */
export function hasDifferentClock(now: Date, timeZone: string, deviceTimeZone: string): boolean {
  return getFormatter(timeZone).format(now) !== getFormatter(deviceTimeZone).format(now);
}
