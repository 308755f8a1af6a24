import { StoreBilling } from '../../../modules/store-billing';
import { nativeBillingService as billing } from './nativeBillingService';

jest.mock('../../../modules/store-billing', () => {
  const { EventEmitter } = require('expo');
  return {
    StoreBilling: Object.assign(new EventEmitter(), {
      getProducts: jest.fn(),
      purchaseProduct: jest.fn(),
      synchronizePurchases: jest.fn(),
      getActiveSubscriptions: jest.fn(),
      getManagementUrl: jest.fn(),
    }),
  };
});

const YEARLY_ID = 'versweise.premium.yearly';
const MONTHLY_ID = 'versweise.premium.monthly';
const PRICE = { formattedPrice: 'CHF 25.00', amount: 25, currency: 'CHF' };

beforeEach(() => jest.clearAllMocks());

describe('getPlans', () => {
  it("returns the store's prices and periods with the yearly plan first", async () => {
    StoreBilling.getProducts.mockResolvedValue([
      { productId: MONTHLY_ID, isoPeriod: 'P1M', ...PRICE },
      { productId: YEARLY_ID, isoPeriod: 'P1Y', ...PRICE },
    ]);

    expect(await billing.getPlans()).toEqual([
      { productId: YEARLY_ID, period: 'year', ...PRICE },
      { productId: MONTHLY_ID, period: 'month', ...PRICE },
    ]);
    expect(StoreBilling.getProducts).toHaveBeenCalledWith([YEARLY_ID, MONTHLY_ID]);
  });

  it('omits a product with an unsupported period', async () => {
    StoreBilling.getProducts.mockResolvedValue([
      { productId: MONTHLY_ID, isoPeriod: 'P3M', ...PRICE },
    ]);

    expect(await billing.getPlans()).toEqual([]);
  });
});

describe('buy', () => {
  it('returns the purchased subscription with its expiry in ISO format', async () => {
    StoreBilling.purchaseProduct.mockImplementation(async productId => ({
      status: 'purchased',
      subscription: { productId, expiresAtMs: 1_800_000_000_000, willRenew: true },
    }));

    expect(await billing.buy(YEARLY_ID)).toEqual({
      status: 'purchased',
      subscription: {
        productId: YEARLY_ID,
        expiresAt: '2027-01-15T08:00:00.000Z',
        willRenew: true,
      },
    });
  });

  it.each(['pending', 'cancelled'])('returns no subscription for a %s purchase', async status => {
    StoreBilling.purchaseProduct.mockResolvedValue({ status, subscription: null });

    expect(await billing.buy(YEARLY_ID)).toEqual({ status });
  });
});

describe('getEntitlement', () => {
  it('returns null when neither product is active', async () => {
    StoreBilling.getActiveSubscriptions.mockResolvedValue([]);

    expect(await billing.getEntitlement()).toBeNull();
    expect(StoreBilling.getActiveSubscriptions).toHaveBeenCalledWith([YEARLY_ID, MONTHLY_ID]);
  });

  it.each([null, undefined])('omits expiresAt when expiresAtMs is %s', async expiresAtMs => {
    StoreBilling.getActiveSubscriptions.mockResolvedValue([
      { productId: MONTHLY_ID, expiresAtMs, willRenew: false },
    ]);

    expect(await billing.getEntitlement()).toEqual({ productId: MONTHLY_ID, willRenew: false });
  });

  it('prefers a renewing subscription to a cancelled one', async () => {
    StoreBilling.getActiveSubscriptions.mockResolvedValue([
      { productId: MONTHLY_ID, willRenew: false },
      { productId: YEARLY_ID, willRenew: true },
    ]);

    expect(await billing.getEntitlement()).toEqual({ productId: YEARLY_ID, willRenew: true });
  });

  it('rejects when the status is unknown', async () => {
    StoreBilling.getActiveSubscriptions.mockRejectedValue(new Error('response code 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('response code 2');
  });
});

describe('subscribe', () => {
  it('calls the listener when the store reports a change', () => {
    const listener = jest.fn();
    billing.subscribe(listener);

    StoreBilling.emit('onPurchasesChange');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not call a listener that has unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    unsubscribe();
    StoreBilling.emit('onPurchasesChange');

    expect(listener).not.toHaveBeenCalled();
  });
});

it('reports a cancelled sign-in from restore', async () => {
  StoreBilling.synchronizePurchases.mockResolvedValue('cancelled');

  expect(await billing.restore()).toBe('cancelled');
});

it.each([
  [YEARLY_ID, YEARLY_ID],
  [undefined, null],
])('requests the management URL for productId %s', (productId, expectedArgument) => {
  billing.getManagementUrl(productId);

  expect(StoreBilling.getManagementUrl).toHaveBeenCalledWith(expectedArgument);
});
