import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DevPanel } from '../panel/DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCH_HEIGHT = 780;

/**
 * Gives the browser preview a phone's safe areas. A landscape window shows a phone-sized frame
 * beside the dev panel, and a portrait window is itself the device.
 */
export function PreviewFrame({ children }: PropsWithChildren): ReactElement {
  const window = useWindowDimensions();
  const isFramed = window.width > window.height;
  const width = isFramed ? PHONE_SIZE.width : window.width;
  const height = isFramed ? Math.min(PHONE_SIZE.height, window.height) : window.height;
  return (
    <View style={styles.page}>
      <View style={[styles.device, { width, height }, isFramed && styles.frame]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext
            value={height >= MIN_NOTCH_HEIGHT ? NOTCH_INSETS : HOME_BUTTON_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {isFramed && (
        <View style={styles.panel}>
          <DevPanel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, width: 560, maxHeight: '100%', marginLeft: 32 },
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#D9DDE5',
  },
  device: { overflow: 'hidden' },
  frame: { borderRadius: 36 },
});
