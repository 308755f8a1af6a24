import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/Services';

import type { StoredFormat } from './storedValue';
import { type PersistableStore, type StorageError, StorePersister } from './StorePersister';

interface PersistenceState {
  /** The errors that the user has not dismissed, by storage key. */
  errorByKey: Record<string, StorageError | null>;
  persistStore<Data>(store: PersistableStore<NoInfer<Data>>, format: StoredFormat<Data>): void;
  /** Loads every store that is not loaded yet and saves every pending change. Never rejects. */
  synchronizeStores(): Promise<void>;
  /** False while the store holds its defaults in place of a stored value that may be intact. */
  isLoaded(key: string): boolean;
  dismissError(key: string): void;
}

/** What every persisted store is created with. */
export interface StoreDependencies extends Services {
  persistStore: PersistenceState['persistStore'];
}

export function createPersistenceStore(
  services: Pick<Services, 'storage' | 'clock'>,
): StoreApi<PersistenceState> {
  const persisters = new Map<string, StorePersister<unknown>>();

  return createStore<PersistenceState>((set, get) => {
    function reportError(key: string, error: StorageError | null): void {
      const previousError = get().errorByKey[key] ?? null;
      // A successful write does not bring corrupt data back, so that message stays until dismissed.
      if (error === previousError || (error === null && previousError === 'corrupt')) return;
      set({ errorByKey: { ...get().errorByKey, [key]: error } });
    }

    return {
      errorByKey: {},

      persistStore(store, format) {
        persisters.set(
          format.key,
          new StorePersister(store, format, services, error => reportError(format.key, error)),
        );
      },

      async synchronizeStores() {
        await Promise.all([...persisters.values()].map(persister => persister.synchronize()));
      },

      isLoaded: key => persisters.get(key)?.isLoaded() ?? false,

      dismissError(key) {
        const { errorByKey } = get();
        set({ errorByKey: { ...errorByKey, [key]: null } });
        if (errorByKey[key] === 'corrupt') persisters.get(key)?.replaceCorruptValue();
      },
    };
  });
}
