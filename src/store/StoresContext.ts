import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext');
  return stores;
}

/** Subscribes to the part of a store that `selector` returns. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useStores()[name], selector);
}
