import { z } from 'zod';

import type { Surah } from '../quran/types';
import { isVerseInRange } from '../quran/verseReference';
import { CARD_TYPES, type Topic, topicSchema } from './topic';

const rawTopicSchema = z.looseObject({ cards: z.array(z.looseObject({ type: z.string() })) });

export interface ServedTopics {
  topics: Topic[];
  /** False when a topic or a card was left out, which a later app version may be able to show. */
  isComplete: boolean;
}

/** Parses each topic on its own. It leaves out invalid topics and cards of an unknown type. */
export function parseServedTopics(rawTopics: unknown[], surahs: readonly Surah[]): ServedTopics {
  const topics: Topic[] = [];
  let completeTopicCount = 0;

  for (const value of rawTopics) {
    const rawTopic = rawTopicSchema.safeParse(value).data;
    if (!rawTopic) continue;
    const cards = rawTopic.cards.filter(card => CARD_TYPES.some(type => type === card.type));
    const topic = topicSchema.safeParse({ ...rawTopic, cards }).data;
    if (!topic) continue;
    const references = topic.cards.flatMap(card => card.refs);
    if (!references.every(reference => isVerseInRange(reference, surahs))) continue;

    topics.push(topic);
    if (cards.length === rawTopic.cards.length) completeTopicCount++;
  }
  return { topics, isComplete: completeTopicCount === rawTopics.length };
}
