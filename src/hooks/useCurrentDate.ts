import { parseISO } from 'date-fns/parseISO';

import { formatIsoWeek } from '@/domain/calendar/dates';
import { formatZonedIsoDate } from '@/domain/prayer/zonedTime';
import { useServices } from '@/services/ServicesContext';

import { useClockValue } from './useClockValue';

/** Returns the device's local ISO date. */
export function useCurrentDate(): string {
  const { clock } = useServices();
  // Hermes caches the UTC offset of Date, so only Intl follows a change of time zone.
  return useClockValue(now => formatZonedIsoDate(now, clock.getTimeZone()));
}

export function useCurrentWeek(): string {
  return formatIsoWeek(parseISO(useCurrentDate()));
}
