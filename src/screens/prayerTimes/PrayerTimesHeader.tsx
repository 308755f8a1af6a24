import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NightHeader } from '@/components/art/NightHeader';
import { BackButton } from '@/components/BackButton';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { Countdown } from '@/components/prayer/Countdown';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { PrayerEvent } from '@/domain/prayer/types';
import { formatZonedTime } from '@/domain/prayer/zonedTime';
import { useZonedToday } from '@/hooks/useClockValue';
import { useLocationName } from '@/hooks/usePrayerConfig';
import { formatTimeName } from '@/i18n/formatTimeName';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStyles } from './PrayerTimesScreen.styles';
import { ProgressArc } from './ProgressArc';

interface PrayerTimesHeaderProps {
  previous: PrayerEvent;
  next: PrayerEvent;
  timeZone: string;
}

export function PrayerTimesHeader({
  previous,
  next,
  timeZone,
}: PrayerTimesHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const locationName = useLocationName();
  const today = useZonedToday(timeZone);
  const prayerName = formatTimeName(t, next.prayer, next.day);
  return (
    <NightHeader style={styles.header}>
      <HeaderBar>
        <BackButton variant="night" />
        <View style={styles.grow}>
          <TextButton
            icon={MapPin}
            label={locationName}
            aria-label={t('location.change', { locationName })}
            variant="title4"
            color="onNight"
            onPress={() => navigation.navigate('CitySearch')}
          />
        </View>
        <IconButton
          icon={CalendarDays}
          label={t('prayer.month.title')}
          variant="night"
          onPress={() => navigation.navigate('PrayerMonth')}
        />
      </HeaderBar>
      <View style={styles.hero}>
        <ProgressArc startTime={previous.time} endTime={next.time} />
        <Text role="heading" variant="label" color="accent">
          {next.day.isoDate > today ? t('prayer.tomorrow', { prayerName }) : prayerName}
        </Text>
        <Text variant="display" color="onNight">
          {formatZonedTime(next.time, timeZone)}
        </Text>
        <Countdown time={next.time} />
      </View>
    </NightHeader>
  );
}
