import { z } from 'zod';

export const TOPIC_CATEGORIES = ['language', 'root', 'connection'] as const;
export const CARD_TYPES = ['text', 'word', 'root', 'verseLink', 'quiz'] as const;

export const isoWeekSchema = z.string().regex(/^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/);
const textSchema = z.string().trim().min(1);
const positiveIntegerSchema = z.int().min(1);

const referenceSchema = z.object({
  surah: positiveIntegerSchema,
  ayah: positiveIntegerSchema,
  wordFrom: positiveIntegerSchema.optional(),
  wordTo: positiveIntegerSchema.optional(),
});

const baseCardSchema = z.object({
  title: textSchema.optional(),
  body: textSchema,
  arabic: textSchema.optional(),
  refs: z.array(referenceSchema).default([]),
});

const rootCardSchema = baseCardSchema.extend({
  type: z.literal('root'),
  root: textSchema,
  occurrenceCount: positiveIntegerSchema.optional(),
  family: z
    .array(z.object({ arabic: textSchema, transliteration: textSchema, german: textSchema }))
    .default([]),
});

const quizCardSchema = baseCardSchema
  .extend({
    type: z.literal('quiz'),
    options: z.array(textSchema).min(2),
    correctIndex: z.int().min(0),
    explanation: textSchema.optional(),
  })
  .superRefine(({ correctIndex, options }, context) => {
    if (correctIndex < options.length) return;
    const message = `${correctIndex} is out of range for ${options.length} options`;
    context.addIssue({ code: 'custom', path: ['correctIndex'], message });
  });

const cardSchema = z.discriminatedUnion('type', [
  baseCardSchema.extend({ type: z.enum(['text', 'word', 'verseLink']) }),
  rootCardSchema,
  quizCardSchema,
]);

export const topicSchema = z.object({
  id: textSchema,
  title: textSchema,
  category: z.enum(TOPIC_CATEGORIES),
  publishedWeek: isoWeekSchema,
  premium: z.boolean(),
  version: positiveIntegerSchema,
  coverText: textSchema,
  sourceNames: z.array(textSchema).min(1),
  /** An absolute URL, or a path on the content server. */
  imageUrl: textSchema.optional(),
  cards: z.array(cardSchema).min(3).max(8),
});

export type Topic = z.infer<typeof topicSchema>;
export type TopicCard = z.infer<typeof cardSchema>;
export type RootCard = z.infer<typeof rootCardSchema>;
export type QuizCard = z.infer<typeof quizCardSchema>;
