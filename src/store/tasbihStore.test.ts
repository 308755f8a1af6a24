import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createTasbihStore } from './tasbihStore';

/** Returns the counts at which the store reported the target. */
function incrementRepeatedly(store, tapCount) {
  return Array.from({ length: tapCount }).flatMap(() =>
    store.getState().incrementCount().hasJustReachedTarget ? [store.getState().count] : [],
  );
}

it.each([1, 33, 99])('reports the target %i exactly once', async target => {
  const { store } = await loadStore(createTasbihStore, createFakeServices());
  store.getState().setTarget(target);

  expect(incrementRepeatedly(store, 200)).toEqual([target]);
});

it('keeps 1,000 rapid taps across a restart', async () => {
  const services = createFakeServices();
  const { store, flushWrites } = await loadStore(createTasbihStore, services);
  incrementRepeatedly(store, 1000);
  await flushWrites();

  const { store: restartedStore } = await loadStore(createTasbihStore, services);

  expect(restartedStore.getState().count).toBe(1000);
});

it('keeps the count when the dhikr or the target changes', async () => {
  const { store } = await loadStore(createTasbihStore, createFakeServices());
  incrementRepeatedly(store, 21);

  store.getState().setDhikr('alhamdulillah');
  store.getState().setTarget(99);

  expect(store.getState()).toMatchObject({ count: 21, dhikrId: 'alhamdulillah', target: 99 });
});

it('starts a new session with the same target on reset', async () => {
  const services = createFakeServices();
  const { store } = await loadStore(createTasbihStore, services);
  store.getState().setTarget(99);
  incrementRepeatedly(store, 5);
  const previousId = store.getState().id;
  services.clock.setNow('2027-01-10T08:00:00Z');

  store.getState().resetCount();

  expect(store.getState()).toMatchObject({
    id: expect.not.stringMatching(previousId),
    count: 0,
    target: 99,
    updatedAt: '2027-01-10T08:00:00.000Z',
  });
});

it('rejects an invalid target and keeps the previous one', async () => {
  const { store } = await loadStore(createTasbihStore, createFakeServices());

  expect(() => store.getState().setTarget(0)).toThrow();
  expect(store.getState().target).toBe(33);
});
