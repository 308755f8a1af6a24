import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRequiredView } from '@/components/prayer/LocationRequiredView';
import { usePrayerConfig } from '@/hooks/usePrayerConfig';

import { QiblaFinder } from './QiblaFinder';

export function QiblaScreen(): ReactElement {
  const { t } = useTranslation();
  const config = usePrayerConfig();
  return config ? (
    <QiblaFinder coordinates={config} />
  ) : (
    <LocationRequiredView title={t('qibla.title')} />
  );
}
