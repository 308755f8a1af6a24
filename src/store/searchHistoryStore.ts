import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { addSearchEntry, searchEntrySchema } from '@/domain/search/searchHistory';
import type { MatchType } from '@/domain/search/types';

import type { StoreDependencies } from './persistence/persistenceStore';

const schema = z.object({ entries: z.array(searchEntrySchema) });

interface SearchHistoryState extends z.infer<typeof schema> {
  addEntry(query: string, type: MatchType): void;
  clearEntries(): void;
}

export function createSearchHistoryStore({
  clock,
  persistStore,
}: StoreDependencies): StoreApi<SearchHistoryState> {
  const store = createStore<SearchHistoryState>((set, get) => ({
    entries: [],

    addEntry(query, type) {
      const at = clock.getNow().toISOString();
      set({ entries: addSearchEntry(get().entries, { query, type, at }) });
    },

    clearEntries: () => set({ entries: [] }),
  }));
  persistStore(store, { key: 'versweise.searchHistory', version: 1, schema });
  return store;
}
