import { screen } from '@testing-library/react-native';

import { pressHardwareBack } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { renderAppInCity } from '@/testing/prayerFixtures';
import { renderApp } from '@/testing/renderApp';

const path = 'prayer-times/calculation';
const MIDSUMMER = '2027-06-21T10:00:00+02:00';

async function submitFajrOffset(text) {
  await pressButton('Fadschr');
  await enterText('Minuten', text);
  await pressButton('Übernehmen');
}

it("lists seven methods, each with today's Fajr and Isha", async () => {
  await renderAppInCity({ path, now: MIDSUMMER });

  await pressButton('Methode');

  expect(screen.getAllByRole('radio')).toHaveLength(7);
  expect(screen.getByRole('radio', { name: 'Türkei' })).toHaveTextContent(/02:34.*23:35/);
  expect(screen.getByRole('radio', { name: /^Diyanet/ })).toHaveTextContent(
    /Näherung.*03:15.*22:52/,
  );
});

it('applies the chosen method to the timetable', async () => {
  await renderAppInCity({ path: 'prayer-times', now: MIDSUMMER });

  await pressButton('Methode');
  await pressElement('radio', /^Diyanet/);
  await pressButton('Übernehmen');

  expect(screen.getByRole('group', { name: 'Fadschr 03:15' })).toBeOnTheScreen();
});

it('invites a comparison with the mosque until a method is confirmed', async () => {
  await renderAppInCity({ path: 'prayer-times' });
  const invitation = screen.getByText(/Vergleiche die Zeiten mit denen deiner Moschee/);

  await pressButton('Methode');
  await pressButton('Übernehmen');

  expect(invitation).not.toBeOnTheScreen();
});

it('keeps the method when the back button dismisses the picker', async () => {
  await renderAppInCity({ path });
  await pressButton('Methode');
  await pressElement('radio', /^Ägypten/);

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Methode' })).toHaveTextContent(/Islamische Weltliga/);
});

it('applies the Hanafi madhab to Asr', async () => {
  await renderAppInCity({ path, now: '2027-01-09T13:00:00+01:00' });

  await pressButton(/^Beginn von Asr/);
  await pressElement('radio', /^Hanafitisch/);
  await pressButton('Zurück');

  expect(screen.getByText('Asr 14:26')).toBeOnTheScreen();
});

it('applies an offset to the timetable', async () => {
  await renderAppInCity({ path: 'prayer-times' });
  await pressButton('Zeiten anpassen');

  await submitFajrOffset('-5');
  await pressButton('Zurück');

  expect(screen.getByRole('group', { name: 'Fadschr 06:04' })).toBeOnTheScreen();
});

it('rejects an invalid offset at the field and keeps the previous one', async () => {
  await renderAppInCity({ path });
  await submitFajrOffset('3');

  await submitFajrOffset('31');
  expect(screen.getByRole('alert')).toHaveTextContent('Gib eine ganze Zahl von −30 bis 30 ein.');
  await pressHardwareBack();

  expect(screen.getByRole('button', { name: '+3 Min.' })).toBeOnTheScreen();
});

it('moves the Hijri date by at most two days', async () => {
  await renderAppInCity({ path, settings: { hijriOffsetDays: 1 } });

  await pressButton('Tage verschieben: mehr');
  await pressButton('Tage verschieben: mehr');

  expect(screen.getByText('3. Schaban 1448')).toBeOnTheScreen();
});

it('moves the Hijri date on Today without a location', async () => {
  await renderApp({ path });

  await pressButton('Tage verschieben: mehr');
  await pressButton('Zurück');

  expect(screen.getByText('2. Schaban 1448')).toBeOnTheScreen();
});
