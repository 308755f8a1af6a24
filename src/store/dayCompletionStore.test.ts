import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createDayCompletionStore } from './dayCompletionStore';

it('records a date once, also after a restart', async () => {
  const services = createFakeServices('2027-01-09T20:00:00Z');
  const firstLaunch = await loadStore(createDayCompletionStore, services);
  firstLaunch.store.getState().completeDay('2027-01-09', 'musa-ease');
  await firstLaunch.flushWrites();
  services.clock.setNow('2027-01-09T21:00:00Z');
  const { store } = await loadStore(createDayCompletionStore, services);

  store.getState().completeDay('2027-01-09', 'fatiha');

  expect(store.getState().completions).toEqual([
    { date: '2027-01-09', duaId: 'musa-ease', completedAt: '2027-01-09T20:00:00.000Z' },
  ]);
});

it('completes only the given date', async () => {
  const { store } = await loadStore(createDayCompletionStore, createFakeServices());

  store.getState().completeDay('2027-01-09', 'musa-ease');

  expect(store.getState().isDayCompleted('2027-01-09')).toBe(true);
  expect(store.getState().isDayCompleted('2027-01-10')).toBe(false);
});
