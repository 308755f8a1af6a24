import { createStore, type StoreApi } from 'zustand';

import { DHIKR_IDS, type DhikrId } from '@/domain/tasbih/dhikr';
import {
  PRESET_TARGETS,
  targetSchema,
  type TasbihSession,
  tasbihSessionSchema,
} from '@/domain/tasbih/tasbihSession';

import type { StoreDependencies } from './persistence/persistenceStore';

/** Only `resetCount` discards the count. */
interface TasbihState extends TasbihSession {
  incrementCount(): { hasJustReachedTarget: boolean };
  /** Starts a new session with the same dhikr and target. */
  resetCount(): void;
  /** Throws on a target that `parseTarget` rejects. */
  setTarget(target: number): void;
  setDhikr(dhikrId: DhikrId): void;
}

export function createTasbihStore({
  clock,
  createUuid,
  persistStore,
}: StoreDependencies): StoreApi<TasbihState> {
  const store = createStore<TasbihState>((set, get) => {
    function updateSession(changes: Partial<TasbihSession>): void {
      set({ ...changes, updatedAt: clock.getNow().toISOString() });
    }

    return {
      id: createUuid(),
      dhikrId: DHIKR_IDS[0],
      count: 0,
      target: PRESET_TARGETS[0],
      updatedAt: clock.getNow().toISOString(),

      incrementCount() {
        const count = get().count + 1;
        updateSession({ count });
        return { hasJustReachedTarget: count === get().target };
      },

      resetCount: () => updateSession({ id: createUuid(), count: 0 }),
      setTarget: target => updateSession({ target: targetSchema.parse(target) }),
      setDhikr: dhikrId => updateSession({ dhikrId }),
    };
  });
  persistStore(store, { key: 'versweise.tasbih', version: 1, schema: tasbihSessionSchema });
  return store;
}
