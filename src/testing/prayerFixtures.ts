import { act } from '@testing-library/react-native';

import { createFakeServices } from './createFakeServices';
import { renderApp } from './renderApp';

const BERLIN = {
  name: 'Berlin',
  lat: 52.52,
  lng: 13.405,
  countryCode: 'DE',
  timeZone: 'Europe/Berlin',
};

/** Starts the app with a manual city. `settings` overrides the default prayer settings. */
export function renderAppInCity({
  city = BERLIN,
  settings,
  now,
  services = createFakeServices(now),
  path,
} = {}) {
  function prepareStores({ prayerSettings }) {
    prayerSettings.getState().setCity(city);
    prayerSettings.setState({ ...settings });
  }
  return renderApp({ services, path, prepareStores });
}

export async function setClock({ clock }, isoDateTime) {
  await act(async () => clock.setNow(isoDateTime));
}
