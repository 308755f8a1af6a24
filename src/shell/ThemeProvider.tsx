import { NavigationBar } from 'expo-navigation-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { useAppStore } from '@/store/StoresContext';
import { ThemeContext } from '@/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppStore('settings', state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, the share sheet and Android's navigation bar follow this setting.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={appearance === 'system' ? systemScheme : appearance}>
      <NavigationBar style="auto" />
      {children}
    </ThemeContext>
  );
}
