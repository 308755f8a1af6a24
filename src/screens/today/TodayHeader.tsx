import { parseISO } from 'date-fns/parseISO';
import Library from 'lucide-react-native/icons/library';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NightHeader } from '@/components/art/NightHeader';
import { BadgeButton } from '@/components/BadgeButton';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatWeekdayAndDate } from '@/domain/calendar/dates';
import { useHijriDateLabel } from '@/hooks/useHijriDateLabel';
import { usePrayerConfig } from '@/hooks/usePrayerConfig';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { NextPrayer } from './NextPrayer';
import { useStyles } from './TodayScreen.styles';

export function TodayHeader({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hijriDateLabel = useHijriDateLabel(date);
  const config = usePrayerConfig();
  const cityButton = (
    <BadgeButton
      tone="accent"
      icon={MapPin}
      label={t('location.chooseCity')}
      onPress={() => navigation.navigate('CitySearch')}
    />
  );
  return (
    <NightHeader style={styles.header}>
      <HeaderBar>
        <View style={styles.grow}>
          <Text role="heading" variant="title2" color="onNight">
            {formatWeekdayAndDate(parseISO(date))}
          </Text>
          <Text variant="caption" color="onNightMuted">
            {hijriDateLabel}
          </Text>
        </View>
        <IconButton
          icon={Library}
          label={t('collection.title')}
          variant="night"
          onPress={() => navigation.navigate('Collection')}
        />
      </HeaderBar>
      <View style={styles.nextPrayer}>
        {config ? (
          // Intl throws on a stored time zone that the device does not know, on every launch.
          <ErrorBoundary fallback={cityButton} resetKeys={[config.timeZone]}>
            <NextPrayer config={config} />
          </ErrorBoundary>
        ) : (
          <BadgeButton
            tone="accent"
            icon={MapPin}
            label={t('prayer.setUp')}
            onPress={() => navigation.navigate('PrayerTimes')}
          />
        )}
      </View>
    </NightHeader>
  );
}
