import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { type PrayerConfig, PRAYERS } from '@/domain/prayer/types';
import { formatZonedTime } from '@/domain/prayer/zonedTime';
import { useAdjacentPrayers } from '@/hooks/useAdjacentPrayers';
import { useZonedToday } from '@/hooks/useClockValue';
import { useLocationName } from '@/hooks/usePrayerConfig';
import { formatTimeName } from '@/i18n/formatTimeName';

import { useStyles } from './ToolsScreen.styles';

/** The next prayer, above the five prayers of its day. */
export function PrayerSummary({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locationName = useLocationName();
  const { next } = useAdjacentPrayers(config);
  const isTomorrow = next.day.isoDate > useZonedToday(config.timeZone);
  return (
    <>
      <View style={styles.titles}>
        <Text variant="label" color="accent">
          {t(isTomorrow ? 'prayer.timesTomorrowIn' : 'prayer.timesIn', { locationName })}
        </Text>
        <Text variant="headline" color="onNight">
          {`${formatTimeName(t, next.prayer, next.day)} ${formatZonedTime(next.time, config.timeZone)}`}
        </Text>
      </View>
      <View style={styles.strip}>
        {PRAYERS.map(prayer => {
          const isNext = prayer === next.prayer;
          const color = isNext ? 'onAccent' : 'onNight';
          return (
            // Android would flatten the view and lose its radius before it gets a background.
            <View
              key={prayer}
              collapsable={false}
              style={[styles.prayer, isNext && styles.nextPrayer]}
            >
              <Text variant="caption" color={color}>
                {t(`prayer.names.${prayer}`)}
              </Text>
              <Text variant="bodyStrong" color={color}>
                {formatZonedTime(next.day.times[prayer], config.timeZone)}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
}
