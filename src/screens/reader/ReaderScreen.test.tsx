import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import * as bookmarkHook from '@/hooks/useBookmark';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import {
  getByArabicText,
  queryAllByArabicText,
  queryVerseButton,
  renderReader,
  scrollToAyah,
} from '@/testing/reader';
import { renderApp } from '@/testing/renderApp';

import * as toolbarModule from './VerseToolbar';

const BASMALA = 'بِسْمِ ٱللَّهِ ٱلرَّحْمَـٰنِ ٱلرَّحِيمِ';

/** FlashList positions each row absolutely. */
function getRowOffset(ayah) {
  let element = queryVerseButton(ayah);
  while (element.props.style?.top === undefined) element = element.parent;
  return element.props.style.top;
}

describe('opening', () => {
  it.each([
    ['1', 1],
    ['2', 1],
    ['9', 0],
  ])('shows the basmala of surah %s %i times', async (surah, expectedCount) => {
    await renderReader(surah);

    expect(queryAllByArabicText(BASMALA)).toHaveLength(expectedCount);
  });

  it('scrolls a stored bookmark of 2:282 to the top at size 32', async () => {
    await renderApp({
      path: 'collection',
      prepareStores({ collection, settings }) {
        collection.getState().addBookmark('verse', '2:282');
        settings.getState().updateSettings({ fontSize: 32 });
      },
    });

    await pressButton('Al-Baqara 2:282');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: getRowOffset(282) }),
    );
  });

  it('renders 2:282 at once, without the beginning of the surah', async () => {
    await renderReader('2/282');

    expect(queryVerseButton(282)).toBeOnTheScreen();
    expect(queryVerseButton(1)).toBeNull();
  });
});

describe('moving', () => {
  it('names the juz of the verse at the top', async () => {
    await renderReader('51');

    await scrollToAyah(31);

    expect(screen.getByText('Sure 51 · Dschuz 27')).toBeOnTheScreen();
  });

  it('jumps to a typed verse', async () => {
    await renderReader('26');
    await pressButton(/zu einem Vers springen/);

    await enterText('Versnummer', '200');
    await pressButton('Vers öffnen');

    expect(queryVerseButton(200)).toBeOnTheScreen();
  });

  it('rejects a jump beyond the last verse', async () => {
    await renderReader('112');
    await pressButton(/zu einem Vers springen/);

    await enterText('Versnummer', '5');
    await pressButton('Vers öffnen');

    expect(screen.getByText('Gib eine Zahl von 1 bis 4 ein.')).toBeOnTheScreen();
  });

  it.each([
    ['113', 'Nächste Sure: An-Nas', 'Die Menschen'],
    ['114', 'Von vorn: Al-Fatiha', 'Die Eröffnende'],
  ])('continues after surah %s with "%s"', async (surah, label, expectedHeading) => {
    await renderReader(surah);

    await pressButton(label);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('layout', () => {
  async function changeLayout(role, name) {
    await pressButton('Ansicht');
    await pressElement(role, name);
    await pressButton('Schließen');
  }

  it.each([
    ['Arabischer Text', 'قُلْ'],
    ['Umschrift', 'Qul huwa llāhu aḥadun'],
    ['Deutscher Text', 'Sag: Er ist Allah, Einer,'],
  ])('hides the layer "%s"', async (layer, text) => {
    await renderReader('112');
    const layerText = screen.getByText(text);

    await changeLayout('switch', layer);

    expect(layerText).not.toBeOnTheScreen();
  });

  it('keeps the last visible layer', async () => {
    await renderReader('112', { showsArabic: false, showsTransliteration: false });

    await pressButton('Ansicht');

    expect(screen.getByRole('switch', { name: 'Deutscher Text' })).toBeDisabled();
  });

  it('switches the translation', async () => {
    await renderReader('112');

    await changeLayout('tab', 'Abu Rida');

    expect(screen.getByText('Sprich: „Er ist Allah, ein Einziger')).toBeOnTheScreen();
  });

  it('enlarges the Arabic text', async () => {
    await renderReader('108', { fontSize: 31 });

    await changeLayout('button', 'Arabische Schrift: mehr');

    expect(getByArabicText(BASMALA)).toHaveStyle({ fontSize: 32 });
  });

  it.each([
    [14, 30],
    [32, 68],
  ])('gives 2:255 at size %i a line height of %i', async (fontSize, lineHeight) => {
    await renderReader('2/255', { fontSize });

    expect(screen.getByText(/ سِنَةٌ وَلَا نَوْمٌ/)).toHaveStyle({ fontSize, lineHeight });
  });

  it('shows the first meaning beneath each word in the word-by-word layout', async () => {
    await renderReader('112');

    await changeLayout('switch', 'Wort für Wort');

    expect(screen.getByRole('button', { name: 'هُوَ' })).toHaveTextContent('هُوَer');
  });

  it('shows one note per passage between the verses', async () => {
    await renderReader('112');

    await changeLayout('switch', 'Erklärungen im Text');

    expect(screen.getByRole('heading', { name: 'Erklärung zu Vers 1–4' })).toBeOnTheScreen();
    expect(screen.getByText(/^Nach Tafsir al-Dschalalain/)).toBeOnTheScreen();
  });
});

it('re-renders the bookmark button of one row, and nothing else in the list, on a toggle', async () => {
  const useBookmark = jest.spyOn(bookmarkHook, 'useBookmark');
  // Every render of a row renders its toolbar.
  const renderToolbar = jest.spyOn(toolbarModule, 'VerseToolbar');
  await renderApp({
    path: 'quran/1',
    prepareStores: stores => stores.collection.getState().addBookmark('verse', '1:2'),
  });
  expect(renderToolbar).toHaveBeenCalled();
  useBookmark.mockClear();
  renderToolbar.mockClear();

  await pressButton('Lesezeichen löschen');

  expect(useBookmark.mock.calls).toEqual([[{ kind: 'verse', targetId: '1:2' }]]);
  expect(renderToolbar).not.toHaveBeenCalled();
});
