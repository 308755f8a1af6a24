import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '@/createApp';
import { createStores } from '@/store/createStores';

import { createFakeServices } from './createFakeServices';
import { advanceTime } from './deviceEvents';

/** Starts the app on whatever the storage holds, optionally through a deep link. */
export async function launchApp(services, path?) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `versweise://${path}` : null);
  const App = createApp(services);
  render(<App />);
  await advanceTime(0);
}

export async function restartApp(services, path?) {
  screen.unmount();
  await launchApp(services, path);
}

/** Starts the app after onboarding. `prepareStores` stands for what earlier launches stored. */
export async function renderApp({ services = createFakeServices(), path, prepareStores } = {}) {
  const stores = await createStores(services);
  stores.settings.getState().updateSettings({ hasCompletedOnboarding: true });
  await prepareStores?.(stores);
  await stores.persistence.getState().synchronizeStores();
  await launchApp(services, path);
  return services;
}
