import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRequiredView } from '@/components/prayer/LocationRequiredView';
import { usePrayerConfig } from '@/hooks/usePrayerConfig';

import { MonthTimetable } from './MonthTimetable';

export function PrayerMonthScreen(): ReactElement {
  const { t } = useTranslation();
  const config = usePrayerConfig();
  return config ? (
    <MonthTimetable config={config} />
  ) : (
    <LocationRequiredView title={t('prayer.month.title')} />
  );
}
