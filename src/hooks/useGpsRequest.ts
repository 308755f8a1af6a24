import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import type { LocationFailure } from '@/domain/location/types';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoresContext';

import { useForegroundEffect } from './useForegroundEffect';

interface GpsRequest {
  isPending: boolean;
  /** Explains why the last request failed. */
  notice: NoticeProps | null;
  requestLocation(): Promise<void>;
}

/** A request that led to the system settings is repeated when the user returns from them. */
export function useGpsRequest(onSuccess?: () => void): GpsRequest {
  const { t } = useTranslation();
  const { location } = useServices();
  const requestGpsLocation = useAppStore('prayerSettings', state => state.requestGpsLocation);
  const [isPending, setIsPending] = useState(false);
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const hasOpenedSettings = useRef(false);

  function openSettings(failure: LocationFailure): void {
    hasOpenedSettings.current = true;
    void location.openSettings(failure);
  }

  function describeFailure(failure: LocationFailure): NoticeProps {
    const needsSettings = failure === 'permanentlyDenied' || failure === 'servicesOff';
    const action = { label: t('common.openSystemSettings'), onPress: () => openSettings(failure) };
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

  useForegroundEffect(() => {
    if (!hasOpenedSettings.current) return;
    hasOpenedSettings.current = false;
    void requestLocation();
  });

  return { isPending, notice, requestLocation };
}
