import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, statusBarGradient } from '@/theme';

/** Keeps a light status bar readable after a NightHeader has scrolled away. Render it last. */
export function StatusBarBackdrop(): ReactElement {
  const height = useSafeAreaInsets().top + spacing.sm;
  return <LinearGradient {...statusBarGradient} style={[styles.backdrop, { height }]} />;
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', top: 0, left: 0, right: 0 } });
