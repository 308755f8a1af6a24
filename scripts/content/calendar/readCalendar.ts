import type { z } from 'zod';

import type { CalendarRecord } from '@/domain/today/types';

import { formatRecordLocation } from '../assertions';
import { ContentError, readContentList } from '../readContentFile';

const LEAP_YEAR_MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export interface LocatedRecord<Value> {
  record: Value;
  location: string;
}

function assertMonthIsComplete(
  relativePath: string,
  records: CalendarRecord[],
  dayCount: number,
): void {
  records.forEach(({ dayOfMonth }, index) => {
    if (dayOfMonth === index + 1) return;
    throw new ContentError(
      `${formatRecordLocation(relativePath, index)}, field dayOfMonth: ` +
        `expected ${index + 1}, received ${dayOfMonth}`,
    );
  });
  if (records.length !== dayCount) {
    throw new ContentError(
      `content/${relativePath}: expected ${dayCount} records, received ${records.length}`,
    );
  }
}

/** Reads the twelve month files of a directory. Each has one record per day of a leap year. */
export function readCalendar<Value extends CalendarRecord>(
  directoryName: string,
  recordSchema: z.ZodType<Value>,
): LocatedRecord<Value>[][] {
  return LEAP_YEAR_MONTH_LENGTHS.map((dayCount, monthIndex) => {
    const relativePath = `${directoryName}/${String(monthIndex + 1).padStart(2, '0')}.yaml`;
    const records = readContentList(relativePath, recordSchema);
    assertMonthIsComplete(relativePath, records, dayCount);
    return records.map((record, index) => ({
      record,
      location: formatRecordLocation(relativePath, index),
    }));
  });
}
