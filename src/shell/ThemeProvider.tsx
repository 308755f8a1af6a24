import { type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '@/store/StoresContext';
import { ThemeContext } from '@/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppStore('settings', state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={appearance === 'system' ? systemScheme : appearance}>
      {children}
    </ThemeContext>
  );
}
