import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { type ColorName, useColors } from '@/theme';

import { getStarPoints } from './starGeometry';

interface EightPointStarProps {
  size: number;
  fill: ColorName;
  stroke: ColorName;
  strokeWidth?: number;
  /** Centred inside the star. */
  children?: ReactNode;
}

export function EightPointStar({
  size,
  fill,
  stroke,
  strokeWidth = 1,
  children,
}: EightPointStarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Polygon
            points={getStarPoints(size / 2, size / 2 - strokeWidth)}
            fill={colors[fill]}
            stroke={colors[stroke]}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
