import { useIsLocked } from './useIsLocked';

export function useIsPremiumActive(): boolean {
  return !useIsLocked({ premium: true });
}
