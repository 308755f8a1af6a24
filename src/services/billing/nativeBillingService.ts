import type { Subscription } from '@/domain/premium/entitlement';
import { MONTHLY_PRODUCT_ID, type Plan, YEARLY_PRODUCT_ID } from '@/domain/premium/plans';

// This import throws where the module is not linked, so the dev entry must not reach this file.
import {
  type ProductRecord,
  StoreBilling,
  type SubscriptionRecord,
} from '../../../modules/store-billing';
import type { BillingService } from './BillingService';

const PRODUCT_IDS = [YEARLY_PRODUCT_ID, MONTHLY_PRODUCT_ID];
const PERIOD_BY_ISO_DURATION: Record<string, Plan['period']> = { P1M: 'month', P1Y: 'year' };

/** Returns null for a period whose renewal terms the app cannot state. */
function convertProduct({ isoPeriod, ...product }: ProductRecord): Plan | null {
  const period = PERIOD_BY_ISO_DURATION[isoPeriod];
  return period ? { ...product, period } : null;
}

function convertSubscription({ expiresAtMs, ...subscription }: SubscriptionRecord): Subscription {
  if (!expiresAtMs) return subscription;
  return { ...subscription, expiresAt: new Date(expiresAtMs).toISOString() };
}

export const nativeBillingService: BillingService = {
  async getPlans() {
    const products = await StoreBilling.getProducts(PRODUCT_IDS);
    const plans = products.map(convertProduct).filter(plan => plan !== null);
    return PRODUCT_IDS.flatMap(productId => plans.filter(plan => plan.productId === productId));
  },

  async buy(productId) {
    const result = await StoreBilling.purchaseProduct(productId);
    if (result.status !== 'purchased') return { status: result.status };
    return { status: 'purchased', subscription: convertSubscription(result.subscription) };
  },

  restore: () => StoreBilling.synchronizePurchases(),

  async getEntitlement() {
    const subscriptions = await StoreBilling.getActiveSubscriptions(PRODUCT_IDS);
    // On Google Play, a cancelled plan can still run beside the plan that follows it.
    const subscription = subscriptions.find(({ willRenew }) => willRenew) ?? subscriptions[0];
    return subscription ? convertSubscription(subscription) : null;
  },

  subscribe(listener) {
    const eventSubscription = StoreBilling.addListener('onPurchasesChange', listener);
    return () => eventSubscription.remove();
  },

  getManagementUrl: productId => StoreBilling.getManagementUrl(productId ?? null),
};
