import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Pattern, Polygon, Rect } from 'react-native-svg';

import { type PanelGradient, panelGradients, radii, useColors } from '@/theme';

import { getStarPoints } from './starGeometry';

interface PatternPanelProps {
  gradient: PanelGradient;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const TILE_SIZE = 56;
const TILE_POINTS = getStarPoints(TILE_SIZE / 2, TILE_SIZE / 2);

/** A rounded gradient panel with the tiled star pattern. */
export function PatternPanel({ gradient, children, style }: PatternPanelProps): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <LinearGradient
      colors={panelGradients[gradient]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.panel, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={TILE_SIZE}
              height={TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Polygon
                points={TILE_POINTS}
                fill="none"
                stroke={colors.accent}
                strokeOpacity={0.14}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ panel: { borderRadius: radii.card, overflow: 'hidden' } });
