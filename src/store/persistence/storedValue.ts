import { z } from 'zod';

import { parseJson } from '@/domain/parseJson';

export interface StoredFormat<Data> {
  /** The storage key. */
  key: string;
  version: number;
  /** Accepts the data of this and every earlier version, and outputs the current shape. */
  schema: z.ZodType<Data>;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** JSON.stringify omits functions, so a store's actions are not written. */
export function serializeStoredValue<Data>({ version }: StoredFormat<Data>, data: Data): string {
  return JSON.stringify({ version, data });
}

export function parseStoredValue<Data>(
  { version, schema }: StoredFormat<Data>,
  storedText: string,
): { data: Data } | { error: 'corrupt' | 'newerVersion' } {
  const envelope = envelopeSchema.safeParse(parseJson(storedText));
  if (!envelope.success) return { error: 'corrupt' };
  if (envelope.data.version > version) return { error: 'newerVersion' };

  const result = schema.safeParse(envelope.data.data);
  return result.success ? { data: result.data } : { error: 'corrupt' };
}
