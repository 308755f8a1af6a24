import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';

import type { Subscription } from '@/domain/premium/entitlement';
import { MONTHLY_PRODUCT_ID, type Plan, YEARLY_PRODUCT_ID } from '@/domain/premium/plans';
import type { BillingService, PurchaseResult } from '@/services/billing/BillingService';
import type { ClockService } from '@/services/clock/ClockService';

const PLANS: Plan[] = [
  {
    productId: YEARLY_PRODUCT_ID,
    formattedPrice: '24,99 €',
    amount: 24.99,
    currency: 'EUR',
    period: 'year',
  },
  {
    productId: MONTHLY_PRODUCT_ID,
    formattedPrice: '2,99 €',
    amount: 2.99,
    currency: 'EUR',
    period: 'month',
  },
];

/** A store account in memory. Its subscription stays active until `expireSubscription`. */
export class FakeBillingService implements BillingService {
  /** `cancel` and `pending` are results of a dialog. `fail` and `hang` also affect queries. */
  behavior: 'succeed' | 'cancel' | 'fail' | 'pending' | 'hang' = 'succeed';
  private subscription: Subscription | null = null;
  private pendingPlan: Plan | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly clock: ClockService) {}

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    return PLANS;
  }

  async buy(productId: string): Promise<PurchaseResult> {
    await this.simulateRequest();
    const plan = PLANS.find(candidate => candidate.productId === productId);
    if (!plan) throw new Error(`unknown productId ${productId}`);
    if (this.behavior === 'cancel') return { status: 'cancelled' };
    if (this.behavior === 'pending') {
      this.pendingPlan = plan;
      return { status: 'pending' };
    }
    return { status: 'purchased', subscription: this.startSubscription(plan) };
  }

  /** With `hang`, the sign-in completes and the following `getEntitlement` hangs. */
  async restore(): Promise<'completed' | 'cancelled'> {
    if (this.behavior === 'fail') throw new Error('simulated sign-in error');
    return this.behavior === 'cancel' ? 'cancelled' : 'completed';
  }

  async getEntitlement(): Promise<Subscription | null> {
    await this.simulateRequest();
    return this.subscription;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getManagementUrl(): string {
    return 'https://apps.apple.com/account/subscriptions';
  }

  /** Completes the pending purchase, if there is one. */
  approvePendingPurchase(): void {
    if (!this.pendingPlan) return;
    this.startSubscription(this.pendingPlan);
    this.notifyListeners();
  }

  expireSubscription(): void {
    this.subscription = null;
    this.notifyListeners();
  }

  private startSubscription({ productId, period }: Plan): Subscription {
    const now = this.clock.getNow();
    const periodEnd = period === 'year' ? addYears(now, 1) : addMonths(now, 1);
    this.subscription = { productId, expiresAt: periodEnd.toISOString(), willRenew: true };
    this.pendingPlan = null;
    return this.subscription;
  }

  private async simulateRequest(): Promise<void> {
    if (this.behavior === 'fail') throw new Error('simulated billing error');
    if (this.behavior === 'hang') await new Promise(() => {});
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
