import type { Services } from '@/services/Services';

import { createCollectionStore } from './collectionStore';
import { createDayCompletionStore } from './dayCompletionStore';
import { createPersistenceStore } from './persistence/persistenceStore';
import { createReadingStore } from './readingStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';
import { createTopicProgressStore } from './topicProgressStore';
import { createTopicsStore } from './topicsStore';

export interface Stores {
  collection: ReturnType<typeof createCollectionStore>;
  dayCompletions: ReturnType<typeof createDayCompletionStore>;
  persistence: ReturnType<typeof createPersistenceStore>;
  reading: ReturnType<typeof createReadingStore>;
  settings: ReturnType<typeof createSettingsStore>;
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
    persistence,
    reading: createReadingStore(dependencies),
    settings: createSettingsStore(dependencies),
    toast: createToastStore(),
    topicProgress: createTopicProgressStore(dependencies),
    topics: createTopicsStore(dependencies),
  };
  await persistence.getState().synchronizeStores();
  return stores;
}
