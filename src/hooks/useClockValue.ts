import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { formatZonedIsoDate } from '@/domain/prayer/zonedTime';
import { useServices } from '@/services/ServicesContext';

/**
 * Derives a value from the current time, and re-renders only when that value changes. The clock
 * ticks once a minute, and only while the screen is focused.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  deriveValue: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const subscribeToClock = useCallback(
    (listener: () => void) => (isFocused ? clock.subscribe(listener) : () => {}),
    [clock, isFocused],
  );
  return useSyncExternalStore(subscribeToClock, () => deriveValue(clock.getNow()));
}

/** Returns the current ISO date in `timeZone`. */
export function useZonedToday(timeZone: string): string {
  return useClockValue(now => formatZonedIsoDate(now, timeZone));
}
