import { z } from 'zod';

import { type Hadith, HADITH_COLLECTIONS, HADITH_GRADINGS } from '@/domain/today/types';

import { assertUniqueValues } from '../assertions';
import { positiveIntegerSchema, textSchema } from '../schemas';
import { type LocatedRecord, readCalendar } from './readCalendar';

const recordSchema = z
  .strictObject({
    dayOfMonth: positiveIntegerSchema,
    collection: z.enum(HADITH_COLLECTIONS),
    number: textSchema,
    grading: z.enum(HADITH_GRADINGS),
    narrator: textSchema,
    isExcerpt: z.boolean(),
    textGerman: textSchema,
  })
  .transform((record): Hadith => ({ id: `${record.collection}-${record.number}`, ...record }));

export function compileHadith(): LocatedRecord<Hadith>[][] {
  const months = readCalendar('hadith', recordSchema);
  assertUniqueValues(
    'hadith',
    months.flat().map(({ record, location }) => ({ location, value: record.id })),
  );
  return months;
}
