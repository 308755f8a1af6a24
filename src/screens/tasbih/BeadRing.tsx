import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { getStarPoints } from '@/components/art/starGeometry';
import { useColors } from '@/theme';

const MAX_BEAD_COUNT = 33;
const RING_RADIUS = 154;

interface BeadRingProps {
  count: number;
  target: number;
}

/** The counter's disc inside a ring of beads that fills once per round of `target`. */
export function BeadRing({ count, target }: BeadRingProps): ReactElement {
  const colors = useColors();
  const beadCount = Math.min(target, MAX_BEAD_COUNT);
  const countInRound = count === 0 ? 0 : ((count - 1) % target) + 1;
  const filledCount = Math.floor((countInRound * beadCount) / target);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-170 -170 340 340">
        <Circle cy={6} r={120} fill={colors.brandEdge} />
        <Circle r={120} fill={colors.brand} />
        <Polygon
          points={getStarPoints(0, 108)}
          fill="none"
          stroke={colors.onBrand}
          strokeOpacity={0.16}
          strokeWidth={1.5}
        />
        {Array.from({ length: beadCount }, (_, index) => {
          const isNext = index === filledCount;
          const restingColor = index < filledCount ? colors.brand : colors.outlineStrong;
          return (
            <Circle
              key={index}
              cy={-RING_RADIUS}
              r={isNext ? 13 : 10}
              fill={isNext ? colors.accent : restingColor}
              transform={`rotate(${(index * 360) / beadCount})`}
            />
          );
        })}
      </Svg>
    </View>
  );
}
