import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createReadingStore } from './readingStore';

const NOW = '2027-01-09T10:00:00.000Z';

it('keeps the position across a restart', async () => {
  const services = createFakeServices(NOW);
  const firstLaunch = await loadStore(createReadingStore, services);
  firstLaunch.store.getState().setPosition({ surah: 2, ayah: 282 });
  await firstLaunch.flushWrites();

  const { store } = await loadStore(createReadingStore, services);

  expect(store.getState().position).toEqual({ surah: 2, ayah: 282, updatedAt: NOW });
});

it.each([
  ['takes a more recent position', 10, '2027-01-10T10:00:00.000Z', 10],
  ['ignores an older position', 10, '2027-01-08T10:00:00.000Z', 282],
  ['ignores a verse that does not exist', 300, '2027-01-10T10:00:00.000Z', 282],
])('%s from a backup', async (_case, ayah, updatedAt, expectedAyah) => {
  const { store } = await loadStore(createReadingStore, createFakeServices(NOW));
  store.getState().setPosition({ surah: 2, ayah: 282 });

  store.getState().mergePosition({ surah: 2, ayah, updatedAt });

  expect(store.getState().position.ayah).toBe(expectedAyah);
});
