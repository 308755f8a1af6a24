import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { selectPrayerConfig } from '@/domain/prayer/prayerSettings';
import type { PrayerConfig } from '@/domain/prayer/types';
import { useAppStore } from '@/store/StoresContext';

/** Returns null until the user has a location. */
export function usePrayerConfig(): PrayerConfig | null {
  return useAppStore('prayerSettings', useShallow(selectPrayerConfig));
}

export function useLocationName(): string {
  const { t } = useTranslation();
  const cityName = useAppStore('prayerSettings', state => state.cityName);
  const usesGps = useAppStore('prayerSettings', state => state.locationMode === 'gps');
  return cityName ?? t(usesGps ? 'location.unnamed' : 'location.none');
}
