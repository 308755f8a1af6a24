import { z } from 'zod';

export const topicProgressSchema = z
  .object({
    topicId: z.string().min(1),
    /** Zero-based index of the card that was open last. */
    lastCard: z.int().min(0),
    completed: z.boolean(),
    quizCorrect: z.int().min(0),
    /** The chosen option of each answered quiz, by card index. */
    quizAnswers: z.record(z.string(), z.int().min(0)),
    /** The topic's card count when this was saved. An update that changes it resets the progress. */
    cardCount: z.int().min(1),
  })
  .refine(progress => progress.lastCard < progress.cardCount, 'lastCard must be below cardCount');

export type TopicProgress = z.infer<typeof topicProgressSchema>;

function isFurther(progress: TopicProgress, otherProgress: TopicProgress): boolean {
  if (progress.cardCount !== otherProgress.cardCount) return false;
  if (progress.completed !== otherProgress.completed) return progress.completed;
  return progress.lastCard > otherProgress.lastCard;
}

/** Keeps the further progress of each topic, and the local one where they cannot be compared. */
export function mergeTopicProgress(
  local: TopicProgress[],
  imported: TopicProgress[],
): TopicProgress[] {
  const progressByTopicId = new Map(local.map(progress => [progress.topicId, progress]));
  for (const progress of imported) {
    const existing = progressByTopicId.get(progress.topicId);
    if (!existing || isFurther(progress, existing))
      progressByTopicId.set(progress.topicId, progress);
  }
  return [...progressByTopicId.values()];
}
