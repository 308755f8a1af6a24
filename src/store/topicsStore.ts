import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand';

import { listSurahs } from '@/content/quran';
import { listBundledTopics } from '@/content/topics';
import { parseServedTopics } from '@/domain/topics/parseServedTopics';
import {
  applyTopicUpdate,
  EMPTY_TOPIC_CACHE,
  type TopicCache,
  topicCacheSchema,
} from '@/domain/topics/topicCache';
import { joinShards, selectShard, SHARD_COUNT } from '@/domain/topics/topicCacheShards';

import type { StoreDependencies } from './persistence/persistenceStore';

interface TopicsState {
  cache: TopicCache;
  /** True when the latest request failed. */
  isOffline: boolean;
  /** Fetches what changed on the server. Never rejects. */
  syncTopics(): Promise<void>;
}

export function createTopicsStore({ api, persistStore }: StoreDependencies): StoreApi<TopicsState> {
  const shards = Array.from({ length: SHARD_COUNT }, () => createStore(() => EMPTY_TOPIC_CACHE));
  let latestRequestId = 0;

  function saveCache(cache: TopicCache): void {
    shards.forEach((shard, index) => {
      const data = selectShard(cache, index);
      if (!dequal(data, shard.getState())) shard.setState(data);
    });
  }

  const store = createStore<TopicsState>((set, get) => ({
    cache: EMPTY_TOPIC_CACHE,
    isOffline: false,

    async syncTopics() {
      const requestId = ++latestRequestId;
      const feed = await api.fetchTopics(get().cache.syncedWeek).catch(() => null);
      if (requestId !== latestRequestId) return;

      set({ isOffline: feed === null });
      if (!feed) return;
      const update = { ...feed, ...parseServedTopics(feed.topics, listSurahs()) };
      saveCache(applyTopicUpdate(listBundledTopics(), get().cache, update));
    },
  }));

  shards.forEach((shard, index) => {
    persistStore(shard, {
      key: `versweise.topicCache.${index}`,
      version: 1,
      schema: topicCacheSchema,
    });
    shard.subscribe(() =>
      store.setState({ cache: joinShards(shards.map(item => item.getState())) }),
    );
  });
  return store;
}
