import { z } from 'zod';

import { PARTS_OF_SPEECH } from '@/domain/lexicon/types';

const rootLettersSchema = z.string().regex(/^[ءبت-غف-هوي]{3,4}$/);
const transliterationSchema = z.string().regex(/^[a-zāīūḥṣḍṭẓ‘’ -]+$/);
const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH);

const lemmaRecordSchema = z.strictObject({
  arabic: z.string().regex(/^[\u0621-\u0670 ]+$/),
  transliteration: transliterationSchema,
  partOfSpeech: partOfSpeechSchema,
  meanings: z.array(z.string().min(1)).min(1).max(3),
  /** Empty if only overrides refer to the lemma. */
  stems: z.array(transliterationSchema),
});

export const rootRecordSchema = z
  .strictObject({
    root: rootLettersSchema.nullable(),
    meaning: z.string().min(1).optional(),
    lemmas: z.array(lemmaRecordSchema).min(1),
  })
  .refine(({ root, meaning }) => (root === null) === (meaning === undefined), {
    path: ['meaning'],
    message: 'meaning is required with a root and not allowed without one',
  });

export const overrideRecordSchema = z.strictObject({
  /** The romanized word that each of the positions must hold. */
  word: transliterationSchema,
  lemma: z.strictObject({
    root: rootLettersSchema.nullable(),
    transliteration: transliterationSchema,
    partOfSpeech: partOfSpeechSchema,
  }),
  positions: z.array(z.string().regex(/^\d+:\d+:\d+$/)).min(1),
});

export type LemmaRecord = z.infer<typeof lemmaRecordSchema>;
export type RootRecord = z.infer<typeof rootRecordSchema>;
export type OverrideRecord = z.infer<typeof overrideRecordSchema>;
export type LemmaReference = OverrideRecord['lemma'];
