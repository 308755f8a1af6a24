import { createPersistenceStore } from '@/store/persistence/persistenceStore';

/** Creates one store as a launch would. Calling it again with the same services is a restart. */
export async function loadStore(createStore, services) {
  const persistence = createPersistenceStore(services);
  const { persistStore, synchronizeStores } = persistence.getState();
  const store = createStore({ ...services, persistStore });
  await synchronizeStores();
  return { store, persistence, flushWrites: synchronizeStores };
}
