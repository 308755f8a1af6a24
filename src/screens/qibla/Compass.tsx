import InfinityIcon from 'lucide-react-native/icons/infinity';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Polygon } from 'react-native-svg';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Coordinates } from '@/domain/location/types';
import { READING_INTERVAL_MS } from '@/domain/qibla/compass';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, useColors } from '@/theme';

import { COMPASS_VIEW_BOX, CompassDial } from './CompassDial';
import { styles } from './QiblaScreen.styles';
import { useCompass } from './useCompass';

const MAX_HEIGHT_RATIO = 0.43;

interface CompassProps {
  coordinates: Coordinates;
  bearing: number;
}

export function Compass({ coordinates, bearing }: CompassProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const frame = useSafeAreaFrame();
  const { heading, turnHint, needsCalibration, isLevel } = useCompass(coordinates, bearing);
  const width = Math.min(frame.width - 2 * spacing.lg, frame.height * MAX_HEIGHT_RATIO);
  const isAligned = turnHint === 'aligned';
  const rotation = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(`${-heading.get()}deg`, {
          duration: READING_INTERVAL_MS,
          easing: Easing.linear,
        }),
      },
    ],
  }));

  useAnnouncement(turnHint && t(`qibla.turnHints.${turnHint}`));

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('qibla.compass')}
        style={[styles.compass, { width }]}
      >
        <Svg width="100%" height="100%" viewBox={COMPASS_VIEW_BOX}>
          <Polygon points="-9,-170 9,-170 0,-156" fill={colors.onNight} />
        </Svg>
        <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
          <CompassDial bearing={bearing} isAligned={isAligned} />
        </Animated.View>
      </View>
      <Text variant="title3" color={isAligned ? 'successOnNight' : 'onNight'} align="center">
        {t(`qibla.turnHints.${turnHint ?? 'pending'}`)}
      </Text>
      {needsCalibration && (
        <Notice tone="night" icon={InfinityIcon} message={t('qibla.calibrate')} />
      )}
      {!isLevel && <Notice tone="night" icon={Smartphone} message={t('qibla.holdLevel')} />}
    </>
  );
}
