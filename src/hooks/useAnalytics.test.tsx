import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/createFakeServices';
import { pressButton, pressElement } from '@/testing/interactions';
import { renderApp, restartApp } from '@/testing/renderApp';
import { submitQuery } from '@/testing/search';
import { createServedTopic, createTopicFeed } from '@/testing/topicFixtures';

const INSTALL_ID = '3f2b8c1e-7a4d-4e9b-9c55-0d6f1a2b3c4d';

function renderWithAnalytics(path, services = createFakeServices()) {
  return renderApp({
    services,
    path,
    prepareStores: stores =>
      stores.settings.getState().updateSettings({ isAnalyticsEnabled: true }),
  });
}

function listEventNames({ api }) {
  return api.sentEvents.map(event => event.name);
}

it('sends nothing by default', async () => {
  const services = await renderApp({ path: 'duas/rain' });

  await pressButton('Jährlich abonnieren');

  expect(listEventNames(services)).toEqual([]);
});

it('sends only the install ID and the event name once it is turned on in Settings', async () => {
  const services = { ...createFakeServices(), createUuid: () => INSTALL_ID };
  await renderApp({ services, path: 'settings' });
  await pressElement('switch', 'Nutzungsstatistik');
  await restartApp(services, 'search');

  await submitQuery('1:1');

  expect(services.api.sentEvents).toEqual([
    { installId: INSTALL_ID, name: 'app_opened' },
    { installId: INSTALL_ID, name: 'search_submitted' },
  ]);
});

it('reports a view of the Paywall and a purchase', async () => {
  const services = await renderWithAnalytics('duas/rain');

  await pressButton('Jährlich abonnieren');

  expect(listEventNames(services)).toEqual(['app_opened', 'paywall_viewed', 'purchase_completed']);
});

it('reports a completed topic once', async () => {
  const services = createFakeServices();
  services.api.topicFeed = createTopicFeed([createServedTopic()]);
  await renderWithAnalytics('topics/weekly-topic', services);

  for (const name of ['Weiter', 'Weiter', 'Vorherige Karte', 'Weiter']) await pressButton(name);

  expect(listEventNames(services)).toEqual(['app_opened', 'topic_completed']);
});

it('drops a failed event without affecting the screen', async () => {
  const services = createFakeServices();
  services.api.sendEvent = () => Promise.reject(new Error('simulated network error for /events'));
  await renderWithAnalytics('duas/rain', services);

  await pressButton('Jährlich abonnieren');

  expect(screen.getByRole('heading', { name: 'Bei Regen' })).toBeOnTheScreen();
});
