import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRequiredView } from '@/components/prayer/LocationRequiredView';
import { usePrayerConfig } from '@/hooks/usePrayerConfig';

import { CalculationSettings } from './CalculationSettings';
import { HijriOffsetSection } from './HijriOffsetSection';

export function PrayerCalculationScreen(): ReactElement {
  const { t } = useTranslation();
  const config = usePrayerConfig();
  return config ? (
    <CalculationSettings config={config} />
  ) : (
    <LocationRequiredView title={t('calculation.title')}>
      <HijriOffsetSection />
    </LocationRequiredView>
  );
}
