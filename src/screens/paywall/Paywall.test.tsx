import { act, screen, within } from '@testing-library/react-native';

import { YEARLY_PRODUCT_ID } from '@/domain/premium/plans';
import { createFakeServices } from '@/testing/createFakeServices';
import { advanceTime, changeAppState } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { renderApp, restartApp } from '@/testing/renderApp';

const TOPIC = {
  kind: 'topic',
  id: 'turning-heart',
  title: 'Das Herz, das sich wendet',
  content: /^Quellen dieses Themas/,
};
const DUA = {
  kind: 'dua',
  id: 'rain',
  title: 'Bei Regen',
  content: 'Möge es ein Regen sein, der Nutzen bringt.',
};
const TOPIC_PATH = 'topics/turning-heart';
const HEADLINE = /^Geh jede Woche/;
const BUY_LABEL = 'Jährlich abonnieren';

async function renderPaywall(behaviorAfterLoading) {
  const services = await renderApp({ path: TOPIC_PATH });
  services.billing.behavior = behaviorAfterLoading;
  return services;
}

async function renderTopicAsSubscriber() {
  const services = createFakeServices('2027-01-09T09:41:00+01:00');
  await services.billing.buy(YEARLY_PRODUCT_ID);
  return renderApp({ services, path: TOPIC_PATH });
}

async function openBookmark({ kind, id, title }, tabName) {
  await renderApp({
    path: 'collection',
    prepareStores: stores => stores.collection.getState().addBookmark(kind, id),
  });
  await pressElement('tab', tabName);
  await pressButton(title);
}

async function openListedDua() {
  await renderApp({ path: 'duas' });
  await pressButton('Duas durchsuchen');
  await enterText('Duas durchsuchen', DUA.title);
  await pressButton(DUA.title);
}

describe('the lock', () => {
  it('acceptance check 6: a locked topic opens the Paywall, and card 1 after a purchase', async () => {
    await renderApp({ path: 'topics' });
    const tile = screen.getByRole('button', { name: TOPIC.title });
    expect(within(tile).getByLabelText('Nur mit Premium')).toBeOnTheScreen();
    await pressButton(TOPIC.title);

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Karte 1 von 6');
  });

  it.each([
    ['a topic from a deep link', TOPIC, () => renderApp({ path: TOPIC_PATH })],
    ['a topic from the collection', TOPIC, () => openBookmark(TOPIC, 'Themen')],
    ['a dua from a deep link', DUA, () => renderApp({ path: 'duas/rain' })],
    ['a dua from the collection', DUA, () => openBookmark(DUA, 'Duas')],
    ['a dua from the list', DUA, openListedDua],
  ])('opens %s only after a purchase', async (_case, { content }, openItem) => {
    await openItem();
    expect(screen.queryByText(content)).toBeNull();

    await pressButton(BUY_LABEL);

    expect(screen.getByText(content)).toBeOnTheScreen();
  });

  it('closes on day 8 without the store', async () => {
    const services = await renderTopicAsSubscriber();
    services.billing.behavior = 'fail';
    await act(async () => services.clock.setNow('2027-01-17T09:00:00+01:00'));

    await restartApp(services, TOPIC_PATH);

    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  });

  it('closes on return to the foreground when the subscription has ended', async () => {
    const { billing } = await renderTopicAsSubscriber();
    billing.getEntitlement = async () => null;

    await changeAppState('active');

    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  });
});

describe('plans', () => {
  it("show the store's prices and the renewal terms of the selected one", async () => {
    await renderPaywall('succeed');

    await pressElement('radio', 'Monatlich');

    expect(screen.getByRole('radio', { name: 'Jährlich' })).toHaveTextContent(
      /2,08.€ pro Monat24,99.€/,
    );
    expect(screen.getByRole('button', { name: 'Monatlich abonnieren' })).toBeOnTheScreen();
    expect(screen.getByText(/^Verlängert sich automatisch für 2,99.€ pro Monat/)).toBeOnTheScreen();
  });

  it('are loading until a slow store times out', async () => {
    const services = createFakeServices();
    services.billing.behavior = 'hang';
    await renderApp({ services, path: TOPIC_PATH });
    expect(screen.getByText('Angebote werden geladen …')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.getByText(/^Die Angebote sind gerade nicht verfügbar/)).toBeOnTheScreen();
  });

  it('load on a retry', async () => {
    const services = createFakeServices();
    services.billing.behavior = 'fail';
    await renderApp({ services, path: TOPIC_PATH });
    services.billing.behavior = 'succeed';

    await pressButton('Erneut versuchen');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('blocks further requests while it runs', async () => {
    await renderPaywall('hang');

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('button', { name: 'Kauf läuft …' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Käufe wiederherstellen' })).toBeDisabled();
  });

  it.each([
    ['cancel', /^Du hast den Kauf abgebrochen/],
    ['fail', /^Der Kauf hat nicht geklappt/],
    ['pending', /^Dein Kauf wartet auf Bestätigung/],
  ])('with the result "%s" is explained on the Paywall', async (behavior, expectedMessage) => {
    await renderPaywall(behavior);

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens the topic when its approval arrives', async () => {
    const { billing } = await renderPaywall('pending');
    await pressButton(BUY_LABEL);

    await act(async () => billing.approvePendingPurchase());

    expect(screen.getByText(TOPIC.content)).toBeOnTheScreen();
  });

  it('from Settings returns there with the selected plan', async () => {
    await renderApp({ path: 'settings' });
    await pressButton('Versweise Premium');
    await pressElement('radio', 'Monatlich');

    await pressButton('Monatlich abonnieren');

    expect(screen.getByText('Verlängert sich am 09.02.2027')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('opens the topic after a purchase on another device', async () => {
    const { billing } = await renderPaywall('succeed');
    await billing.buy(YEARLY_PRODUCT_ID);

    await pressButton('Käufe wiederherstellen');

    expect(screen.getByText(TOPIC.content)).toBeOnTheScreen();
  });

  it.each([
    ['succeed', 'Für dein Store-Konto gibt es kein aktives Abo.'],
    ['cancel', 'Du hast die Wiederherstellung abgebrochen.'],
    ['fail', /^Der Store ist gerade nicht erreichbar/],
    ['hang', 'Käufe werden geprüft …'],
  ])(
    'without a subscription reports the store behavior "%s"',
    async (behavior, expectedMessage) => {
      await renderPaywall(behavior);

      await pressButton('Käufe wiederherstellen');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

it.each([
  ['Bedingungen', 'Nutzungsbedingungen'],
  ['Datenschutz', 'Datenschutz'],
])('opens the page behind the link "%s"', async (linkName, expectedHeading) => {
  await renderPaywall('succeed');

  await pressElement('link', linkName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
