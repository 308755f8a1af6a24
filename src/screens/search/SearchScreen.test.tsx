import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/testing/deviceEvents';
import { pressButton } from '@/testing/interactions';
import { restartApp } from '@/testing/renderApp';
import {
  enterQuery,
  enterQueryAndWait,
  listResultTitles,
  renderSearch,
  submitQuery,
} from '@/testing/search';

const PENDING_TEXT = 'Suche nach Bedeutung …';
const semanticResult = [
  { surah: 12, ayah: 13 },
  { surah: 12, ayah: 18 },
];

describe('local results', () => {
  it('acceptance check 2: "2:255" lists Al-Baqara 255 first, marked as a reference', async () => {
    await renderSearch();

    await enterQuery('2:255');

    expect(listResultTitles()).toEqual(['Al-Baqara 2:255']);
    expect(screen.getByRole('button', { name: 'Al-Baqara 2:255' })).toHaveTextContent(/Stelle/);
  });

  it('acceptance check 2: "2:300" shows "Vers nicht gefunden" with the range 1–286', async () => {
    await renderSearch();

    await enterQuery('2:300');

    expect(screen.getByText('Vers nicht gefunden')).toBeOnTheScreen();
    expect(screen.getByText('Al-Baqara hat die Verse 1–286.')).toBeOnTheScreen();
  });

  it('acceptance check 3: "bismillah" finds 1:1', async () => {
    await renderSearch();

    await enterQuery('bismillah');

    expect(screen.getByRole('button', { name: 'Al-Fatiha 1:1' })).toHaveTextContent(/Umschrift/);
  });

  it.each([
    ['one character', '(', 'Gib mindestens 2 Zeichen ein.'],
    ['10,000 characters', 'x'.repeat(10_000), /Kürze sie auf 200 Zeichen/],
    ['an unknown surah', '115:1', 'Der Koran hat die Suren 1–114.'],
    ['a query without matches', '🙂', /Versuche es mit einer Stelle .* oder mit Umschrift/],
  ])('says what to do after %s', async (_case, query, expectedMessage) => {
    await renderSearch();

    await enterQueryAndWait(query);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('names the translator of a match in the other translation', async () => {
    await renderSearch();

    await enterQuery('Geduld');

    expect(screen.getByRole('button', { name: 'Al-Baqara 2:153' })).toHaveTextContent(
      /Stichwort.*Geduld.*Übersetzung: Abu Rida/,
    );
  });

  it('opens the Reader at the verse of a result', async () => {
    await renderSearch();
    await enterQuery('96:14');

    await pressButton(/96:14/);

    expect(screen.queryByRole('searchbox')).toBeNull();
    expect(await screen.findByText(/daß Allah sieht/)).toBeOnTheScreen();
  });

  it('opens the Root screen from the root example', async () => {
    await renderSearch();
    await pressButton('s-b-r');

    await pressButton('Wurzel');

    expect(await screen.findByRole('heading', { name: 'Wortfamilie' })).toBeOnTheScreen();
  });
});

describe('results by meaning', () => {
  it('do not delay the local results', async () => {
    await renderSearch({ semanticResult });

    await enterQuery('Wolf');

    expect(listResultTitles()).toEqual(['Yusuf 12:13', 'Yusuf 12:14', 'Yusuf 12:17']);
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
  });

  it('follow the local results, without duplicates and unknown verses', async () => {
    await renderSearch({ semanticResult: [...semanticResult, { surah: 1, ayah: 8 }] });

    await enterQueryAndWait('Wolf');

    expect(screen.getByRole('heading', { name: 'Passt zum Thema' })).toBeOnTheScreen();
    expect(listResultTitles()).toEqual([
      'Yusuf 12:13',
      'Yusuf 12:14',
      'Yusuf 12:17',
      'Yusuf 12:18',
    ]);
  });

  it('leave only the local results after an error', async () => {
    await renderSearch();

    await enterQueryAndWait('Wolf');

    expect(listResultTitles()).toEqual(['Yusuf 12:13', 'Yusuf 12:14', 'Yusuf 12:17']);
    expect(screen.queryByText(PENDING_TEXT)).toBeNull();
  });

  it('are requested only once typing pauses', async () => {
    const { api } = await renderSearch({ semanticResult });
    await enterQuery('Musi');
    await advanceTime(400);

    await enterQueryAndWait('Musik');

    expect(api.searchRequests.map(request => request.query)).toEqual(['Musik']);
  });

  it('are cancelled and removed when the query changes', async () => {
    const { api } = await renderSearch({ semanticResult });
    await enterQueryAndWait('Musik');

    await enterQuery('Bibel');

    expect(api.searchRequests[0].signal.aborted).toBe(true);
    expect(listResultTitles()).toEqual([]);
  });

  it.each([
    ['for a reference', 'Bakara 255', {}],
    ['when the setting is off', 'Wolf', { isSemanticSearchEnabled: false }],
  ])('are not requested %s', async (_case, query, settings) => {
    const { api } = await renderSearch({ semanticResult, settings });

    await enterQueryAndWait(query);

    expect(api.searchRequests).toEqual([]);
  });
});

describe('history', () => {
  it('acceptance check 10: lists 20 of 25 searches, and "Löschen" empties it', async () => {
    await renderSearch();
    for (let ayah = 1; ayah <= 25; ayah++) await submitQuery(`26:${ayah}`);
    await pressButton('Eingabe löschen');
    expect(screen.getAllByText(/^26:\d+$/)).toHaveLength(20);

    await pressButton('Suchverlauf löschen');

    expect(screen.queryAllByText(/^26:\d+$/)).toHaveLength(0);
  });

  it('returns when clearing is undone', async () => {
    await renderSearch();
    await submitQuery('1:1');
    await enterQuery('');
    await pressButton('Suchverlauf löschen');

    await pressButton('Rückgängig');

    expect(screen.getByRole('button', { name: '1:1' })).toBeOnTheScreen();
  });

  it('omits a query that was only typed', async () => {
    await renderSearch();
    await enterQueryAndWait('1:1');

    await enterQuery('');

    expect(screen.queryByText('Zuletzt gesucht')).toBeNull();
  });

  it('records a query whose result was opened', async () => {
    const services = await renderSearch();
    await enterQuery('Kevser 1');
    await pressButton(/108:1/);

    await restartApp(services, 'search');

    expect(screen.getByRole('button', { name: 'Kevser 1' })).toHaveTextContent(/Stelle/);
  });

  it('records a root whose last letter also begins a crisis word', async () => {
    await renderSearch();
    await submitQuery('q-d-s');

    await enterQuery('');

    expect(screen.getByRole('button', { name: 'q-d-s' })).toHaveTextContent(/Wurzel/);
  });
});
