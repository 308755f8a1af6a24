import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useMinutesUntil } from '@/hooks/useMinutesUntil';
import { useColors } from '@/theme';

import { useStyles } from './PrayerTimesScreen.styles';

const RADIUS = 160;
const HALO_RADIUS = 16;
const EXTENT = RADIUS + HALO_RADIUS;
const ARC_START = `M${-RADIUS} 0A${RADIUS} ${RADIUS} 0 0 1`;

interface ProgressArcProps {
  startTime: Date;
  endTime: Date;
}

/** A half circle on which a dot travels from the previous prayer to the next. */
export function ProgressArc({ startTime, endTime }: ProgressArcProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const remainingRatio = useMinutesUntil(endTime) / differenceInMinutes(endTime, startTime);
  const x = RADIUS * Math.cos(Math.PI * remainingRatio);
  const y = -RADIUS * Math.sin(Math.PI * remainingRatio);
  return (
    <View aria-hidden style={styles.arc}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-EXTENT} ${-EXTENT} ${2 * EXTENT} ${EXTENT + HALO_RADIUS}`}
        fill="none"
      >
        <Path
          d={`${ARC_START} ${RADIUS} 0`}
          stroke={colors.onNight}
          strokeOpacity={0.3}
          strokeWidth={2}
          strokeDasharray="3 6"
        />
        <Path
          d={`${ARC_START} ${x.toFixed(1)} ${y.toFixed(1)}`}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={x} cy={y} r={HALO_RADIUS} fill={colors.accent} opacity={0.22} />
        <Circle cx={x} cy={y} r={HALO_RADIUS / 2} fill={colors.accent} />
      </Svg>
    </View>
  );
}
