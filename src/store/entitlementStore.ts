import pTimeout from 'p-timeout';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  createEntitlement,
  entitlementSchema,
  isPremiumActive,
  type Subscription,
} from '@/domain/premium/entitlement';
import type { Plan } from '@/domain/premium/plans';

import type { StoreDependencies } from './persistence/persistenceStore';

/** Applies to queries only. A purchase or sign-in dialog stays open as long as the user needs. */
const QUERY_TIMEOUT = { milliseconds: 10_000 };

/** `entitlement` is null until the first successful check. */
const schema = z.object({ entitlement: entitlementSchema.nullable() });

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'failed';

/** No action rejects. After a billing error or a timeout, the cached entitlement is unchanged. */
interface EntitlementState extends z.infer<typeof schema> {
  /** Resolves with at least one plan, or with null when plans are unavailable. */
  loadPlans(): Promise<Plan[] | null>;
  refreshEntitlement(): Promise<'refreshed' | 'failed'>;
  buyPlan(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
}

export function createEntitlementStore({
  billing,
  clock,
  persistStore,
}: StoreDependencies): StoreApi<EntitlementState> {
  let nextSequenceNumber = 0;
  let cachedSequenceNumber = 0;

  /** Responses arrive in any order, so one that is older than the cached one is discarded. */
  function cacheResponse(subscription: Subscription | null, sequenceNumber: number): void {
    if (sequenceNumber < cachedSequenceNumber) return;
    cachedSequenceNumber = sequenceNumber;
    store.setState({ entitlement: createEntitlement(subscription, clock.getNow()) });
  }

  const store = createStore<EntitlementState>((_set, get) => ({
    entitlement: null,

    async loadPlans() {
      try {
        const plans = await pTimeout(billing.getPlans(), QUERY_TIMEOUT);
        return plans.length > 0 ? plans : null;
      } catch {
        return null;
      }
    },

    async refreshEntitlement() {
      const sequenceNumber = nextSequenceNumber++;
      try {
        const subscription = await pTimeout(billing.getEntitlement(), QUERY_TIMEOUT);
        cacheResponse(subscription, sequenceNumber);
        return 'refreshed';
      } catch {
        return 'failed';
      }
    },

    async buyPlan(productId) {
      try {
        const result = await billing.buy(productId);
        // Numbered on completion, a purchase supersedes every refresh that started before then.
        if (result.status === 'purchased') cacheResponse(result.subscription, nextSequenceNumber++);
        return result.status;
      } catch {
        return 'failed';
      }
    },

    async restorePurchases() {
      try {
        if ((await billing.restore()) === 'cancelled') return 'cancelled';
      } catch {
        return 'failed';
      }
      if ((await get().refreshEntitlement()) === 'failed') return 'failed';
      return isPremiumActive(get().entitlement, clock.getNow()) ? 'restored' : 'nothingToRestore';
    },
  }));
  persistStore(store, { key: 'versweise.entitlement', version: 1, schema });
  return store;
}
