import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRequiredView } from '@/components/prayer/LocationRequiredView';
import { usePrayerConfig } from '@/hooks/usePrayerConfig';

import { DayTimetable } from './DayTimetable';

export function PrayerTimesScreen(): ReactElement {
  const { t } = useTranslation();
  const config = usePrayerConfig();
  return config ? (
    <DayTimetable config={config} />
  ) : (
    <LocationRequiredView title={t('prayer.title')} />
  );
}
