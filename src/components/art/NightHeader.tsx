import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { NightSky } from './NightSky';

interface NightHeaderProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The full-bleed header behind the status bar. Its sky continues into the overscroll area. */
export function NightHeader({ children, style }: NightHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.overscroll} />
      <NightSky style={[styles.header, style]}>{children}</NightSky>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -800,
    height: 800,
    backgroundColor: colors.night,
  },
  header: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
}));
