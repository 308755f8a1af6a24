import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import { countReminders } from '@/domain/prayer/prayerSettings';
import type { Prayer } from '@/domain/prayer/types';
import type { NotificationStatus } from '@/services/notifications/NotificationService';
import { useServices } from '@/services/ServicesContext';
import { useAppStore, useStores } from '@/store/StoresContext';

import { useForegroundEffect } from './useForegroundEffect';

interface ReminderControls {
  /** Says which permission the reminders lack, and opens its system setting. */
  notice: NoticeProps | null;
  setPrayerReminder(prayer: Prayer, isEnabled: boolean): Promise<void>;
  setVerseReminder(time: string | null): Promise<void>;
}

/** Turns reminders on and off. Turning one on asks for permission, and a refusal leaves it off. */
export function useReminderControls(): ReminderControls {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { setNotify, setReminderTime } = useStores().prayerSettings.getState();
  const hasReminders = useAppStore('prayerSettings', countReminders) > 0;
  const [status, setStatus] = useState<NotificationStatus | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  useForegroundEffect(() => void notifications.getStatus().then(setStatus));

  async function ensurePermission(): Promise<boolean> {
    const newStatus = await notifications.requestPermission();
    setStatus(newStatus);
    setWasRefused(!newStatus.hasPermission);
    return newStatus.hasPermission;
  }

  function describeMissingPermission(): NoticeProps | null {
    if (!status || !(hasReminders || wasRefused)) return null;
    const label = t('common.openSystemSettings');
    if (!status.hasPermission) {
      const action = { label, onPress: () => notifications.openNotificationSettings() };
      return { icon: BellOff, message: t('reminders.permissionRefused'), action };
    }
    if (status.canScheduleExactAlarms) return null;
    return {
      message: t('reminders.inexact'),
      action: { label, onPress: () => notifications.openExactAlarmSettings() },
    };
  }

  return {
    notice: describeMissingPermission(),
    async setPrayerReminder(prayer, isEnabled) {
      if (!isEnabled || (await ensurePermission())) setNotify(prayer, isEnabled);
    },
    async setVerseReminder(time) {
      if (time === null || (await ensurePermission())) setReminderTime(time);
    },
  };
}
