import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeServices } from '@/testing/createFakeServices';
import { advanceTime } from '@/testing/deviceEvents';
import { pressButton } from '@/testing/interactions';
import { queryVerseButton, renderReader } from '@/testing/reader';
import { launchApp, renderApp } from '@/testing/renderApp';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../content/generated');
const BERLIN = { lat: 52.52, lng: 13.405 };

/** Returns a list that gains the name of each generated content file when it is first required. */
function recordContentLoads() {
  const loadedFileNames = [];
  const fileNames = readdirSync(GENERATED_DIRECTORY, { recursive: true });
  for (const fileName of fileNames.filter(name => name.endsWith('.json'))) {
    const filePath = path.join(GENERATED_DIRECTORY, fileName);
    jest.doMock(filePath, () => {
      loadedFileNames.push(fileName);
      return jest.requireActual(filePath);
    });
  }
  return loadedFileNames;
}

async function receiveLink(linkPath) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `versweise://${linkPath}` }));
}

it('evaluates one surah and no index, lexicon or city list at launch', async () => {
  const services = createFakeServices();
  services.api.topicFeed = { topics: [], withdrawnIds: [], currentWeek: '2027-W01' };
  jest.spyOn(services.location, 'getPositionSilently').mockResolvedValue({ coordinates: BERLIN });
  const loadedFileNames = recordContentLoads();

  await renderApp({
    services,
    prepareStores({ collection, prayerSettings, reading }) {
      collection.getState().addBookmark('verse', '18:10');
      reading.getState().setPosition({ surah: 36, ayah: 12 });
      prayerSettings.setState({ ...BERLIN, locationMode: 'gps', timeZone: 'Europe/Berlin' });
    },
  });
  await advanceTime(1000);

  expect(loadedFileNames.sort()).toEqual([
    'dailyVerses/001.json',
    'hadith/001.json',
    'surahList.json',
    expect.stringMatching(/^surahs\//),
    'topics.json',
  ]);
});

describe('a valid link', () => {
  it('opens its verse at launch, above Today', async () => {
    await renderApp({ path: 'quran/2/255' });
    expect(queryVerseButton(255)).toBeOnTheScreen();

    await pressButton('Zurück');

    expect(screen.getByRole('tab', { name: 'Heute', selected: true })).toBeOnTheScreen();
  });

  it('opens its verse after the onboarding of a fresh install', async () => {
    await launchApp(createFakeServices(), 'quran/108/3');

    await pressButton('Weiter');
    await pressButton('Weiter');
    await pressButton('Ohne Standort weiter');

    expect(queryVerseButton(3)).toBeOnTheScreen();
  });

  it.each([
    ['quran/26/100', 100],
    ['quran/112', 1],
  ])('moves an open Reader to %s', async (linkPath, expectedAyah) => {
    await renderReader('26/200');

    await receiveLink(linkPath);

    expect(queryVerseButton(expectedAyah)).toBeOnTheScreen();
  });

  it('returns from the Reader and its sheet to the existing tabs', async () => {
    await renderApp({ path: 'quran/112' });
    await pressButton('Ansicht');

    await receiveLink('quran');

    expect(screen.getByRole('tab', { name: 'Koran', selected: true })).toBeOnTheScreen();
    expect(screen.getAllByRole('tab', { name: 'Heute', includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});

describe('an invalid link', () => {
  it.each([
    ['quran/2/287', 'Al-Baqara hat die Verse 1–286.'],
    ['quran/2/abc', 'Al-Baqara hat die Verse 1–286.'],
    ['quran/115', 'Der Koran hat die Suren 1–114.'],
    ['quran/baqara/1', 'Der Koran hat die Suren 1–114.'],
    ['roots/xyz', 'Wurzel nicht gefunden'],
    ['roots/%D8', 'Seite nicht gefunden'],
    ['quran/2/255/1', 'Seite nicht gefunden'],
    ['unknown', 'Seite nicht gefunden'],
  ])('%s says "%s"', async (linkPath, expectedText) => {
    await renderApp({ path: linkPath });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a way to Today', async () => {
    await renderApp({ path: 'unknown' });

    await pressButton('Zum Vers des Tages');

    expect(screen.getByRole('heading', { name: 'Vers des Tages' })).toBeOnTheScreen();
  });
});
