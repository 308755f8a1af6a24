import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme';

import { StorageErrorBanner } from './StorageErrorBanner';
import { ToastHost } from './ToastHost';

/** Keeps messages above the tab bar and pinned buttons. */
const BOTTOM_OFFSET = 64;

export function MessageOverlay(): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <View style={[styles.overlay, contentPadding]}>
      <ToastHost />
      <StorageErrorBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: BOTTOM_OFFSET,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
