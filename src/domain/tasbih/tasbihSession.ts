import { z } from 'zod';

import { parseInteger } from '../text/parseInteger';
import { DHIKR_IDS } from './dhikr';

export const PRESET_TARGETS = [33, 99] as const;
export const MIN_TARGET = 1;
export const MAX_TARGET = 10_000;

export const targetSchema = z.int().min(MIN_TARGET).max(MAX_TARGET);

export const tasbihSessionSchema = z.object({
  id: z.uuid(),
  dhikrId: z.enum(DHIKR_IDS),
  count: z.int().min(0),
  target: targetSchema,
  updatedAt: z.iso.datetime(),
});

export type TasbihSession = z.infer<typeof tasbihSessionSchema>;

/** Returns null unless `text` is an integer from MIN_TARGET to MAX_TARGET. */
export function parseTarget(text: string): number | null {
  return targetSchema.safeParse(parseInteger(text)).data ?? null;
}
