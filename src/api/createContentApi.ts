import { create as createHttpClient, HttpStatusCode } from 'axios';
import { z } from 'zod';

import { isoWeekSchema, topicSchema } from '@/domain/topics/topic';

import type { ContentApi, TopicFeed } from './ContentApi';
import type { components, paths } from './schema';

type Schemas = components['schemas'];
type Query<Path extends '/topics' | '/search/semantic'> = paths[Path]['get']['parameters']['query'];

const REQUEST_TIMEOUT_MS = 5000;

// The type check fails when the app's topic no longer matches the server's.
topicSchema satisfies z.ZodType<Schemas['Topic']>;

const topicFeedSchema: z.ZodType<TopicFeed> = z.object({
  topics: z.array(z.unknown()),
  withdrawnIds: z.array(z.string()),
  currentWeek: isoWeekSchema,
});

const searchResultSchema: z.ZodType<Schemas['SemanticSearchResult']> = z.object({
  references: z.array(z.object({ surah: z.int(), ayah: z.int() })),
});

export function createContentApi(apiUrl: string): ContentApi {
  const baseURL = apiUrl.replace(/\/$/, '');
  const client = createHttpClient({ baseURL, timeout: REQUEST_TIMEOUT_MS });

  return {
    async fetchTopics(sinceWeek) {
      const params: Query<'/topics'> = { since: sinceWeek ?? undefined };
      const response = await client.get('/topics', { params });
      return topicFeedSchema.parse(response.data);
    },

    async searchByMeaning(query, signal) {
      const params: Query<'/search/semantic'> = { q: query };
      const response = await client.get('/search/semantic', { params, signal });
      return searchResultSchema.parse(response.data).references;
    },

    async sendEvent(event) {
      const batch: Schemas['EventBatch'] = { events: [event] };
      await client.post('/events', batch, {
        validateStatus: status => status === HttpStatusCode.NoContent,
      });
    },

    subscribeToTopicChanges(listener) {
      // A failed connection is dropped: the next tab focus connects and fetches again.
      const socket = new WebSocket(`${baseURL.replace(/^http/, 'ws')}/topics/updates`);
      socket.onopen = () => listener();
      socket.onmessage = () => listener();
      return () => {
        // Android ignores close() during the handshake, so a socket that opens later closes then.
        socket.onopen = () => socket.close();
        socket.onmessage = null;
        socket.close();
      };
    },

    resolveImageUrl: imageUrl => client.getUri({ url: imageUrl }),
  };
}
