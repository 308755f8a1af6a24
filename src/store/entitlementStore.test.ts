import { canAccess } from '@/domain/premium/entitlement';
import { createFakeServices } from '@/testing/createFakeServices';
import { loadStore } from '@/testing/loadStore';

import { createEntitlementStore } from './entitlementStore';

const YEARLY_ID = 'versweise.premium.yearly';
const MONTHLY_ID = 'versweise.premium.monthly';
const SUBSCRIPTION = { productId: YEARLY_ID, willRenew: true };

let services;
let billing;
let store;
let flushWrites;

jest.useFakeTimers();

beforeEach(async () => {
  services = createFakeServices('2027-01-09T12:00:00Z');
  billing = services.billing;
  ({ store, flushWrites } = await loadStore(createEntitlementStore, services));
});

function hasPremiumAccess() {
  return canAccess({ premium: true }, store.getState().entitlement, services.clock.getNow());
}

async function restartStore() {
  await flushWrites();
  ({ store, flushWrites } = await loadStore(createEntitlementStore, services));
}

async function awaitAfterTimeout(promise) {
  await jest.advanceTimersByTimeAsync(10_000);
  return promise;
}

/** Suspends the next call of a billing method and returns the function that resolves it. */
function deferResponse(methodName) {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  jest.spyOn(billing, methodName).mockReturnValueOnce(response);
  return resolveResponse;
}

describe('loadPlans', () => {
  it("returns the store's plans", async () => {
    expect(await store.getState().loadPlans()).toMatchObject([
      { productId: YEARLY_ID, formattedPrice: '24,99 €', period: 'year' },
      { productId: MONTHLY_ID, formattedPrice: '2,99 €', period: 'month' },
    ]);
  });

  it.each(['fail', 'hang'])('returns null when requests %s', async behavior => {
    billing.behavior = behavior;

    expect(await awaitAfterTimeout(store.getState().loadPlans())).toBeNull();
  });

  it('returns null when the store offers no plan', async () => {
    jest.spyOn(billing, 'getPlans').mockResolvedValue([]);

    expect(await store.getState().loadPlans()).toBeNull();
  });
});

describe('buyPlan', () => {
  it.each([
    [YEARLY_ID, '2028-01-09T12:00:00.000Z'],
    [MONTHLY_ID, '2027-02-09T12:00:00.000Z'],
  ])('caches the entitlement after a purchase of %s', async (productId, expiresAt) => {
    expect(await store.getState().buyPlan(productId)).toBe('purchased');
    expect(store.getState().entitlement).toEqual({
      premium: true,
      productId,
      expiresAt,
      willRenew: true,
      checkedAt: '2027-01-09T12:00:00.000Z',
    });
  });

  it.each([
    ['cancelled', 'cancel'],
    ['failed', 'fail'],
    ['pending', 'pending'],
  ])('grants no access after a %s purchase', async (expectedOutcome, behavior) => {
    billing.behavior = behavior;

    expect(await store.getState().buyPlan(YEARLY_ID)).toBe(expectedOutcome);
    expect(hasPremiumAccess()).toBe(false);
  });

  it('fails for an unknown productId', async () => {
    expect(await store.getState().buyPlan('versweise.premium.weekly')).toBe('failed');
  });

  it('does not time out while the purchase dialog is open', async () => {
    const closeDialog = deferResponse('buy');
    const outcome = store.getState().buyPlan(YEARLY_ID);

    await jest.advanceTimersByTimeAsync(600_000);
    closeDialog({ status: 'purchased', subscription: SUBSCRIPTION });

    expect(await outcome).toBe('purchased');
  });
});

describe('restorePurchases', () => {
  it('grants access for a purchase from another device', async () => {
    await billing.buy(YEARLY_ID);

    expect(await store.getState().restorePurchases()).toBe('restored');
    expect(hasPremiumAccess()).toBe(true);
  });

  it.each([
    ['nothingToRestore', 'succeed'],
    ['cancelled', 'cancel'],
    ['failed', 'fail'],
    ['failed', 'hang'],
  ])('returns %s for the behavior %s', async (expectedOutcome, behavior) => {
    billing.behavior = behavior;

    expect(await awaitAfterTimeout(store.getState().restorePurchases())).toBe(expectedOutcome);
  });

  it('does not time out while the sign-in dialog is open', async () => {
    await billing.buy(YEARLY_ID);
    const closeDialog = deferResponse('restore');
    const outcome = store.getState().restorePurchases();

    await jest.advanceTimersByTimeAsync(600_000);
    closeDialog('completed');

    expect(await outcome).toBe('restored');
  });
});

describe('refreshEntitlement', () => {
  beforeEach(() => store.getState().buyPlan(YEARLY_ID));

  it('advances checkedAt while the subscription is active', async () => {
    services.clock.setNow('2027-03-01T08:00:00Z');

    expect(await store.getState().refreshEntitlement()).toBe('refreshed');
    expect(store.getState().entitlement.checkedAt).toBe('2027-03-01T08:00:00.000Z');
  });

  it('revokes access immediately when the store reports no subscription', async () => {
    billing.expireSubscription();

    await store.getState().refreshEntitlement();

    expect(hasPremiumAccess()).toBe(false);
  });

  describe.each(['fail', 'hang'])('after a restart, when requests %s', behavior => {
    it.each([
      ['grants access on day 7', '2027-01-16T11:00:00Z', true],
      ['denies access on day 8', '2027-01-16T13:00:00Z', false],
    ])('%s', async (_title, now, expectedAccess) => {
      billing.behavior = behavior;
      services.clock.setNow(now);
      await restartStore();

      expect(await awaitAfterTimeout(store.getState().refreshEntitlement())).toBe('failed');
      expect(hasPremiumAccess()).toBe(expectedAccess);
    });
  });

  it('replaces a checkedAt in the future after the clock is set back', async () => {
    services.clock.setNow('2026-12-01T12:00:00Z');

    await store.getState().refreshEntitlement();

    expect(store.getState().entitlement.checkedAt).toBe('2026-12-01T12:00:00.000Z');
  });

  it('discards a response that arrives after the timeout', async () => {
    const resolveRefresh = deferResponse('getEntitlement');
    await awaitAfterTimeout(store.getState().refreshEntitlement());

    resolveRefresh(null);
    await jest.advanceTimersByTimeAsync(0);

    expect(hasPremiumAccess()).toBe(true);
  });
});

describe('concurrent requests', () => {
  it('keeps a purchase when a refresh from before it responds later', async () => {
    const resolveRefresh = deferResponse('getEntitlement');
    const refresh = store.getState().refreshEntitlement();
    await store.getState().buyPlan(YEARLY_ID);

    resolveRefresh(null);
    await refresh;

    expect(hasPremiumAccess()).toBe(true);
  });

  it('keeps a purchase when a refresh from during its dialog responds later', async () => {
    const closeDialog = deferResponse('buy');
    const resolveRefresh = deferResponse('getEntitlement');
    const purchase = store.getState().buyPlan(YEARLY_ID);
    const refresh = store.getState().refreshEntitlement();
    closeDialog({ status: 'purchased', subscription: SUBSCRIPTION });
    await purchase;

    resolveRefresh(null);
    await refresh;

    expect(hasPremiumAccess()).toBe(true);
  });

  it('keeps the result of the newer refresh when the older one responds later', async () => {
    const resolveOlderRefresh = deferResponse('getEntitlement');
    const olderRefresh = store.getState().refreshEntitlement();
    await store.getState().refreshEntitlement();

    resolveOlderRefresh(SUBSCRIPTION);
    await olderRefresh;

    expect(hasPremiumAccess()).toBe(false);
  });
});

it('grants access when the approval of a pending purchase triggers a refresh', async () => {
  billing.behavior = 'pending';
  billing.subscribe(store.getState().refreshEntitlement);
  await store.getState().buyPlan(MONTHLY_ID);

  billing.approvePendingPurchase();
  await jest.advanceTimersByTimeAsync(0);

  expect(hasPremiumAccess()).toBe(true);
});
