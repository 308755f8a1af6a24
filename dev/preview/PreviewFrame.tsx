import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCH_HEIGHT = 780;

/**
 * Gives the browser preview a phone's safe areas. A landscape window shows a phone-sized frame,
 * and a portrait window is itself the device.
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
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#D9DDE5' },
  device: { overflow: 'hidden' },
  frame: { borderRadius: 36 },
});
