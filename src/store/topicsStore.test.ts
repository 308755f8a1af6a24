import { listBundledTopics } from '@/content/topics';
import { formatIsoWeek } from '@/domain/calendar/dates';
import { listCurrentTopics } from '@/domain/topics/topicCache';
import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';
import { FREE_TOPIC, PREMIUM_TOPIC, TOPIC_FEED } from '@dev/standInServer/fixtures';

import { createTopicsStore } from './topicsStore';

const [BUNDLED_TOPIC] = listBundledTopics();

let services, store, flushWrites;

async function launchStore() {
  ({ store, flushWrites } = await loadStore(createTopicsStore, services));
}

/** A null feed makes the request fail. */
async function syncFeed(feed) {
  services.api.topicFeed = feed && {
    topics: [],
    withdrawnIds: [],
    currentWeek: '2027-W01',
    ...feed,
  };
  await store.getState().syncTopics();
  await flushWrites();
}

function findTopic({ id }) {
  return listCurrentTopics(listBundledTopics(), store.getState().cache).find(
    topic => topic.id === id,
  );
}

function appendCard(topic, card) {
  return { ...topic, cards: [...topic.cards, { body: 'Text', ...card }] };
}

beforeEach(async () => {
  services = createFakeServices();
  await launchStore();
});

describe.each([
  ['a cached topic', FREE_TOPIC],
  ['a bundled topic', BUNDLED_TOPIC],
])('%s', (_origin, topic) => {
  const nextVersion = { ...topic, version: topic.version + 1, title: 'Korrigiert' };

  beforeEach(() => syncFeed({ topics: [FREE_TOPIC] }));

  it('is replaced by a higher version, also after a restart', async () => {
    await syncFeed({ topics: [nextVersion] });
    await launchStore();

    expect(findTopic(topic)).toEqual(nextVersion);
  });

  it('is not replaced by an equal version', async () => {
    await syncFeed({ topics: [{ ...topic, title: 'Anders' }] });

    expect(findTopic(topic)).toEqual(topic);
  });

  it('is not replaced by a lower version', async () => {
    await syncFeed({ topics: [nextVersion] });

    await syncFeed({ topics: [topic] });

    expect(findTopic(topic)).toEqual(nextVersion);
  });

  it('stays withdrawn after a restart and a later sync', async () => {
    await syncFeed({ withdrawnIds: [topic.id] });
    await launchStore();

    await syncFeed({ currentWeek: '2027-W02' });

    expect(findTopic(topic)).toBeUndefined();
  });

  it('returns when it is published again', async () => {
    await syncFeed({ withdrawnIds: [topic.id] });

    await syncFeed({ topics: [nextVersion] });

    expect(findTopic(topic)).toEqual(nextVersion);
  });

  it('stays available offline', async () => {
    await syncFeed(null);

    expect(store.getState().isOffline).toBe(true);
    expect(findTopic(topic)).toEqual(topic);
  });
});

describe('content that the app cannot show', () => {
  it.each([
    ['null', null],
    ['a topic without cards', { ...PREMIUM_TOPIC, cards: undefined }],
    ['an unknown category', { ...PREMIUM_TOPIC, category: 'history' }],
    [
      'an unknown verse',
      appendCard(PREMIUM_TOPIC, { type: 'text', refs: [{ surah: 2, ayah: 300 }] }),
    ],
    [
      'a wrong quiz index',
      appendCard(PREMIUM_TOPIC, { type: 'quiz', options: ['a', 'b'], correctIndex: 2 }),
    ],
  ])('skips %s and keeps the other topics', async (_case, invalidTopic) => {
    await syncFeed({ topics: [invalidTopic, FREE_TOPIC] });

    expect(store.getState().cache.topics).toEqual([FREE_TOPIC]);
  });

  it('skips only the card of an unknown type', async () => {
    await syncFeed({ topics: [appendCard(FREE_TOPIC, { type: 'audio' })] });

    expect(findTopic(FREE_TOPIC)).toEqual(FREE_TOPIC);
  });

  it('requests skipped content again', async () => {
    await syncFeed({ currentWeek: '2027-W01' });
    await syncFeed({
      currentWeek: '2027-W05',
      topics: [appendCard(FREE_TOPIC, { type: 'audio' })],
    });

    await syncFeed({});

    expect(services.api.topicRequests.at(-1)).toBe('2027-W01');
  });

  it('adds a skipped card once its type is known', async () => {
    await syncFeed({ topics: [appendCard(FREE_TOPIC, { type: 'audio' })] });

    await syncFeed({ topics: [appendCard(FREE_TOPIC, { type: 'text' })] });

    expect(findTopic(FREE_TOPIC).cards).toHaveLength(4);
  });
});

describe('requests', () => {
  it("continues from the server's week across a restart and a year's end", async () => {
    await syncFeed({ currentWeek: '2026-W53' });
    await launchStore();
    await syncFeed({ currentWeek: '2027-W01' });
    await syncFeed({});

    expect(services.api.topicRequests).toEqual([null, '2026-W53', '2027-W01']);
  });

  it('is online again after a successful request', async () => {
    await syncFeed(null);

    await syncFeed({});

    expect(store.getState().isOffline).toBe(false);
  });

  it('ignores a response that arrives after a newer one', async () => {
    let resolveRequest;
    jest
      .spyOn(services.api, 'fetchTopics')
      .mockReturnValueOnce(new Promise(resolve => (resolveRequest = resolve)));
    const slowSync = store.getState().syncTopics();
    await syncFeed({ withdrawnIds: [FREE_TOPIC.id] });

    resolveRequest(TOPIC_FEED);
    await slowSync;

    expect(findTopic(FREE_TOPIC)).toBeUndefined();
  });
});

describe('the cache', () => {
  it("lists the newest week first across a year's end", async () => {
    await syncFeed({ topics: [{ ...FREE_TOPIC, publishedWeek: '2026-W53' }, PREMIUM_TOPIC] });

    const topics = listCurrentTopics([], store.getState().cache);

    expect(topics.map(topic => topic.publishedWeek)).toEqual(['2027-W01', '2026-W53']);
  });

  it('holds no copy of an unchanged bundled topic', async () => {
    await syncFeed({ topics: listBundledTopics() });

    expect(store.getState().cache.topics).toEqual([]);
  });

  it('is not written for an unchanged feed', async () => {
    await syncFeed(TOPIC_FEED);
    const setItem = jest.spyOn(services.storage, 'setItem');

    await syncFeed(TOPIC_FEED);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('is requested in full when one of its keys is corrupt', async () => {
    await syncFeed(TOPIC_FEED);
    services.storage.values.set('versweise.topicCache.3', '{');
    await launchStore();

    await syncFeed(TOPIC_FEED);

    expect(services.api.topicRequests).toEqual([null, null]);
  });

  it('holds ten years of weekly topics of 6 kB within 2 MB per key', async () => {
    const cards = Array(8).fill({ type: 'text', body: 'Wort '.repeat(150) });
    const topics = Array.from({ length: 522 }, (_, weekIndex) => {
      const publishedWeek = formatIsoWeek(new Date(2027, 0, 4 + 7 * weekIndex));
      return { ...FREE_TOPIC, id: `topic-${weekIndex}`, publishedWeek, cards };
    });

    await syncFeed({ topics, currentWeek: '2037-W01' });
    await launchStore();

    const byteCounts = [...services.storage.values.values()].map(text => Buffer.byteLength(text));
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
    expect(store.getState().cache.topics).toHaveLength(522);
  });
});
