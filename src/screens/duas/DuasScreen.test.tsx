import { screen } from '@testing-library/react-native';

import { pressHardwareBack } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

it('acceptance check 11: Ettahiyyatu has Arabic, transliteration and German', async () => {
  await renderApp({ path: 'duas' });

  await pressElement('radio', 'Im Gebet');
  await pressButton(/^Ettahiyyatu/);

  expect(screen.getByText('السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ')).toHaveProp('accessibilityLanguage', 'ar');
  expect(screen.getByText('As-salāmu ‘alayka ayyuhā n-nabiyyu')).toBeOnTheScreen();
  expect(screen.getByText('Friede sei mit dir, o Prophet,')).toBeOnTheScreen();
  expect(screen.getByText('Sahih al-Buchari 831')).toBeOnTheScreen();
});

describe('the filter', () => {
  beforeEach(async () => {
    await renderApp({ path: 'duas' });
    await pressButton('Duas durchsuchen');
  });

  it('finds a dua of another category by an alias', async () => {
    await enterText('Duas durchsuchen', 'Ayatul Kursi');

    expect(screen.getByRole('button', { name: /^Der Thronvers/ })).toBeOnTheScreen();
  });

  it('says when no dua matches', async () => {
    await enterText('Duas durchsuchen', 'Fahrrad');

    expect(screen.getByText('Kein Bittgebet gefunden')).toBeOnTheScreen();
  });

  it("closes on Android's back button", async () => {
    await pressHardwareBack();

    expect(screen.getByRole('radio', { name: 'Morgen' })).toBeChecked();
  });
});

describe('the detail screen', () => {
  it('adds no connecting vowel to a verse that starts with a vowel', async () => {
    await renderApp({ path: 'duas/fatiha' });

    expect(screen.getByText('Al-ḥamdu lillāhi rabbi l-‘ālamīna')).toBeOnTheScreen();
  });

  it('counts up to repeatCount and vibrates once', async () => {
    const { haptics } = await renderApp({ path: 'duas/astaghfirullah' });

    for (const count of [0, 1, 2]) await pressButton(`Zählen: ${count} von 3`);
    await pressButton('3 von 3 gesprochen');

    expect(screen.getByText('3 von 3 gesprochen')).toBeOnTheScreen();
    expect(haptics.vibrationCount).toBe(1);
  });

  it('starts the counter of the next dua at zero', async () => {
    await renderApp({ path: 'duas/subhanallah' });
    await pressButton('Zählen: 0 von 33');

    await pressButton('Nächstes Bittgebet');

    expect(screen.getByRole('heading', { name: 'Alhamdulillah' })).toBeOnTheScreen();
    expect(screen.getByText('Zählen: 0 von 33')).toBeOnTheScreen();
  });

  it('starts the morning sequence at its first dua', async () => {
    await renderApp({ path: 'duas' });

    await pressButton('Nacheinander lesen');

    expect(screen.getByText('Morgen · 1 von 8')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Vorheriges Bittgebet' })).toBeDisabled();
  });

  it.each([
    ['Kopieren', 'copiedTexts'],
    ['Teilen', 'sharedTexts'],
  ])('passes the three texts and the source to "%s"', async (label, property) => {
    const { sharing } = await renderApp({ path: 'duas/astaghfirullah' });

    await pressButton(label);

    expect(sharing[property]).toEqual([
      'Astaghfirullah\n\nأَسْتَغْفِرُ اللَّهَ\n\nAstaghfiru llāha\n\nIch bitte Allah um Vergebung.\n\nSahih Muslim 591',
    ]);
  });

  it('says when copying fails', async () => {
    const { sharing } = await renderApp({ path: 'duas/astaghfirullah' });
    jest.spyOn(sharing, 'copyText').mockRejectedValue(new Error('clipboard is unavailable'));

    await pressButton('Kopieren');

    expect(screen.getByText('Das Kopieren hat nicht geklappt.')).toBeOnTheScreen();
  });

  it('explains a link to an unknown dua', async () => {
    await renderApp({ path: 'duas/unknown' });

    expect(screen.getByText(/Dieses Bittgebet gibt es in deiner Version/)).toBeOnTheScreen();
  });
});
