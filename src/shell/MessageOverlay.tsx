import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useContentPadding } from '@/hooks/useContentPadding';
import { spacing } from '@/theme';

import { StorageErrorBanner } from './StorageErrorBanner';
import { ToastHost } from './ToastHost';

/** Keeps messages above the tab bar and pinned buttons. */
const BOTTOM_OFFSET = 64;

export function MessageOverlay(): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.messages, contentPadding]}>
        <ToastHost />
        <StorageErrorBanner />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  messages: { marginBottom: BOTTOM_OFFSET, gap: spacing.sm, pointerEvents: 'box-none' },
});
