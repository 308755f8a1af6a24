import { z } from 'zod';

import { cleanQuery, getQueryLengthError } from './query';
import { MATCH_TYPES } from './types';

const MAX_ENTRY_COUNT = 20;

export const searchEntrySchema = z.object({
  query: z.string(),
  type: z.enum(MATCH_TYPES),
  at: z.iso.datetime(),
});

type SearchEntry = z.infer<typeof searchEntrySchema>;

/** Puts `entry` first and drops an earlier entry whose query differs only in case or spacing. */
export function addSearchEntry(entries: SearchEntry[], entry: SearchEntry): SearchEntry[] {
  const query = cleanQuery(entry.query);
  if (getQueryLengthError(query)) return entries;

  const otherEntries = entries.filter(other => other.query.toLowerCase() !== query.toLowerCase());
  return [{ ...entry, query }, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
}
