import type { AnalyticsEvent, ContentApi, TopicFeed } from '@/api/ContentApi';
import type { VerseReference } from '@/domain/quran/types';

/** The content server in memory, for tests. A null response makes the request fail, as offline. */
export class FakeContentApi implements ContentApi {
  topicFeed: TopicFeed | null = null;
  semanticResult: VerseReference[] | null = null;
  readonly topicRequests: (string | null)[] = [];
  readonly searchRequests: { query: string; signal: AbortSignal }[] = [];
  readonly sentEvents: AnalyticsEvent[] = [];
  readonly listeners = new Set<() => void>();

  async fetchTopics(sinceWeek: string | null): Promise<TopicFeed> {
    this.topicRequests.push(sinceWeek);
    if (!this.topicFeed) throw new Error('simulated network error for /topics');
    return this.topicFeed;
  }

  async searchByMeaning(query: string, signal: AbortSignal): Promise<VerseReference[]> {
    this.searchRequests.push({ query, signal });
    if (!this.semanticResult) throw new Error('simulated network error for /search/semantic');
    return this.semanticResult;
  }

  async sendEvent(event: AnalyticsEvent): Promise<void> {
    this.sentEvents.push(event);
  }

  subscribeToTopicChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  resolveImageUrl(imageUrl: string): string {
    return imageUrl;
  }

  publishFeed(topicFeed: TopicFeed): void {
    this.topicFeed = topicFeed;
    this.listeners.forEach(listener => listener());
  }
}
