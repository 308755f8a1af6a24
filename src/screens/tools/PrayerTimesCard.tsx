import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Crescent } from '@/components/art/Crescent';
import { NightSky } from '@/components/art/NightSky';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePrayerConfig } from '@/hooks/usePrayerConfig';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PrayerSummary } from './PrayerSummary';
import { useStyles } from './ToolsScreen.styles';

export function PrayerTimesCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const config = usePrayerConfig();
  return (
    <Touchable onPress={() => navigation.navigate('PrayerTimes')}>
      <NightSky style={styles.sky}>
        <Crescent style={styles.crescent} />
        {config ? (
          <PrayerSummary config={config} />
        ) : (
          <>
            <View style={styles.titles}>
              <Text variant="title1" color="onNight">
                {t('prayer.title')}
              </Text>
            </View>
            <Notice tone="night" icon={MapPin} message={t('location.invitation')} />
          </>
        )}
      </NightSky>
    </Touchable>
  );
}
