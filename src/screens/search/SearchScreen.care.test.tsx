import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@/testing/deviceEvents';
import { pressButton, pressElement } from '@/testing/interactions';
import {
  enterQuery,
  enterQueryAndWait,
  listResultTitles,
  renderSearch,
  submitQuery,
} from '@/testing/search';

const CRISIS_HEADING = 'Du bist damit nicht allein';

describe('a crisis query', () => {
  it('shows the notice and consoling verses, without results or the ruling note', async () => {
    await renderSearch({ semanticResult: [{ surah: 2, ayah: 191 }] });

    await enterQueryAndWait('ist Selbstmord haram');

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      CRISIS_HEADING,
      'Worte des Trostes',
    ]);
    expect(screen.queryByText(/2:191|keine religiösen Urteile/)).toBeNull();
  });

  it('offers five numbers to dial', async () => {
    const { sharing } = await renderSearch();
    await enterQuery('Suizid');

    for (const name of [/^TelefonSeelsorge/, /^Muslimisches/, /Österreich/, /Schweiz/, /^Notruf/]) {
      await pressButton(name);
    }

    expect(sharing.openedUrls).toEqual([
      'tel:08001110111',
      'tel:030443509821',
      'tel:142',
      'tel:143',
      'tel:112',
    ]);
  });

  it('announces the notice to a screen reader', async () => {
    await renderSearch();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await enterQuery('ich ritze mich');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(CRISIS_HEADING),
    );
  });

  it('keeps the notice while its next word is half typed', async () => {
    await renderSearch();
    await enterQuery('ich will nicht mehr');

    await enterQuery('ich will nicht mehr le');

    expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
  });

  it('lists no keyword result for an unfinished phrase, and links to help', async () => {
    await renderSearch();

    await enterQuery('mich töt');

    expect(screen.queryByText('Stichwort')).toBeNull();
    expect(screen.getByRole('link', { name: 'Hilfe in einer Krise' })).toBeOnTheScreen();
  });

  it('keeps the keyword results when only the last letters could begin a crisis word', async () => {
    await renderSearch();

    await enterQuery('Friede se');

    expect(screen.getAllByText('Stichwort')).not.toHaveLength(0);
  });

  it.each(['ich möchte sterben', 'mich umbri'])('is neither sent nor stored: "%s"', async query => {
    const { api } = await renderSearch({ settings: { isAnalyticsEnabled: true } });

    await submitQuery(query);
    await advanceTime(1000);
    await enterQuery('');

    expect(api.searchRequests).toEqual([]);
    expect(api.sentEvents.map(event => event.name)).toEqual(['app_opened']);
    expect(screen.queryByText('Zuletzt gesucht')).toBeNull();
  });
});

it.each([
  ['the empty Search screen', ''],
  ['the verses for hopelessness', 'Hoffnungslosigkeit'],
])('links to the crisis notice from %s', async (_case, query) => {
  await renderSearch();
  await enterQuery(query);

  await pressElement('link', 'Hilfe in einer Krise');

  expect(screen.getByText(CRISIS_HEADING)).toBeOnTheScreen();
});

it('lists the verses for grief before the results by meaning', async () => {
  await renderSearch({ semanticResult: [{ surah: 4, ayah: 23 }] });

  await enterQueryAndWait('meine Mutter ist gestorben');

  expect(listResultTitles().slice(0, 2)).toEqual(['Al-Baqara 2:156', 'Al-Baqara 2:157']);
});

it('offers every life situation offline', async () => {
  await renderSearch();
  await pressButton('Alle zeigen');

  await pressButton('Heimweh');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Heimweh');
  expect(screen.getAllByText('Zuspruch').length).toBeGreaterThanOrEqual(6);
});

it('lists the verses for a question on a ruling under the note that there are none', async () => {
  await renderSearch({ semanticResult: [{ surah: 31, ayah: 6 }] });

  await enterQueryAndWait('Darf man Musik hören');

  expect(screen.getByText(/^Versweise gibt keine religiösen Urteile/)).toBeOnTheScreen();
  expect(listResultTitles()).toEqual(['Luqman 31:6']);
});
