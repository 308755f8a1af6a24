import type { TFunction } from 'i18next';

import type { PrayerDay, TimeName } from '@/domain/prayer/types';

/** Returns "Imsak" or "Iftar" for the two times that bound the fast in Ramadan. */
function formatFastingLabel(t: TFunction, name: TimeName, day: PrayerDay): string | undefined {
  const boundsFast = name === 'fajr' || name === 'maghrib';
  return day.isRamadan && boundsFast ? t(`prayer.fastingLabels.${name}`) : undefined;
}

/** Returns a name such as "Dhuhr", or "Maghrib (Iftar)" in Ramadan. */
export function formatTimeName(t: TFunction, name: TimeName, day: PrayerDay): string {
  const fastingLabel = formatFastingLabel(t, name, day);
  const label = t(`prayer.names.${name}`);
  return fastingLabel ? `${label} (${fastingLabel})` : label;
}
