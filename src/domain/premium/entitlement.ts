import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isBefore } from 'date-fns/isBefore';
import { z } from 'zod';

const MAX_CACHE_AGE_MS = 7 * millisecondsInDay;
/** A small clock correction directly after a check must not lock a subscriber out. */
const MAX_CLOCK_SKEW_MS = millisecondsInMinute;

/** A subscription that the store reports as paid or in its billing grace period. */
export interface Subscription {
  productId: string;
  /** The end of the paid period or of the grace period. Google Play does not report it. */
  expiresAt?: string;
  willRenew: boolean;
}

export const entitlementSchema = z.object({
  premium: z.boolean(),
  productId: z.string().optional(),
  expiresAt: z.iso.datetime().optional(),
  willRenew: z.boolean().optional(),
  checkedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function createEntitlement(subscription: Subscription | null, now: Date): Entitlement {
  return { premium: subscription !== null, ...subscription, checkedAt: now.toISOString() };
}

function isCacheValid({ checkedAt }: Entitlement, now: Date): boolean {
  const cacheAgeMs = differenceInMilliseconds(now, checkedAt);
  return cacheAgeMs >= -MAX_CLOCK_SKEW_MS && cacheAgeMs <= MAX_CACHE_AGE_MS;
}

/** A renewal also happens while the device is offline, so only a cancelled subscription expires. */
function hasExpired({ expiresAt, willRenew }: Entitlement, now: Date): boolean {
  if (willRenew || expiresAt === undefined) return false;
  return !isBefore(now, expiresAt);
}

export function isPremiumActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.premium) return false;
  return isCacheValid(entitlement, now) && !hasExpired(entitlement, now);
}

/** The access rule for every route to a topic or dua. */
export function canAccess(
  item: { premium: boolean },
  entitlement: Entitlement | null,
  now: Date,
): boolean {
  return !item.premium || isPremiumActive(entitlement, now);
}
