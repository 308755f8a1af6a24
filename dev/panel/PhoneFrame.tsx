import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { lightColors } from '@/theme';

import { DevPanel } from './DevPanel';

/** On a phone, a tab at the right edge opens and closes the dev panel. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      {children}
      <SafeAreaView
        style={[StyleSheet.absoluteFill, isOpen ? styles.openPanel : styles.closedPanel]}
      >
        <DevPanel />
      </SafeAreaView>
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  openPanel: { backgroundColor: lightColors.background },
  closedPanel: { display: 'none' },
  tab: {
    position: 'absolute',
    top: '45%',
    right: -8,
    width: 20,
    height: 56,
    borderRadius: 8,
    backgroundColor: lightColors.accentEdge,
  },
});
