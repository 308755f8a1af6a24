import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { changeAppState } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { listRerenderedTexts } from '@/testing/listRerenderedTexts';
import { renderAppInCity, setClock } from '@/testing/prayerFixtures';
import { renderApp } from '@/testing/renderApp';

const path = 'prayer-times';
const ISTANBUL = {
  name: 'Istanbul',
  lat: 41.01,
  lng: 28.95,
  countryCode: 'TR',
  timeZone: 'Europe/Istanbul',
};
const TROMSO = {
  name: 'Tromsø',
  lat: 69.65,
  lng: 18.96,
  countryCode: 'NO',
  timeZone: 'Europe/Oslo',
};

function listRowLabels() {
  return screen.queryAllByRole('group').map(row => row.props['aria-label']);
}

async function failGpsRequest(failure) {
  const services = await renderApp({ path });
  services.location.failure = failure;
  await pressButton('Standort verwenden');
  return services;
}

describe('location', () => {
  it('acceptance check 7: without permission it asks for a city, and Berlin shows six times', async () => {
    await failGpsRequest('denied');
    expect(screen.getByRole('heading', { name: 'In welcher Stadt bist du?' })).toBeOnTheScreen();
    expect(listRowLabels()).toEqual([]);

    await pressButton('Stadt wählen');
    await enterText('Stadt suchen', 'Berlin');
    await userEvent.press(screen.getAllByRole('button', { name: 'Berlin' })[0]);

    expect(listRowLabels()).toEqual([
      'Fadschr 06:09',
      'Sonnenaufgang 08:14',
      'Dhuhr 12:14, nächstes Gebet',
      'Asr 13:56',
      'Maghrib 16:13',
      'Ischa 18:11',
    ]);
  });

  it.each([
    ['denied', /Standort nicht freigegeben/],
    ['permanentlyDenied', /darf deinen Standort nicht verwenden/],
    ['servicesOff', /Ortung deines Geräts ist ausgeschaltet/],
    ['timeout', /ließ sich nicht bestimmen/],
  ])('explains the GPS failure %s', async (failure, expectedMessage) => {
    await failGpsRequest(failure);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('repeats the GPS request on return from the system settings', async () => {
    const { location } = await failGpsRequest('permanentlyDenied');
    await pressButton('Geräteeinstellungen öffnen');

    location.failure = null;
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Berlin, Ort ändern' })).toBeOnTheScreen();
  });

  it('does not ask again when the permission dialog returns to the app', async () => {
    const { location } = await failGpsRequest('denied');

    await changeAppState('active');

    expect(location.permissionRequestCount).toBe(1);
  });

  it('replaces a manual city with the GPS position', async () => {
    await renderAppInCity({ path, city: ISTANBUL });

    await pressButton('Istanbul, Ort ändern');
    await pressButton('Standort verwenden');

    expect(screen.getByRole('button', { name: 'Berlin, Ort ändern' })).toBeOnTheScreen();
  });

  it('says when the search finds no city', async () => {
    await renderApp({ path: 'city' });

    await enterText('Stadt suchen', '10115');

    expect(screen.getByRole('heading', { name: 'Kein Ort gefunden' })).toBeOnTheScreen();
  });
});

describe('timetable', () => {
  it("marks a foreign city's times as local time", async () => {
    const now = '2027-01-15T13:00:00+01:00';
    await renderAppInCity({ path, now, city: ISTANBUL, settings: { method: 'Turkey' } });

    expect(listRowLabels()).toContain('Dhuhr 13:18');
    expect(screen.getByText('Alle Zeiten sind Ortszeit in Istanbul.')).toBeOnTheScreen();
  });

  it('says abroad that Turkey replaces Diyanet (Deutschland)', async () => {
    await renderAppInCity({ path, city: ISTANBUL, settings: { method: 'DiyanetGermany' } });

    expect(screen.getByText(/Hier gilt die Methode „Türkei“/)).toBeOnTheScreen();
  });

  it('marks the times of a polar day as estimated', async () => {
    await renderAppInCity({ path, city: TROMSO, now: '2027-06-21T10:00:00+02:00' });

    expect(screen.getByText(/Die Zeiten sind geschätzt/)).toBeOnTheScreen();
  });

  it('labels Imsak and Iftar in Ramadan', async () => {
    await renderAppInCity({ path, now: '2027-02-20T10:00:00+01:00' });

    expect(screen.getByText('Fadschr (Imsak)')).toBeOnTheScreen();
    expect(screen.getByText('Maghrib (Iftar)')).toBeOnTheScreen();
  });

  it.each([
    [['Nächster Tag'], 'Sonntag, 10. Januar'],
    [['Vorheriger Tag'], 'Freitag, 8. Januar'],
    [['Vorheriger Tag', 'Zurück zu heute'], 'Sonntag, 10. Januar'],
  ])('after pressing %j on 9 January, shows %s at midnight', async (buttonNames, expectedDate) => {
    const services = await renderAppInCity({ path });
    for (const name of buttonNames) await pressButton(name);

    await setClock(services, '2027-01-10T00:00:00+01:00');

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  it("opens the month scrolled to today's row", async () => {
    await renderAppInCity({ path });

    await pressButton('Monatsübersicht');
    const row = screen.getByRole('group', { name: /^Heute, Samstag, 9. Januar: Fadschr 06:09/ });
    fireEvent(row, 'layout', { nativeEvent: { layout: { y: 900 } } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 580, animated: false });
  });

  it('pages to the next month, which marks the days of Ramadan', async () => {
    await renderAppInCity({ path: 'prayer-times/month' });

    await pressButton('Nächster Monat');

    expect(listRowLabels().find(label => label.includes('Iftar'))).toMatch(
      /^Montag, 8.\u00A0Februar/,
    );
  });
});

describe('next prayer', () => {
  it.each(['today', path])(
    "re-renders on %s only the countdown at a minute's tick",
    async screenPath => {
      const { clock } = await renderAppInCity({ path: screenPath });

      const texts = await listRerenderedTexts(() => clock.setNow('2027-01-09T09:42:00+01:00'));

      expect(texts).toEqual(['in 2 Std. 32 Min.']);
    },
  );

  it.each([
    ['11:14', 'Dhuhr 12:14', 'in 1 Std.'],
    ['12:13', 'Dhuhr 12:14', 'in 1 Min.'],
    ['12:14', 'Asr 13:56', 'in 1 Std. 42 Min.'],
  ])('shows on Today at %s: %s %s', async (time, expectedPrayer, expectedCountdown) => {
    const services = await renderAppInCity();

    await setClock(services, `2027-01-09T${time}:00+01:00`);

    expect(screen.getByText(expectedPrayer)).toBeOnTheScreen();
    expect(screen.getByText(expectedCountdown)).toBeOnTheScreen();
  });

  it('updates Today on return from another tab', async () => {
    const services = await renderAppInCity();
    await pressElement('tab', 'Alltag');
    await setClock(services, '2027-01-09T16:00:00+01:00');

    await pressElement('tab', 'Heute');

    expect(screen.getByText('in 13 Min.')).toBeOnTheScreen();
  });

  it.each([
    [path, 'Fadschr · morgen'],
    ['tools', 'Gebetszeiten morgen · Berlin'],
  ])("says on %s after Isha that the time is tomorrow's", async (screenPath, expectedText) => {
    await renderAppInCity({ path: screenPath, now: '2027-01-15T22:00:00+01:00' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the timetable from the Iftar on the Alltag tab', async () => {
    await renderAppInCity({ path: 'tools', now: '2027-02-20T17:00:00+01:00' });

    await pressButton(/Maghrib \(Iftar\)/);

    expect(listRowLabels()).toHaveLength(6);
  });
});
