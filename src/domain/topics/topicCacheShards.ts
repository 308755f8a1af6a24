import type { TopicCache } from './topicCache';

/** Ten years of weekly topics can exceed the 2 MB that Android reads from one storage key. */
export const SHARD_COUNT = 4;

/** Returns the part of the cache that one storage key holds. Topics are distributed by year. */
export function selectShard(cache: TopicCache, shardIndex: number): TopicCache {
  const topics = cache.topics.filter(
    topic => Number.parseInt(topic.publishedWeek, 10) % SHARD_COUNT === shardIndex,
  );
  return { ...cache, topics };
}

/** Takes the earliest `syncedWeek`, so that the next request refills a lost or outdated shard. */
export function joinShards(shards: TopicCache[]): TopicCache {
  const [earliestWeek] = shards.map(shard => shard.syncedWeek ?? '').sort();
  return {
    topics: shards.flatMap(shard => shard.topics),
    withdrawnIds: [...new Set(shards.flatMap(shard => shard.withdrawnIds))],
    syncedWeek: earliestWeek || null,
  };
}
