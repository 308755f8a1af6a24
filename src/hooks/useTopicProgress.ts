import type { Topic } from '@/domain/topics/topic';
import { getTopicProgress, type TopicProgress } from '@/domain/topics/topicProgress';
import { useAppStore } from '@/store/StoresContext';

export function useTopicProgress(topic: Topic): TopicProgress {
  const records = useAppStore('topicProgress', state => state.records);
  return getTopicProgress(records, topic);
}
