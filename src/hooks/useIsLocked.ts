import { canAccess } from '@/domain/premium/entitlement';
import { useAppStore } from '@/store/StoresContext';

import { useClockValue } from './useClockValue';

export function useIsLocked(item: { premium: boolean }): boolean {
  const entitlement = useAppStore('entitlement', state => state.entitlement);
  return useClockValue(now => !canAccess(item, entitlement, now));
}
