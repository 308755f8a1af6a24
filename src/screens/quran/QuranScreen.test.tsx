import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton, pressElement } from '@/testing/interactions';
import { getByArabicText, queryVerseButton, renderReader, scrollToAyah } from '@/testing/reader';
import { launchApp, renderApp, restartApp } from '@/testing/renderApp';

const FATIHA_VERSES = [
  ['بِسْمِ ٱللَّهِ ٱلرَّحْمَـٰنِ ٱلرَّحِيمِ', 'Im Namen Allahs, des Allerbarmers, des Barmherzigen.'],
  ['ٱلْحَمْدُ لِلَّهِ رَبِّ ٱلْعَـٰلَمِينَ', '(Alles) Lob gehört Allah, dem Herrn der Welten,'],
  ['ٱلرَّحْمَـٰنِ ٱلرَّحِيمِ', 'dem Allerbarmer, dem Barmherzigen,'],
  ['مَـٰلِكِ يَوْمِ ٱلدِّينِ', 'dem Herrscher am Tag des Gerichts.'],
  ['إِيَّاكَ نَعْبُدُ وَإِيَّاكَ نَسْتَعِينُ', /^Dir allein dienen wir, .* um Hilfe\.$/],
  ['ٱهْدِنَا ٱلصِّرَٰطَ ٱلْمُسْتَقِيمَ', 'Leite uns den geraden Weg,'],
  [
    'صِرَٰطَ ٱلَّذِينَ أَنْعَمْتَ عَلَيْهِمْ غَيْرِ ٱلْمَغْضُوبِ عَلَيْهِمْ وَلَا ٱلضَّآلِّينَ',
    /^den Weg derjenigen, .* der Irregehenden!$/,
  ],
];

it('acceptance check 1: a fresh install shows surah 1 in Arabic and German while offline', async () => {
  // Every request to the fake API fails until a test gives it a response.
  await launchApp(createFakeServices());
  await pressButton('Weiter');
  await pressButton('Weiter');
  await pressButton('Ohne Standort weiter');

  await pressElement('tab', 'Koran');
  await pressButton(/Die Eröffnende/);

  for (const [arabic, german] of FATIHA_VERSES) {
    expect(getByArabicText(arabic)).toBeOnTheScreen();
    expect(screen.getByText(german)).toBeOnTheScreen();
  }
});

it('lists a surah with its number, German name, verse count and Arabic name', async () => {
  await renderApp({ path: 'quran' });

  expect(screen.getByRole('button', { name: 'Al-Baqara' })).toHaveTextContent(
    '2Al-BaqaraDie Kuh · 286 Verseالبقرة',
  );
});

it('opens a juz at its first verse', async () => {
  await renderApp({ path: 'quran' });

  await pressElement('tab', 'Dschuz');
  await pressButton('Dschuz 2');

  expect(queryVerseButton(142)).toBeOnTheScreen();
  expect(screen.getByText('Sure 2 · Dschuz 2')).toBeOnTheScreen();
});

describe('"Weiterlesen"', () => {
  it('is absent before anything was read', async () => {
    await renderApp({ path: 'quran' });

    expect(screen.queryByText('Weiterlesen')).toBeNull();
  });

  it('opens the verse that was scrolled to before a restart', async () => {
    const services = await renderReader('2');
    await scrollToAyah(40);
    await restartApp(services, 'quran');

    await pressButton('Al-Baqara, Vers 40');

    expect(queryVerseButton(40)).toBeOnTheScreen();
  });

  it('keeps an opened last verse, which cannot scroll to the top', async () => {
    const services = await renderReader('114/6');
    await scrollToAyah(4);

    await restartApp(services, 'quran');

    expect(screen.getByText('An-Nas, Vers 6')).toBeOnTheScreen();
  });

  it("returns to the Reader's verse after a visit to another surah through a root", async () => {
    const services = await renderReader('103/3');
    await pressButton('Aktionen für Vers 3');
    await pressButton('Wort für Wort');
    await pressButton('Nächstes Wort');
    await pressButton('Nächstes Wort');
    await pressButton(/Stellen ansehen/);
    await pressButton('Al-Baqara 2:3');

    await pressButton('Zurück');
    await pressButton('Zurück');
    await restartApp(services, 'quran');

    expect(screen.getByText(/Asr, Vers 3$/)).toBeOnTheScreen();
  });
});
