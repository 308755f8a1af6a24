import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { useClockValue } from './useClockValue';

export function useMinutesUntil(time: Date): number {
  return useClockValue(now =>
    Math.max(0, differenceInMinutes(time, now, { roundingMethod: 'ceil' })),
  );
}
