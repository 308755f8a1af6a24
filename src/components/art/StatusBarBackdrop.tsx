import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

/** Keeps a light status bar readable after a NightHeader has scrolled away. Render it last. */
export function StatusBarBackdrop(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.backdrop, { height: useSafeAreaInsets().top }]} />;
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.nightSurface,
  },
}));
