import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loaders as hadithLoaders } from '@/content/generated/hadith';
import { createFakeServices } from '@/testing/createFakeServices';
import { advanceTime, changeAppState, pressHardwareBack } from '@/testing/deviceEvents';
import { pressButton } from '@/testing/interactions';
import { launchApp, renderApp, restartApp } from '@/testing/renderApp';
import { createServicesWithFixtures } from '@/testing/storedDataFixtures';

describe('onboarding', () => {
  async function openLocationPanel(path?) {
    const services = createFakeServices();
    await launchApp(services, path);
    await pressButton('Weiter');
    await pressButton('Weiter');
    return services;
  }

  it('is shown once, and asks for no permission when the location is skipped', async () => {
    const services = await openLocationPanel();

    await pressButton('Ohne Standort weiter');
    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Gebetszeiten einrichten' })).toBeOnTheScreen();
    expect(services.location.permissionRequestCount).toBe(0);
  });

  it('leads to Today with the next prayer when the location is granted', async () => {
    await openLocationPanel();

    await pressButton('Standort verwenden');

    expect(await screen.findByText('Nächstes Gebet · Berlin')).toBeOnTheScreen();
  });

  it('continues when the location is denied', async () => {
    const { location } = await openLocationPanel();
    location.failure = 'denied';

    await pressButton('Standort verwenden');
    await screen.findByText(/Du kannst später eine Stadt wählen/);
    await pressButton('Weiter');

    expect(screen.getByText('Vers des Tages')).toBeOnTheScreen();
  });

  it("returns to the disclaimer on Android's back button", async () => {
    await openLocationPanel();

    await pressHardwareBack();

    expect(screen.getByText(/gibt keine religiösen Urteile/)).toBeOnTheScreen();
  });

  it.each([
    [-100, 'Schritt 2 von 3'],
    [100, 'Schritt 1 von 3'],
  ])('shows after a swipe by %i points "%s"', async (translationX, expectedLabel) => {
    await launchApp(createFakeServices());

    act(() => fireGestureHandler(getByGestureTestId('card-swipe'), [{ translationX }]));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens the launch link afterwards', async () => {
    await openLocationPanel('duas/subhaneke');

    await pressButton('Ohne Standort weiter');

    expect(screen.getByRole('heading', { name: 'Subhaneke' })).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  const ALL_DATA_NAMES =
    'Betroffen: Sammlung, Lesestelle, abgeschlossene Tage, Fortschritt in den Themen, Tasbih, ' +
    'Suchverlauf, Einstellungen, Ort und Erinnerungen, Premium-Status, geladene Themen';

  function replaceEveryValue({ values }, text) {
    values.forEach((_text, key) => values.set(key, text));
  }

  it.each([
    ['Daten beschädigt', storage => replaceEveryValue(storage, '{"version":1,"da')],
    [
      'Bitte aktualisiere Versweise',
      storage => replaceEveryValue(storage, '{"version":999,"data":{}}'),
    ],
    ['Daten nicht geladen', storage => (storage.failsReads = true)],
  ])('reaches Today and says "%s" when every key fails', async (expectedTitle, injectFailure) => {
    const services = createServicesWithFixtures();
    injectFailure(services.storage);

    await launchApp(services);
    for (const label of ['Weiter', 'Weiter', 'Ohne Standort weiter']) await pressButton(label);

    expect(screen.getByText('Vers des Tages')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedTitle);
    expect(screen.getByText(ALL_DATA_NAMES)).toBeOnTheScreen();
  });

  it('shows a second kind of error after the first is dismissed', async () => {
    const services = createServicesWithFixtures();
    services.storage.values.set('versweise.collection', '{"version":999,"data":{}}');
    services.storage.values.set('versweise.tasbih', '{');
    await launchApp(services);

    await pressButton('Verstanden');

    expect(screen.getByText('Betroffen: Tasbih')).toBeOnTheScreen();
  });

  it('shows the stored data after a successful retry', async () => {
    const services = createServicesWithFixtures();
    services.storage.failsReads = true;
    await launchApp(services);
    services.storage.failsReads = false;

    await pressButton('Erneut versuchen');

    expect(screen.getByText('Nächstes Gebet · Köln')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a full disk and saves the change on the return to the foreground', async () => {
    const { storage } = await renderApp();
    storage.failsWrites = true;
    await pressButton('Lesezeichen setzen');
    await screen.findByRole('alert', { name: 'Nicht gespeichert' });
    await pressButton('Verstanden');

    storage.failsWrites = false;
    await changeAppState('active');

    expect(storage.values.get('versweise.collection')).toContain('"targetId":"94:6"');
  });

  it('shows no screen before the stored data has loaded', async () => {
    const services = createServicesWithFixtures();
    jest.spyOn(services.storage, 'getItem').mockReturnValueOnce(new Promise(() => {}));

    await launchApp(services);

    expect(screen.toJSON()).toBeNull();
  });
});

it('recovers from a rendering error on a retry', async () => {
  // React logs every error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const loadJanuary = jest.spyOn(hadithLoaders, '0').mockImplementation(() => {
    throw new Error('simulated rendering error');
  });
  await renderApp();
  loadJanuary.mockRestore();
  logError.mockRestore();
  await screen.findByText('Etwas ist schiefgegangen');

  await pressButton('Erneut versuchen');

  expect(await screen.findByText('Hadith des Tages')).toBeOnTheScreen();
});

it('leads from an unknown link to Today', async () => {
  await renderApp({ path: 'no/such/page' });
  await screen.findByText('Seite nicht gefunden');

  await pressButton('Zum Vers des Tages');

  expect(screen.getByText('Vers des Tages')).toBeOnTheScreen();
});

it('hides a toast after two seconds', async () => {
  await renderApp();
  await pressButton('Lesezeichen setzen');
  await screen.findByText('Zu deiner Sammlung hinzugefügt');

  await advanceTime(2000);

  expect(screen.queryByText('Zu deiner Sammlung hinzugefügt')).toBeNull();
});
