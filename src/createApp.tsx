import '@/i18n';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type PropsWithChildren, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { AppShell } from '@/shell/AppShell';
import { createStores, type Stores } from '@/store/createStores';
import { StoresContext } from '@/store/StoresContext';
import { fontAssets } from '@/theme';

/**
 * Returns the root component. The splash screen stays up until the fonts and the stored data have
 * loaded, so no screen can change a store before that. `Frame` provides the safe-area contexts.
 */
export function createApp(
  services: Services,
  Frame: ComponentType<PropsWithChildren> = SafeAreaProvider,
): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const [stores, setStores] = useState<Stores | null>(null);
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    // After a font error, the app starts with the system's fonts.
    const isReady = stores !== null && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void createStores(services).then(setStores);
    }, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <Frame>
            <AppShell />
          </Frame>
        </StoresContext>
      </ServicesContext>
    );
  };
}
