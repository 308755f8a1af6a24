import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createSettingsStore } from './settingsStore';

it('starts with Bubenheim and without analytics', async () => {
  const { store } = await loadStore(createSettingsStore, createFakeServices());

  expect(store.getState()).toMatchObject({ translation: 'bubenheim', isAnalyticsEnabled: false });
});

it('keeps a change and the install ID across a restart', async () => {
  const services = createFakeServices();
  const firstLaunch = await loadStore(createSettingsStore, services);
  const { installId, updateSettings } = firstLaunch.store.getState();
  updateSettings({ fontSize: 32 });
  await firstLaunch.flushWrites();

  const { store } = await loadStore(createSettingsStore, services);

  expect(store.getState()).toMatchObject({ installId, fontSize: 32 });
});
