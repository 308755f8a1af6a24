import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const ThemeContext = createContext<ColorScheme>('light');

export function useIsDarkTheme(): boolean {
  return use(ThemeContext) === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(lightColors), dark: createStyles(darkColors) };
  return function useStyles() {
    return stylesByScheme[use(ThemeContext)];
  };
}
