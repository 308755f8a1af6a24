import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createTopicProgressStore } from './topicProgressStore';

const PROGRESS = {
  topicId: 'you-alone',
  lastCard: 1,
  completed: false,
  quizCorrect: 1,
  quizAnswers: { 1: 0 },
  cardCount: 5,
};

it('keeps the latest progress of a topic across a restart', async () => {
  const services = createFakeServices();
  const firstLaunch = await loadStore(createTopicProgressStore, services);
  firstLaunch.store.getState().saveProgress({ ...PROGRESS, lastCard: 2 });
  firstLaunch.store.getState().saveProgress(PROGRESS);
  await firstLaunch.flushWrites();

  const { store } = await loadStore(createTopicProgressStore, services);

  expect(store.getState().records).toEqual([PROGRESS]);
});
