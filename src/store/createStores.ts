import type { Services } from '@/services/Services';

import { createCollectionStore } from './collectionStore';
import { createDayCompletionStore } from './dayCompletionStore';
import { createEntitlementStore } from './entitlementStore';
import { createPersistenceStore } from './persistence/persistenceStore';
import { createPrayerSettingsStore } from './prayerSettingsStore';
import { createReadingStore } from './readingStore';
import { createSearchHistoryStore } from './searchHistoryStore';
import { createSettingsStore } from './settingsStore';
import { createTasbihStore } from './tasbihStore';
import { createToastStore } from './toastStore';
import { createTopicProgressStore } from './topicProgressStore';
import { createTopicsStore } from './topicsStore';

export interface Stores {
  collection: ReturnType<typeof createCollectionStore>;
  dayCompletions: ReturnType<typeof createDayCompletionStore>;
  entitlement: ReturnType<typeof createEntitlementStore>;
  persistence: ReturnType<typeof createPersistenceStore>;
  prayerSettings: ReturnType<typeof createPrayerSettingsStore>;
  reading: ReturnType<typeof createReadingStore>;
  searchHistory: ReturnType<typeof createSearchHistoryStore>;
  settings: ReturnType<typeof createSettingsStore>;
  tasbih: ReturnType<typeof createTasbihStore>;
  toast: ReturnType<typeof createToastStore>;
  topicProgress: ReturnType<typeof createTopicProgressStore>;
  topics: ReturnType<typeof createTopicsStore>;
}

/** Creates every store and resolves once each has loaded its stored value or reported an error. */
export async function createStores(services: Services): Promise<Stores> {
  const persistence = createPersistenceStore(services);
  const dependencies = { ...services, persistStore: persistence.getState().persistStore };
  const stores = {
    collection: createCollectionStore(dependencies),
    dayCompletions: createDayCompletionStore(dependencies),
    entitlement: createEntitlementStore(dependencies),
    persistence,
    prayerSettings: createPrayerSettingsStore(dependencies),
    reading: createReadingStore(dependencies),
    searchHistory: createSearchHistoryStore(dependencies),
    settings: createSettingsStore(dependencies),
    tasbih: createTasbihStore(dependencies),
    toast: createToastStore(),
    topicProgress: createTopicProgressStore(dependencies),
    topics: createTopicsStore(dependencies),
  };
  await persistence.getState().synchronizeStores();
  return stores;
}
