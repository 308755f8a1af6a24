import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { useColors, useIsDarkTheme } from '@/theme';

interface ScreenProps {
  children: ReactNode;
  background?: 'background' | 'verseSurface' | 'night';
  /** True when dark artwork lies behind the status bar. */
  hasNightHeader?: boolean;
}

/** The root of every screen. Its header applies the top inset, and its content the bottom inset. */
export function Screen({
  children,
  background = 'background',
  hasNightHeader = false,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors[background] }}
    >
      {isFocused && <StatusBar style={hasNightHeader || isDarkTheme ? 'light' : 'dark'} />}
      {children}
    </KeyboardAvoidingView>
  );
}
