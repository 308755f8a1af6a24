import { act, screen } from '@testing-library/react-native';

import { loaders as dailyVerseLoaders } from '@/content/generated/dailyVerses';
import { pressButton, pressElement } from '@/testing/interactions';
import { launchApp, renderApp, restartApp } from '@/testing/renderApp';
import { createServicesWithFixtures } from '@/testing/storedDataFixtures';

async function finishDay() {
  await pressButton('Tag abschließen');
  await pressButton('Amin');
}

function listStoredCompletions({ storage }) {
  return JSON.parse(storage.values.get('versweise.dayCompletions')).data.completions;
}

it('shows both dates, the verse, its explanation and the hadith, each with its source', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Samstag, 9. Januar' })).toBeOnTheScreen();
  expect(screen.getByText('1. Schaban 1448')).toBeOnTheScreen();
  expect(screen.getByText('يُسْرًا')).toBeOnTheScreen();
  expect(screen.getByText('Gewiß, mit der Erschwernis ist Erleichterung.')).toBeOnTheScreen();
  expect(screen.getByText(/^Der Satz steht zweimal hintereinander/)).toBeOnTheScreen();
  expect(screen.getByText('Nach Tafsir al-Dschalalain und Tafsir Ibn Kathir')).toBeOnTheScreen();
  expect(screen.getByText(/Macht es leicht und macht es nicht schwer/)).toBeOnTheScreen();
  expect(screen.getByText('Sahih al-Buchari 69 · authentisch (sahih)')).toBeOnTheScreen();
});

it('labels the latest earlier verse with its date when today has none', async () => {
  const firstWeek = dailyVerseLoaders[0]().slice(0, 7);
  const loadJanuary = jest.spyOn(dailyVerseLoaders, '0').mockReturnValue(firstWeek);

  await renderApp();
  loadJanuary.mockRestore();

  expect(screen.getByText('Vers vom Donnerstag, 7. Januar')).toBeOnTheScreen();
});

it('links from the explanation to the disclaimer', async () => {
  await renderApp();

  await pressElement('link', /Hinweis/);

  expect(screen.getByText(/ersetzt keine qualifizierte religiöse Beratung/)).toBeOnTheScreen();
});

describe('finishing the day', () => {
  it('acceptance check 4: a finished day stays complete after a restart, with one record', async () => {
    const services = await renderApp();
    await finishDay();

    await restartApp(services);

    expect(screen.getByText('Tag abgeschlossen')).toBeOnTheScreen();
    expect(listStoredCompletions(services)).toEqual([
      { date: '2027-01-09', duaId: 'musa-ease', completedAt: '2027-01-09T08:41:00.000Z' },
    ]);
  });

  it('sends one event when the dua is confirmed twice', async () => {
    const services = createServicesWithFixtures();
    await launchApp(services);
    await finishDay();

    await pressButton(/Bittgebet noch einmal lesen/);
    await pressButton('Amin');

    expect(services.api.sentEvents.map(({ name }) => name)).toEqual([
      'app_opened',
      'day_completed',
    ]);
  });
});

describe('the clock', () => {
  it("shows the new date's verse, not completed, past midnight", async () => {
    const { clock } = await renderApp();
    await finishDay();

    act(() => clock.setNow('2027-01-10T00:00:00+01:00'));

    expect(screen.getByRole('button', { name: /20:114/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tag abschließen' })).toBeOnTheScreen();
  });

  it('follows the local date after a change of time zone', async () => {
    const { clock } = await renderApp();

    clock.timeZone = 'Pacific/Honolulu';
    await act(async () => clock.setNow('2027-01-09T09:42:00+01:00'));

    expect(screen.getByRole('heading', { name: 'Freitag, 8. Januar' })).toBeOnTheScreen();
  });

  it.each([
    ['2026-01-02', 'Freitag, 2. Januar'],
    ['2040-02-29', 'Mittwoch, 29. Februar'],
  ])('finishes %s and keeps the completion of 2027-01-02', async (date, expectedHeading) => {
    const services = createServicesWithFixtures(`${date}T09:41:00+01:00`);
    await launchApp(services);

    await finishDay();

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(screen.getByText('Nächstes Gebet · Köln')).toBeOnTheScreen();
    expect(listStoredCompletions(services)).toMatchObject([{ date: '2027-01-02' }, { date }]);
  });

  it("offers another city when the device does not know the city's time zone", async () => {
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const city = {
      lat: 50.45,
      lng: 30.52,
      name: 'Kyjiw',
      countryCode: 'UA',
      timeZone: 'Europe/Unknown',
    };

    await renderApp({ prepareStores: stores => stores.prayerSettings.getState().setCity(city) });
    logError.mockRestore();

    expect(screen.getByRole('button', { name: 'Stadt wählen' })).toBeOnTheScreen();
  });

  it('counts down to the next prayer', async () => {
    const { clock } = await renderApp({
      async prepareStores({ prayerSettings }) {
        await prayerSettings.getState().requestGpsLocation();
        prayerSettings.getState().setMethod('DiyanetGermany');
      },
    });

    act(() => clock.setNow('2027-03-27T12:00:00+01:00'));

    expect(screen.getByText('Dhuhr 12:17')).toBeOnTheScreen();
    expect(screen.getByText('in 17 Min.')).toBeOnTheScreen();
  });
});
