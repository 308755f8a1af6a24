import { createStore, type StoreApi } from 'zustand';

import { createDefaultSettings, type Settings, settingsSchema } from '@/domain/settings';

import type { StoreDependencies } from './persistence/persistenceStore';

interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore({
  createUuid,
  persistStore,
}: StoreDependencies): StoreApi<SettingsState> {
  const store = createStore<SettingsState>(set => ({
    ...createDefaultSettings(createUuid()),
    updateSettings: changes => set(changes),
  }));
  persistStore(store, { key: 'versweise.settings', version: 1, schema: settingsSchema });
  return store;
}
