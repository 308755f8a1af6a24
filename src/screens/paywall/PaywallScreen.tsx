import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useIsPremiumActive } from '@/hooks/useIsPremiumActive';
import type { StackScreenProps } from '@/navigation/routes';

import { Paywall } from './Paywall';

/** The Paywall as Settings opens it, without a locked item. It closes once premium is active. */
export function PaywallScreen({ navigation }: StackScreenProps<'Paywall'>): ReactElement {
  const isPremiumActive = useIsPremiumActive();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPremiumActive && isFocused) navigation.goBack();
  }, [isPremiumActive, isFocused, navigation]);
  return <Paywall />;
}
