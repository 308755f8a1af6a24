import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './persistence/persistenceStore';

const schema = z.object({
  completions: z.array(
    z.object({ date: z.iso.date(), duaId: z.string(), completedAt: z.iso.datetime() }),
  ),
});

interface DayCompletionState extends z.infer<typeof schema> {
  isDayCompleted(date: string): boolean;
  /** Records a date once. Repeating it changes nothing. */
  completeDay(date: string, duaId: string): void;
}

export function createDayCompletionStore({
  clock,
  persistStore,
}: StoreDependencies): StoreApi<DayCompletionState> {
  const store = createStore<DayCompletionState>((set, get) => ({
    completions: [],

    isDayCompleted: date => get().completions.some(completion => completion.date === date),

    completeDay(date, duaId) {
      if (get().isDayCompleted(date)) return;
      const completion = { date, duaId, completedAt: clock.getNow().toISOString() };
      set({ completions: [...get().completions, completion] });
    },
  }));
  persistStore(store, { key: 'versweise.dayCompletions', version: 1, schema });
  return store;
}
