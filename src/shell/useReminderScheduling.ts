import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/store/StoresContext';

import { scheduleReminders } from './scheduleReminders';

/** Keeps the GPS location and the pending reminders current while the app runs. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const { clock } = services;

  function rescheduleReminders(): void {
    scheduleReminders(services, stores).catch(() => showToast(t('reminders.schedulingFailed')));
  }

  function refreshSchedule(): void {
    void stores.prayerSettings.getState().refreshGpsLocation();
    rescheduleReminders();
  }

  useForegroundEffect(refreshSchedule);

  const handleSettingsChange = useEffectEvent(rescheduleReminders);
  useEffect(() => stores.prayerSettings.subscribe(() => handleSettingsChange()), [stores]);

  const handleTimeZoneChange = useEffectEvent(refreshSchedule);
  useEffect(() => {
    let timeZone = clock.getTimeZone();
    return clock.subscribe(() => {
      if (clock.getTimeZone() === timeZone) return;
      timeZone = clock.getTimeZone();
      handleTimeZoneChange();
    });
  }, [clock]);
}
