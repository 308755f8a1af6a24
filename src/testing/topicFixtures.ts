function createTextCards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => ({
    type: 'text',
    body: `Text ${index + 1}`,
  }));
}

export function createServedTopic(overrides = {}) {
  return {
    id: 'weekly-topic',
    title: 'Thema der Woche',
    category: 'language',
    publishedWeek: '2027-W01',
    premium: false,
    version: 1,
    coverText: 'نور',
    sourceNames: ['Tafsir Ibn Kathir'],
    cards: createTextCards(3),
    ...overrides,
  };
}

export function createTopicFeed(topics, withdrawnIds = []) {
  return { topics, withdrawnIds, currentWeek: '2027-W01' };
}
