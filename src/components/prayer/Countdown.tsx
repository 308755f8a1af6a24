import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMinutesUntil } from '@/hooks/useMinutesUntil';

import { Badge } from '../Badge';

/** The time left until `time`. It subscribes to the clock itself, so no parent re-renders. */
export function Countdown({ time }: { time: Date }): ReactElement {
  const { t } = useTranslation();
  const totalMinutes = useMinutesUntil(time);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  function formatLabel(): string {
    if (hours === 0) return t('prayer.countdown.minutes', { minutes });
    if (minutes === 0) return t('prayer.countdown.hours', { hours });
    return t('prayer.countdown.hoursAndMinutes', { hours, minutes });
  }

  return <Badge tone="accent" label={formatLabel()} />;
}
