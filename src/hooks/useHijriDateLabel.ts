import { useTranslation } from 'react-i18next';

import { convertToHijriDate } from '@/domain/calendar/hijriDate';
import { useAppStore } from '@/store/StoresContext';

/** Returns a label such as "1. Schaban 1448", or null for a date outside the calendar's tables. */
export function useHijriDateLabel(isoDate: string): string | null {
  const { t } = useTranslation();
  const offsetDays = useAppStore('prayerSettings', state => state.hijriOffsetDays);
  const hijriDate = convertToHijriDate(isoDate, offsetDays);
  if (!hijriDate) return null;
  const monthNames = t('common.hijriMonths', { returnObjects: true });
  return `${hijriDate.day}. ${monthNames[hijriDate.month - 1]} ${hijriDate.year}`;
}
