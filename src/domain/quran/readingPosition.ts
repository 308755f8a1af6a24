import { z } from 'zod';

export const readingPositionSchema = z.object({
  surah: z.int(),
  ayah: z.int(),
  updatedAt: z.iso.datetime(),
});

export type ReadingPosition = z.infer<typeof readingPositionSchema>;
