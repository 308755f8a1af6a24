import { screen, userEvent } from '@testing-library/react-native';

import { pressHardwareBack } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { getByArabicText, queryVerseButton, renderReader } from '@/testing/reader';
import { restartApp } from '@/testing/renderApp';

const DISCLAIMER_LABEL = 'Lernhilfe, kein religiöses Urteil';

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

describe('verse sheet', () => {
  async function openVerseSheet(settings?) {
    const services = await renderReader('112', settings);
    await pressButton('Aktionen für Vers 3');
    return services;
  }

  it.each([
    ['the translation', 'Sag: Er ist Allah, Einer,'],
    ['an Arabic word', 'قُلْ'],
  ])('opens with a long press on %s', async (_target, text) => {
    await renderReader('112');

    await userEvent.longPress(screen.getByText(text));

    expect(queryHeading('Al-Ichlas 112:1')).toBeOnTheScreen();
  });

  it('shows both translations', async () => {
    await openVerseSheet();

    expect(screen.getByText(/^Er hat nicht gezeugt/)).toBeOnTheScreen();
    expect(screen.getByText(/^Er zeugt nicht/)).toBeOnTheScreen();
  });

  it('sets a bookmark that the row shows after a restart', async () => {
    const services = await openVerseSheet();

    await pressButton('Lesezeichen setzen');
    await restartApp(services, 'quran/112');

    expect(screen.getByRole('button', { name: 'Lesezeichen löschen' })).toBeOnTheScreen();
  });

  it.each([
    ['Kopieren', 'copiedTexts'],
    ['Teilen', 'sharedTexts'],
  ])('quotes the chosen translation with its reference for "%s"', async (label, recordName) => {
    const { sharing } = await openVerseSheet({ translation: 'abuRida' });

    await pressButton(label);

    expect(sharing[recordName]).toEqual([
      'لَمْ يَلِدْ وَلَمْ يُولَدْ\n\nEr zeugt nicht und ist nicht gezeugt worden\n\n' +
        'Koran, Al-Ichlas 112:3 (Übersetzung: Abu Rida Muhammad ibn Ahmad ibn Rassoul)',
    ]);
  });

  it.each([
    ['Erklärung lesen', 'Al-Ichlas, Verse 1–4'],
    ['Wort für Wort', 'nicht (Vergangenheit)'],
    ['Zur Liste hinzufügen', /Liste/],
  ])('leads to the sheet of "%s"', async (label, expectedHeading) => {
    await openVerseSheet();

    await pressButton(label);

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('saves a note that runs left to right although its first word is Arabic', async () => {
    const services = await openVerseSheet();
    await pressButton('Notiz schreiben');

    await enterText('Deine Notiz', 'صبر heißt Geduld.');
    await pressButton('Speichern');
    await restartApp(services, 'collection');

    expect(screen.getByText('\u200Eصبر heißt Geduld.')).toHaveStyle({ writingDirection: 'ltr' });
  });

  it("closes with Android's back button and leaves the Reader open", async () => {
    await openVerseSheet();

    await pressHardwareBack();

    expect(queryHeading('Al-Ichlas 112:3')).toBeNull();
    expect(queryVerseButton(3)).toBeOnTheScreen();
  });
});

describe('explanation', () => {
  async function openExplanation(surah, ayah) {
    await renderReader(surah);
    await pressButton(`Erklärung zu Vers ${ayah}`);
  }

  it('shows the note with its verses and its source', async () => {
    await openExplanation(1, 2);

    expect(queryHeading('Al-Fatiha, Verse 2–4')).toBeOnTheScreen();
    expect(screen.getByText(/^Alles Lob der Geschöpfe gehört Allah/)).toBeOnTheScreen();
    expect(screen.getByText('Nach Tafsir al-Dschalalain')).toBeOnTheScreen();
  });

  it.each([
    ['Vorheriger Abschnitt', 'Al-Fatiha, Vers 1'],
    ['Nächster Abschnitt', 'Al-Fatiha, Vers 5'],
  ])('pages with "%s" to %s', async (label, expectedHeading) => {
    await openExplanation(1, 2);

    await pressButton(label);

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });

  it.each([
    ['Vorheriger Abschnitt', 1],
    ['Nächster Abschnitt', 114],
  ])('disables "%s" in surah %i', async (name, surah) => {
    await openExplanation(surah, 1);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('closes when its link opens the disclaimer', async () => {
    await openExplanation(112, 1);

    await pressElement('link', DISCLAIMER_LABEL);

    expect(screen.getByText(/^Jede Übersetzung ist schon eine Deutung/)).toBeOnTheScreen();
    expect(queryHeading('Al-Ichlas, Verse 1–4')).toBeNull();
  });
});

it('shows the introduction with its source and the disclaimer link', async () => {
  await renderReader('112');

  await pressButton('Über diese Sure');

  expect(screen.getByText(/diese mekkanische Sure/)).toBeOnTheScreen();
  expect(screen.getByText(/^Nach Tafsir al-Dschalalain/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: DISCLAIMER_LABEL })).toBeOnTheScreen();
});

describe('word sheet', () => {
  async function openWordSheet(word, settings?) {
    await renderReader('112', settings);
    await userEvent.press(getByArabicText(word));
  }

  it('shows the transliteration, meanings, base form, root and disclaimer link', async () => {
    await openWordSheet('قُلْ');

    expect(screen.getByText('qul')).toBeOnTheScreen();
    expect(queryHeading('sagen')).toBeOnTheScreen();
    expect(screen.getByText('Bedeutung der Grundform qāla · Verb')).toBeOnTheScreen();
    expect(screen.getByText('ق و ل')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: DISCLAIMER_LABEL })).toBeOnTheScreen();
  });

  it('opens from the word-by-word layout', async () => {
    await openWordSheet('هُوَ', { showsWordByWord: true });

    expect(queryHeading('er, es')).toBeOnTheScreen();
  });

  it('shows no root for a particle', async () => {
    await openWordSheet('لَمْ');

    expect(screen.getByText(/· Partikel$/)).toBeOnTheScreen();
    expect(screen.queryByText('Wurzel')).toBeNull();
  });

  it.each([
    ['Nächstes Wort', 'allāhu'],
    ['Vorheriges Wort', 'qul'],
  ])('steps with "%s" to %s', async (label, expectedTransliteration) => {
    await openWordSheet('هُوَ');

    await pressButton(label);

    expect(screen.getByText(expectedTransliteration)).toBeOnTheScreen();
  });

  it.each([
    ['Vorheriges Wort', 'لَمْ'],
    ['Nächstes Wort', 'يُولَدْ'],
  ])('disables "%s" at the edge of the verse', async (name, word) => {
    await openWordSheet(word);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('moves the highlight in the verse with the arrows', async () => {
    const highlight = { backgroundColor: expect.any(String) };
    await renderReader('112');
    const [firstWord, secondWord] = ['قُلْ', 'هُوَ'].map(getByArabicText);
    await userEvent.press(firstWord);

    await pressButton('Nächstes Wort');

    expect(firstWord).not.toHaveStyle(highlight);
    expect(secondWord).toHaveStyle(highlight);
  });

  it('leaves a pause sign outside every tappable word', async () => {
    await renderReader('2');

    // The query returns the innermost text that contains the sign.
    await userEvent.press(screen.getByText(/\u06DB/));

    expect(screen.queryByLabelText('Bedeutung des Wortes')).toBeNull();
  });
});
