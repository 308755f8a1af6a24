import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  mergeTopicProgress,
  type TopicProgress,
  topicProgressSchema,
} from '@/domain/topics/topicProgress';

import type { StoreDependencies } from './persistence/persistenceStore';

export const TOPIC_PROGRESS_KEY = 'versweise.topicProgress';

const schema = z.object({ records: z.array(topicProgressSchema) });

interface TopicProgressState extends z.infer<typeof schema> {
  saveProgress(progress: TopicProgress): void;
  mergeProgress(importedRecords: TopicProgress[]): void;
}

export function createTopicProgressStore({
  persistStore,
}: StoreDependencies): StoreApi<TopicProgressState> {
  const store = createStore<TopicProgressState>((set, get) => ({
    records: [],

    saveProgress(progress) {
      const otherRecords = get().records.filter(({ topicId }) => topicId !== progress.topicId);
      set({ records: [...otherRecords, progress] });
    },

    mergeProgress: importedRecords =>
      set({ records: mergeTopicProgress(get().records, importedRecords) }),
  }));
  persistStore(store, { key: TOPIC_PROGRESS_KEY, version: 1, schema });
  return store;
}
