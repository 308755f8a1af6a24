import { z } from 'zod';

import type { Topic } from './topic';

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

/** Returns the saved progress, or a fresh one when there is none or the card count has changed. */
export function getTopicProgress(records: TopicProgress[], topic: Topic): TopicProgress {
  const cardCount = topic.cards.length;
  const saved = records.find(progress => progress.topicId === topic.id);
  if (saved?.cardCount === cardCount) return saved;
  return {
    topicId: topic.id,
    lastCard: 0,
    completed: false,
    quizCorrect: 0,
    quizAnswers: {},
    cardCount,
  };
}

/** Moves to a card. Reaching the last one completes the topic. */
export function moveToCard(progress: TopicProgress, cardIndex: number): TopicProgress {
  const lastIndex = progress.cardCount - 1;
  const lastCard = Math.min(Math.max(cardIndex, 0), lastIndex);
  return { ...progress, lastCard, completed: progress.completed || lastCard === lastIndex };
}

/** Records the answer to the current card. Only the first answer counts. */
export function answerQuiz(
  progress: TopicProgress,
  topic: Topic,
  optionIndex: number,
): TopicProgress {
  const quizAnswers: TopicProgress['quizAnswers'] = {
    [progress.lastCard]: optionIndex,
    ...progress.quizAnswers,
  };
  const correctCards = topic.cards.filter(
    (card, index) => card.type === 'quiz' && card.correctIndex === quizAnswers[index],
  );
  return { ...progress, quizAnswers, quizCorrect: correctCards.length };
}

/** Prepares a finished topic for a second reading. It stays completed. */
export function rewindTopic(progress: TopicProgress): TopicProgress {
  return { ...progress, lastCard: 0, quizAnswers: {} };
}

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
