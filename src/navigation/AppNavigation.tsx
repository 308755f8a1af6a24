import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SheetHost } from '@/components/sheet/SheetHost';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { useAppStore } from '@/store/StoresContext';
import { useColors, useIsDarkTheme } from '@/theme';

import { linking } from './linking';
import { StackNavigator } from './StackNavigator';

export function AppNavigation(): ReactElement {
  const { background } = useColors();
  const dark = useIsDarkTheme();
  const hasCompletedOnboarding = useAppStore('settings', state => state.hasCompletedOnboarding);
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }}
    >
      {/* The container keeps the launch link until the stack mounts after onboarding. */}
      <SheetHost>{hasCompletedOnboarding ? <StackNavigator /> : <OnboardingScreen />}</SheetHost>
    </NavigationContainer>
  );
}
