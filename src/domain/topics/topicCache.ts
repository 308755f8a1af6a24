import { z } from 'zod';

import type { ServedTopics } from './parseServedTopics';
import { isoWeekSchema, type Topic, topicSchema } from './topic';

export const topicCacheSchema = z.object({
  /** Served topics that are not bundled, or are newer than the bundled copy. */
  topics: z.array(topicSchema),
  withdrawnIds: z.array(z.string()),
  /** The `since` of the next request. Null requests everything. */
  syncedWeek: isoWeekSchema.nullable(),
});

export type TopicCache = z.infer<typeof topicCacheSchema>;

export interface TopicUpdate extends ServedTopics {
  withdrawnIds: string[];
  currentWeek: string;
}

export const EMPTY_TOPIC_CACHE: TopicCache = { topics: [], withdrawnIds: [], syncedWeek: null };

function indexTopics(topics: Topic[]): Map<string, Topic> {
  const topicsById = new Map<string, Topic>();
  for (const topic of topics) {
    const known = topicsById.get(topic.id);
    // At an equal version, more cards mean that an older app left out a card type.
    const hasMoreCards =
      topic.version === known?.version && topic.cards.length > known.cards.length;
    if (!known || topic.version > known.version || hasMoreCards) topicsById.set(topic.id, topic);
  }
  return topicsById;
}

/** Returns the latest version of every topic that is not withdrawn, the newest week first. */
export function listCurrentTopics(bundledTopics: Topic[], cache: TopicCache): Topic[] {
  const topicsById = indexTopics([...bundledTopics, ...cache.topics]);
  cache.withdrawnIds.forEach(id => topicsById.delete(id));
  return [...topicsById.values()].sort((first, second) => {
    if (first.publishedWeek === second.publishedWeek) return first.id < second.id ? -1 : 1;
    return first.publishedWeek > second.publishedWeek ? -1 : 1;
  });
}

export function applyTopicUpdate(
  bundledTopics: Topic[],
  cache: TopicCache,
  update: TopicUpdate,
): TopicCache {
  const withdrawnIds = new Set([...cache.withdrawnIds, ...update.withdrawnIds]);
  update.topics.forEach(topic => withdrawnIds.delete(topic.id));
  const merged = {
    topics: [...cache.topics, ...update.topics],
    withdrawnIds: [...withdrawnIds],
    syncedWeek: update.isComplete ? update.currentWeek : cache.syncedWeek,
  };
  const topics = listCurrentTopics(bundledTopics, merged);
  return { ...merged, topics: topics.filter(topic => !bundledTopics.includes(topic)) };
}
