import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { nightGradient, useColors } from '@/theme';

interface NightSkyProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const STARS = [
  { cx: '3%', cy: '42%', r: 1 },
  { cx: '24%', cy: '11%', r: 0.8 },
  { cx: '44%', cy: '14%', r: 1.1 },
  { cx: '58%', cy: '6%', r: 1.3 },
  { cx: '69%', cy: '17%', r: 0.8 },
  { cx: '78%', cy: '39%', r: 1.3 },
  { cx: '91%', cy: '52%', r: 0.9 },
  { cx: '97%', cy: '33%', r: 0.8 },
];

/** The navy-to-gold sky with stars and dunes, behind its children. */
export function NightSky({ children, style }: NightSkyProps): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient {...nightGradient} style={[styles.sky, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {STARS.map(star => (
            <Circle key={star.cx} {...star} fill={colors.onNight} opacity={0.6} />
          ))}
        </Svg>
      </View>
      <View aria-hidden style={styles.dunes}>
        <Svg width="100%" height="100%" viewBox="0 0 390 72" preserveAspectRatio="none">
          <Path d="M0 18C50 0 110 0 170 17S300 24 390 6V72H0Z" fill={colors.night} opacity={0.24} />
          <Path
            d="M0 50C90 60 150 54 215 38S330 26 390 44V72H0Z"
            fill={colors.night}
            opacity={0.3}
          />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  dunes: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 72 },
});
