import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeServices } from '@/testing/createFakeServices';
import { changeAppState } from '@/testing/deviceEvents';
import { pressElement } from '@/testing/interactions';
import { renderApp, restartApp } from '@/testing/renderApp';
import { createServedTopic, createTopicFeed } from '@/testing/topicFixtures';

const OFFLINE_BANNER = 'Offline. Du siehst gespeicherte Themen.';
const BUNDLED_TITLE = 'Mit der Schwere, nicht danach';
const SERVED_TITLE = 'Thema der Woche';

/** Without `topics`, the server is unreachable. */
function renderDiscover({ topics, now } = {}) {
  const services = createFakeServices(now);
  if (topics) services.api.topicFeed = createTopicFeed(topics);
  return renderApp({ services, path: 'topics' });
}

function getTile(name) {
  return screen.getByRole('button', { name });
}

describe('the grid', () => {
  it('filters by category', async () => {
    await renderDiscover();

    await pressElement('radio', 'Wurzeln');

    expect(screen.getByText('Eine Wurzel für Barmherzigkeit')).toBeOnTheScreen();
    expect(screen.queryByText(BUNDLED_TITLE)).toBeNull();
  });

  it('marks 2026-W53 as new on 2027-01-01 and hides 2027-W01', async () => {
    await renderDiscover({ topics: [createServedTopic()], now: '2027-01-01T12:00:00+01:00' });

    expect(getTile(BUNDLED_TITLE)).toHaveTextContent(/Neu$/);
    expect(screen.queryByText(SERVED_TITLE)).toBeNull();
  });

  it('moves "Neu" to the next topic on Monday at midnight', async () => {
    const { clock } = await renderDiscover({
      topics: [createServedTopic()],
      now: '2027-01-03T23:59:00+01:00',
    });

    await act(async () => clock.setNow('2027-01-04T00:00:00+01:00'));

    expect(getTile('Neu')).toHaveTextContent(/Thema der Woche/);
  });

  it('shows an image only on the cover of a topic with an imageUrl', async () => {
    await renderDiscover({ topics: [createServedTopic({ imageUrl: '/covers/light.png' })] });

    expect(screen.UNSAFE_getByType(Image).props.source).toBe('/covers/light.png');
  });

  it('shows the progress of a started and of a completed topic', async () => {
    const progress = { lastCard: 1, cardCount: 5, quizCorrect: 0, quizAnswers: {} };
    const records = [
      { ...progress, topicId: 'ease-with-hardship', completed: false },
      { ...progress, topicId: 'root-of-mercy', completed: true },
    ];

    await renderApp({
      path: 'topics',
      prepareStores: stores => stores.topicProgress.setState({ records }),
    });

    expect(getTile(BUNDLED_TITLE)).toHaveTextContent(/Karte 2 von 5/);
    expect(getTile('Eine Wurzel für Barmherzigkeit')).toHaveTextContent(/Gelesen/);
  });
});

describe('sync', () => {
  it('shows the bundled topics while the server does not answer', async () => {
    const services = createFakeServices();
    services.api.fetchTopics = () => new Promise(() => {});

    await renderApp({ services, path: 'topics' });

    expect(screen.getByText(BUNDLED_TITLE)).toBeOnTheScreen();
  });

  it('shows cached topics under the banner after an offline restart', async () => {
    const services = await renderDiscover({ topics: [createServedTopic()] });
    services.api.topicFeed = null;

    await restartApp(services, 'topics');

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(screen.getByText(SERVED_TITLE)).toBeOnTheScreen();
  });

  it('retries on tab focus after a failure at launch', async () => {
    const { api } = await renderApp({ path: 'tools' });
    api.topicFeed = createTopicFeed([createServedTopic()]);

    await pressElement('tab', 'Entdecken');

    expect(screen.getByText(SERVED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('applies a live update to the open grid', async () => {
    const { api } = await renderDiscover({ topics: [] });

    await act(async () =>
      api.publishFeed(createTopicFeed([createServedTopic()], ['ease-with-hardship'])),
    );

    expect(screen.getByText(SERVED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(BUNDLED_TITLE)).toBeNull();
  });

  it.each([
    ['on another tab', () => pressElement('tab', 'Alltag')],
    ['in the background', () => changeAppState('background')],
  ])('disconnects from live updates %s', async (_case, leaveDiscover) => {
    const { api } = await renderDiscover();

    await leaveDiscover();

    expect(api.listeners.size).toBe(0);
  });
});
