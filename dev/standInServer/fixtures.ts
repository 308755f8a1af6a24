import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export const FREE_TOPIC: Schemas['Topic'] = {
  id: 'stand-in-free',
  title: 'Testthema, kostenlos',
  category: 'language',
  publishedWeek: '2027-W01',
  premium: false,
  version: 1,
  coverText: 'نُور',
  sourceNames: ['Testdaten'],
  cards: [
    {
      type: 'text',
      title: 'Erste Testkarte',
      body: 'Dieses Thema kommt vom Testserver.',
      refs: [],
    },
    {
      type: 'quiz',
      body: 'Was bedeutet das markierte Wort?',
      refs: [{ surah: 94, ayah: 6, wordFrom: 2, wordTo: 2 }],
      options: ['nach', 'mit'],
      correctIndex: 1,
      explanation: '„Ma‘a“ heißt „mit“.',
    },
    {
      type: 'verseLink',
      title: 'Letzte Testkarte',
      body: 'Lies nach.',
      refs: [{ surah: 24, ayah: 35 }],
    },
  ],
};

export const PREMIUM_TOPIC: Schemas['Topic'] = {
  ...FREE_TOPIC,
  id: 'stand-in-premium',
  title: 'Testthema, Premium',
  category: 'connection',
  premium: true,
};

export const TOPIC_FEED: Schemas['TopicFeed'] = {
  topics: [FREE_TOPIC, PREMIUM_TOPIC],
  withdrawnIds: [],
  currentWeek: '2027-W01',
};

export const SEMANTIC_RESULT: Schemas['SemanticSearchResult'] = {
  references: [
    { surah: 94, ayah: 6 },
    { surah: 2, ayah: 286 },
    { surah: 65, ayah: 3 },
  ],
};
