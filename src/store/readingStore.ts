import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { isExistingVerse } from '@/content/quran';
import { type ReadingPosition, readingPositionSchema } from '@/domain/quran/readingPosition';
import type { VerseReference } from '@/domain/quran/types';

import type { StoreDependencies } from './persistence/persistenceStore';

export const READING_KEY = 'versweise.reading';

const schema = z.object({ position: readingPositionSchema.refine(isExistingVerse).nullable() });

interface ReadingState extends z.infer<typeof schema> {
  setPosition(reference: VerseReference): void;
  /** Takes a position from a backup if it is more recent than the current one. */
  mergePosition(position: ReadingPosition): void;
}

export function createReadingStore({
  clock,
  persistStore,
}: StoreDependencies): StoreApi<ReadingState> {
  const store = createStore<ReadingState>((set, get) => ({
    position: null,

    setPosition({ surah, ayah }) {
      const { position } = get();
      if (position?.surah === surah && position.ayah === ayah) return;
      set({ position: { surah, ayah, updatedAt: clock.getNow().toISOString() } });
    },

    mergePosition(position) {
      const isMoreRecent = position.updatedAt > (get().position?.updatedAt ?? '');
      if (isMoreRecent && isExistingVerse(position)) set({ position });
    },
  }));
  persistStore(store, { key: READING_KEY, version: 1, schema });
  return store;
}
