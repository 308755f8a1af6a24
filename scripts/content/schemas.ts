import { z } from 'zod';

import { SURAH_COUNT } from '@/domain/quran/types';

export const textSchema = z.string().trim().min(1);
export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const surahNumberSchema = z.int().min(1).max(SURAH_COUNT);
export const positiveIntegerSchema = z.int().min(1);

export function createProseSchema(minWordCount: number, maxWordCount: number): z.ZodString {
  return textSchema.refine(text => {
    const wordCount = text.split(/\s+/).length;
    return wordCount >= minWordCount && wordCount <= maxWordCount;
  }, `expected ${minWordCount} to ${maxWordCount} words`);
}
