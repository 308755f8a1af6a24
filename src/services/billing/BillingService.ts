import type { Subscription } from '@/domain/premium/entitlement';
import type { Plan } from '@/domain/premium/plans';

export type PurchaseResult =
  { status: 'purchased'; subscription: Subscription } | { status: 'pending' | 'cancelled' };

/** The App Store or Google Play. A request rejects when the store fails, and may never settle. */
export interface BillingService {
  /** Returns the plans that the store offers, the yearly one first. */
  getPlans(): Promise<Plan[]>;
  /** Opens the store's purchase dialog for a `productId` that `getPlans` has returned. */
  buy(productId: string): Promise<PurchaseResult>;
  /**
   * Synchronizes the device with the store account, which may open a sign-in dialog.
   * `getEntitlement` then returns the result.
   */
  restore(): Promise<'completed' | 'cancelled'>;
  /** Returns the active subscription. Null is a definite "not subscribed". */
  getEntitlement(): Promise<Subscription | null>;
  /**
   * Calls `listener` when the store reports a change, such as an approval, a renewal or a refund.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
  /** Returns the store's page for managing `productId`, or all subscriptions without one. */
  getManagementUrl(productId?: string): string;
}
