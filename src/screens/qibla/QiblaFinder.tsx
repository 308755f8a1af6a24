import CompassIcon from 'lucide-react-native/icons/compass';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NightSky } from '@/components/art/NightSky';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import type { Coordinates } from '@/domain/location/types';
import { calculateQibla } from '@/domain/qibla/qibla';
import { useLocationName } from '@/hooks/usePrayerConfig';
import { useServices } from '@/services/ServicesContext';

import { Compass } from './Compass';
import { styles } from './QiblaScreen.styles';

export function QiblaFinder({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { heading } = useServices();
  const locationName = useLocationName();
  const [sensor, setSensor] = useState<'unknown' | 'available' | 'missing'>('unknown');
  const { bearing, roundedBearing, compassPoint, distanceKm } = calculateQibla(coordinates);

  useEffect(() => {
    void heading
      .isAvailable()
      .then(isAvailable => setSensor(isAvailable ? 'available' : 'missing'));
  }, [heading]);

  return (
    <Screen background="night" hasNightHeader>
      <NightSky style={styles.sky}>
        <ScreenHeader title={t('qibla.title')} isOnNight />
        <ScrollContent>
          <View style={sensor === 'missing' && styles.bearingOnly}>
            <Text variant="display" color="onNight" align="center">
              {`${roundedBearing}°`}
            </Text>
            <Text color="onNightMuted" align="center">
              {t('qibla.summary', {
                direction: t(`qibla.compassPoints.${compassPoint}`),
                locationName,
                distance: Math.round(distanceKm),
              })}
            </Text>
          </View>
          {sensor === 'available' && <Compass coordinates={coordinates} bearing={bearing} />}
          {sensor === 'missing' && (
            <Notice tone="night" icon={CompassIcon} message={t('qibla.noSensor')} />
          )}
        </ScrollContent>
      </NightSky>
    </Screen>
  );
}
