import { useMemo } from 'react';

import { listBundledTopics } from '@/content/topics';
import type { Topic } from '@/domain/topics/topic';
import { listCurrentTopics } from '@/domain/topics/topicCache';
import { useAppStore } from '@/store/StoresContext';

import { useCurrentWeek } from './useCurrentDate';

/** Returns the bundled and cached topics up to the current week, the newest first. */
export function useTopics(): Topic[] {
  const cache = useAppStore('topics', state => state.cache);
  const currentWeek = useCurrentWeek();
  return useMemo(
    () =>
      listCurrentTopics(listBundledTopics(), cache).filter(
        topic => topic.publishedWeek <= currentWeek,
      ),
    [cache, currentWeek],
  );
}
