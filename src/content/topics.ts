import type { Topic } from '@/domain/topics/topic';

export function listBundledTopics(): Topic[] {
  return require('./generated/topics.json');
}
