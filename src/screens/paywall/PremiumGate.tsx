import type { ReactElement } from 'react';

import { useIsLocked } from '@/hooks/useIsLocked';

import { Paywall } from './Paywall';

interface PremiumGateProps {
  item: { premium: boolean };
  children: ReactElement;
}

/**
 * Shows the Paywall in place of a locked topic or dua. Every way into one leads through its screen,
 * and so through this gate, and a purchase reveals the item without any navigation.
 */
export function PremiumGate({ item, children }: PremiumGateProps): ReactElement {
  return useIsLocked(item) ? <Paywall /> : children;
}
