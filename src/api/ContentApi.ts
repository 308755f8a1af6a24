import type { VerseReference } from '@/domain/quran/types';

import type { components } from './schema';

export type AnalyticsEvent = components['schemas']['AnalyticsEvent'];

/** The topics stay unparsed here, so that one invalid topic does not discard the others. */
export interface TopicFeed extends Omit<components['schemas']['TopicFeed'], 'topics'> {
  topics: unknown[];
}

/** Requests reject on a timeout, an error status and an unexpected body. */
export interface ContentApi {
  fetchTopics(sinceWeek: string | null): Promise<TopicFeed>;
  searchByMeaning(query: string, signal: AbortSignal): Promise<VerseReference[]>;
  sendEvent(event: AnalyticsEvent): Promise<void>;
  /** Calls `listener` once connected and on every change. Returns the function that disconnects. */
  subscribeToTopicChanges(listener: () => void): () => void;
  /** Turns a topic's `imageUrl` into an absolute URL. */
  resolveImageUrl(imageUrl: string): string;
}
