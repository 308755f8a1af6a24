import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton, pressElement } from '@/testing/interactions';
import { launchApp, renderApp, restartApp } from '@/testing/renderApp';
import { createServicesWithFixtures } from '@/testing/storedDataFixtures';

async function launchWithFixtures(path) {
  const services = createServicesWithFixtures();
  await launchApp(services, path);
  return services;
}

describe('settings', () => {
  it('applies the translation to the daily verse', async () => {
    await renderApp({ path: 'settings' });

    await pressButton(/^Übersetzung/);
    await pressElement('radio', /^Abu Rida/);
    await pressButton('Zurück');

    expect(screen.getByText(/^Wahrlich, mit der Drangsal/)).toBeOnTheScreen();
  });

  it('stores the reading and appearance choices', async () => {
    const { storage } = await renderApp({ path: 'settings' });

    await pressButton('Arabische Schrift: mehr');
    await pressElement('switch', 'Umschrift');
    await pressButton(/^Darstellung/);
    await pressElement('radio', 'Dunkel');

    expect(JSON.parse(storage.values.get('versweise.settings')).data).toMatchObject({
      fontSize: 29,
      showsTransliteration: false,
      appearance: 'dark',
    });
  });

  it('sends events only after analytics is turned on, with only the install ID', async () => {
    const services = await renderApp({ path: 'settings' });

    await pressElement('switch', /^Nutzungsstatistik/);
    await restartApp(services);

    expect(services.api.sentEvents).toEqual([
      { name: 'app_opened', installId: expect.any(String) },
    ]);
  });

  it('clears the search history', async () => {
    const { storage } = await launchWithFixtures('settings');

    await pressButton('Suchverlauf löschen');

    expect(JSON.parse(storage.values.get('versweise.searchHistory')).data.entries).toEqual([]);
  });
});

describe('backup', () => {
  it('moves the collection to a new phone', async () => {
    const oldServices = await launchWithFixtures('settings');
    await pressButton(/^Sicherung/);
    await pressButton('Sicherung exportieren');
    screen.unmount();
    const { backupFiles } = await renderApp({ path: 'backup' });
    backupFiles.fileText = oldServices.backupFiles.fileText;

    await pressButton('Sicherung einlesen');

    expect(screen.getByText(/Neu sind 3 Lesezeichen und 1 Liste\./)).toBeOnTheScreen();
  });

  it('says when a backup adds nothing', async () => {
    await launchWithFixtures('backup');
    await pressButton('Sicherung exportieren');

    await pressButton('Sicherung einlesen');

    expect(screen.getByText(/enthält keine neuen Lesezeichen oder Listen/)).toBeOnTheScreen();
  });

  it('names the cause when a file is refused', async () => {
    const { backupFiles } = await renderApp({ path: 'backup' });
    backupFiles.fileText = 'Einkaufsliste';

    await pressButton('Sicherung einlesen');

    expect(screen.getByText(/^Diese Datei ist keine Sicherung/)).toBeOnTheScreen();
  });

  it.each([
    ['shareFile', 'Sicherung exportieren', /^Die Sicherung ließ sich nicht erstellen/],
    ['pickFile', 'Sicherung einlesen', /^Die Datei ließ sich nicht lesen/],
  ])('says when %s fails', async (methodName, label, expectedMessage) => {
    const { backupFiles } = await renderApp({ path: 'backup' });
    jest.spyOn(backupFiles, methodName).mockRejectedValue(new Error('simulated file error'));

    await pressButton(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens one file picker on a double tap', async () => {
    const { backupFiles } = await renderApp({ path: 'backup' });
    const pickFile = jest.spyOn(backupFiles, 'pickFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Sicherung einlesen');
    await pressButton('Sicherung einlesen');

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('exports no empty file in place of a collection that is not loaded', async () => {
    const services = createServicesWithFixtures();
    services.storage.values.set('versweise.collection', '{"version":999,"data":{}}');
    await launchApp(services, 'backup');

    await pressButton('Sicherung exportieren');

    expect(screen.getByText(/nicht vollständig geladen/)).toBeOnTheScreen();
    expect(services.backupFiles.fileText).toBeNull();
  });
});

describe('legal pages', () => {
  it.each([
    ['Hinweis und Quellen', /hat ein KI-Sprachmodell geschrieben/],
    ['Datenschutz', /sendet deine Koordinaten an niemanden/],
    ['Nutzungsbedingungen', /verlängert sich automatisch/],
    ['Impressum', 'Beispiel GmbH Beispielweg 1, 10115 Berlin HRB 1'],
  ])('opens "%s"', async (title, expectedText) => {
    const services = createFakeServices();
    services.appInfo.publisher = {
      name: 'Beispiel GmbH',
      address: 'Beispielweg 1, 10115 Berlin',
      email: 'kontakt@example.org',
      details: ['HRB 1'],
    };
    await renderApp({ services, path: 'settings' });

    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to the source of the Arabic text', async () => {
    const { sharing } = await renderApp({ path: 'disclaimer' });

    await pressButton(/Tanzil Project/);

    expect(sharing.openedUrls).toEqual(['https://tanzil.net']);
  });
});
