import { useMemo } from 'react';

import { findAdjacentPrayers } from '@/domain/prayer/prayerEvents';
import type { PrayerConfig } from '@/domain/prayer/types';

import { useClockValue } from './useClockValue';

/** Returns the previous and the next prayer, and re-renders only when a prayer time passes. */
export function useAdjacentPrayers(config: PrayerConfig): ReturnType<typeof findAdjacentPrayers> {
  const previousTime = useClockValue(now =>
    findAdjacentPrayers(config, now).previous.time.getTime(),
  );
  return useMemo(() => findAdjacentPrayers(config, new Date(previousTime)), [config, previousTime]);
}
