import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton, pressElement } from '@/testing/interactions';
import { renderApp, restartApp } from '@/testing/renderApp';
import { createServedTopic, createTopicFeed } from '@/testing/topicFixtures';

/** The five cards of root-of-mercy have the types word, root, word, quiz and text. */
function renderCard(position, topicId = 'root-of-mercy') {
  const progress = {
    topicId,
    lastCard: position - 1,
    cardCount: 5,
    completed: false,
    quizCorrect: 0,
    quizAnswers: {},
  };
  return renderApp({
    path: `topics/${topicId}`,
    prepareStores: stores => stores.topicProgress.getState().saveProgress(progress),
  });
}

async function swipeCard(translationX, finalState) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('card-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
}

describe('navigation', () => {
  it.each([
    ['Weiter', 'Karte 4 von 5'],
    ['Vorherige Karte', 'Karte 2 von 5'],
  ])('moves from card 3 with the button "%s"', async (buttonName, expectedPosition) => {
    await renderCard(3);

    await pressButton(buttonName);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(expectedPosition);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedPosition);
  });

  it.each([
    ['advances on a swipe to the left', -120, State.END, 'Karte 4 von 5'],
    ['goes back on a swipe to the right', 120, State.END, 'Karte 2 von 5'],
    ['ignores a short swipe', -30, State.END, 'Karte 3 von 5'],
    ['ignores a swipe that the system cancels', -120, State.CANCELLED, 'Karte 3 von 5'],
  ])('%s', async (_title, translationX, finalState, expectedPosition) => {
    await renderCard(3);

    await swipeCard(translationX, finalState);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(expectedPosition);
  });

  it('disables the back button on the first card', async () => {
    await renderCard(1);

    expect(screen.getByRole('button', { name: 'Vorherige Karte' })).toBeDisabled();
  });

  it('resumes at the last open card after a restart', async () => {
    const services = await renderCard(1);
    await pressButton('Weiter');

    await restartApp(services, 'topics/root-of-mercy');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Karte 2 von 5');
  });

  it('starts a finished topic from its first card', async () => {
    const services = await renderCard(5);
    await pressButton('Fertig');

    await restartApp(services, 'topics/root-of-mercy');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Karte 1 von 5');
  });

  it('returns to the same card from the Reader', async () => {
    await renderCard(2);
    await pressButton('Al-Fatiha 1:3');

    await pressButton('Zurück');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Karte 2 von 5');
  });

  it('opens the Root screen from a root card', async () => {
    await renderCard(2);

    await pressButton('339-mal im Koran');

    expect(await screen.findByRole('heading', { name: 'Wortfamilie' })).toBeOnTheScreen();
  });

  it('does not open the link to a topic of a future week', async () => {
    const services = createFakeServices();
    services.api.topicFeed = createTopicFeed([createServedTopic({ publishedWeek: '2027-W02' })]);

    await renderApp({ services, path: 'topics/weekly-topic' });

    expect(screen.getByText('Thema nicht verfügbar')).toBeOnTheScreen();
  });
});

it.each([
  ['Im Wortlaut', 1, 'root-of-mercy', /^Im Namen Allahs/],
  ['Wurzel', 2, 'root-of-mercy', 'Mutterleiber, Verwandtschaft'],
  ['Kurze Frage', 4, 'root-of-mercy', 'Mit welchem Wort ist das markierte verwandt?'],
  ['Hintergrund', 5, 'root-of-mercy', /^Der Prophet sah einmal/],
  ['Zum Nachlesen', 5, 'ease-with-hardship', /^\D+ 65:7$/],
])(
  'shows the card "%s" with its sources and the disclaimer link',
  async (label, position, topicId, expectedText) => {
    await renderCard(position, topicId);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/^Quellen dieses Themas: .*Tafsir/)).toBeOnTheScreen();
    expect(
      screen.getByRole('link', { name: 'Lernhilfe, kein religiöses Urteil' }),
    ).toBeOnTheScreen();
  },
);

describe('a quiz', () => {
  it.each([
    ['raḥim, der Mutterleib', 'Genau.'],
    ['ḥamd, das Lob', 'Nicht ganz.'],
  ])('explains the answer "%s", to a screen reader too', async (option, expectedVerdict) => {
    await renderCard(4);

    await pressElement('radio', option);

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
    expect(screen.getByText(/^Raḥmān und raḥim teilen die Wurzel/)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(`${expectedVerdict} Raḥmān`),
    );
  });

  it('labels a wrong answer and the correct option', async () => {
    await renderCard(4);

    await pressElement('radio', 'ḥamd, das Lob');

    expect(screen.getByRole('radio', { name: 'Deine Wahl' })).toHaveTextContent(/das Lob/);
    expect(screen.getByRole('radio', { name: 'Richtig' })).toHaveTextContent(/der Mutterleib/);
  });
});

it('saves the topic to the collection from its last card', async () => {
  const services = await renderCard(5);
  await pressButton('In Sammlung speichern');

  await restartApp(services, 'collection');
  await pressElement('tab', 'Themen');

  expect(screen.getByText('Eine Wurzel für Barmherzigkeit')).toBeOnTheScreen();
});
