import { monthsInYear } from 'date-fns/constants';

export const YEARLY_PRODUCT_ID = 'versweise.premium.yearly';
export const MONTHLY_PRODUCT_ID = 'versweise.premium.monthly';

export interface Plan {
  productId: string;
  /** The price of one period as the store formats it, such as "24,99 €". */
  formattedPrice: string;
  /** The same price in major currency units, such as 24.99. */
  amount: number;
  /** An ISO 4217 code. */
  currency: string;
  period: 'month' | 'year';
}

/** Returns a yearly plan's price per month, such as "2,08 €", and null for a monthly plan. */
export function formatMonthlyEquivalent({ amount, currency, period }: Plan): string | null {
  if (period === 'month') return null;
  const currencyFormat = new Intl.NumberFormat('de-DE', { style: 'currency', currency });
  return currencyFormat.format(amount / monthsInYear);
}
