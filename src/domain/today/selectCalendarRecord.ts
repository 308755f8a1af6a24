import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { formatIsoDate } from '../calendar/dates';
import type { CalendarRecord } from './types';

const MAX_DAYS_IN_YEAR = 366;

/** A calendar record with the ISO date for which it stands. */
export type Dated<Value> = Value & { date: string };

/** Returns the record for the month and day of `isoDate`, or else the most recent earlier one. */
export function selectCalendarRecord<Value extends CalendarRecord>(
  isoDate: string,
  loadMonth: (month: number) => Value[],
): Dated<Value> {
  for (let dayOffset = 0; dayOffset <= MAX_DAYS_IN_YEAR; dayOffset++) {
    const date = subDays(parseISO(isoDate), dayOffset);
    const record = loadMonth(date.getMonth() + 1).find(day => day.dayOfMonth === date.getDate());
    if (record) return { ...record, date: formatIsoDate(date) };
  }
  throw new Error(`the calendar has no record in the year before ${isoDate}`);
}
