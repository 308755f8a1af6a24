import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEffectiveMethod } from '@/domain/prayer/methods';
import type { PrayerConfig } from '@/domain/prayer/types';
import { hasDifferentClock } from '@/domain/prayer/zonedTime';
import { useClockValue } from '@/hooks/useClockValue';
import { useLocationName } from '@/hooks/usePrayerConfig';
import { useServices } from '@/services/ServicesContext';

import { Notice } from '../Notice';

interface TimetableNoticesProps {
  config: PrayerConfig;
  isEstimated: boolean;
}

/** What a reader has to know about the times: another clock, another method, or an estimate. */
export function TimetableNotices({ config, isEstimated }: TimetableNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const locationName = useLocationName();
  const isInOtherZone = useClockValue(now =>
    hasDifferentClock(now, config.timeZone, clock.getTimeZone()),
  );
  const isMethodReplaced = getEffectiveMethod(config.method, config.countryCode) !== config.method;
  return (
    <>
      {isInOtherZone && <Notice icon={Globe} message={t('prayer.localTime', { locationName })} />}
      {isMethodReplaced && <Notice message={t('prayer.methodReplaced')} />}
      {isEstimated && <Notice message={t('prayer.estimated')} />}
    </>
  );
}
