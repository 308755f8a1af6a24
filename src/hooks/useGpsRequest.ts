import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import type { LocationFailure } from '@/domain/location/types';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoresContext';

interface GpsRequest {
  isPending: boolean;
  /** Explains why the last request failed. */
  notice: NoticeProps | null;
  requestLocation(): Promise<void>;
}

export function useGpsRequest(onSuccess?: () => void): GpsRequest {
  const { t } = useTranslation();
  const { location } = useServices();
  const requestGpsLocation = useAppStore('prayerSettings', state => state.requestGpsLocation);
  const [isPending, setIsPending] = useState(false);
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  function describeFailure(failure: LocationFailure): NoticeProps {
    const needsSettings = failure === 'permanentlyDenied' || failure === 'servicesOff';
    const action = {
      label: t('common.openSystemSettings'),
      onPress: () => location.openSettings(failure),
    };
    return {
      message: t(`location.failures.${failure}`),
      action: needsSettings ? action : undefined,
    };
  }

  async function requestLocation(): Promise<void> {
    setNotice(null);
    setIsPending(true);
    const failure = await requestGpsLocation();
    setIsPending(false);
    if (failure) setNotice(describeFailure(failure));
    else onSuccess?.();
  }

  return { isPending, notice, requestLocation };
}
