import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Countdown } from '@/components/prayer/Countdown';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PrayerConfig } from '@/domain/prayer/types';
import { formatZonedTime } from '@/domain/prayer/zonedTime';
import { useAdjacentPrayers } from '@/hooks/useAdjacentPrayers';
import { useLocationName } from '@/hooks/usePrayerConfig';
import { formatTimeName } from '@/i18n/formatTimeName';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './TodayScreen.styles';

export function NextPrayer({ config }: { config: PrayerConfig }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const locationName = useLocationName();
  const { next } = useAdjacentPrayers(config);
  return (
    <Touchable onPress={() => navigation.navigate('PrayerTimes')}>
      <Text variant="label" color="accent">
        {t('prayer.nextIn', { locationName })}
      </Text>
      <View style={styles.nextPrayerTime}>
        <Text variant="headline" color="onNight">
          {`${formatTimeName(t, next.prayer, next.day)} ${formatZonedTime(next.time, config.timeZone)}`}
        </Text>
        <Countdown time={next.time} />
      </View>
    </Touchable>
  );
}
