import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createFakeServices } from '@/testing/createFakeServices';
import { advanceTime, changeAppState } from '@/testing/deviceEvents';
import { pressButton } from '@/testing/interactions';
import { listRerenderedTexts } from '@/testing/listRerenderedTexts';
import { renderAppInCity } from '@/testing/prayerFixtures';
import { renderApp } from '@/testing/renderApp';

const path = 'qibla';
const COMPASS_LABEL = 'Kompass mit der Richtung zur Kaaba';

async function emitReading({ heading }, changes) {
  await act(async () => heading.setReading(changes));
}

function getDialRotation() {
  const dial = screen
    .getByRole('img', { name: COMPASS_LABEL })
    .find(node => node.type === 'View' && node.props.jestAnimatedStyle);
  return parseFloat(getAnimatedStyle(dial).transform[0].rotate);
}

it('acceptance check 8: the bearing in Berlin is within 1° of 136°', async () => {
  await renderApp({ path });

  await pressButton('Standort verwenden');

  expect(screen.getByText('137°')).toBeOnTheScreen();
  expect(screen.getByText('Südost · Berlin · 4.130 km bis Mekka')).toBeOnTheScreen();
});

it('aligns against true north for a manual city without location permission', async () => {
  const services = createFakeServices();
  services.location.failure = 'permanentlyDenied';
  await renderAppInCity({ path, services });

  await emitReading(services, { magneticHeading: 131.5 });

  expect(screen.getByText('Du blickst Richtung Mekka')).toBeOnTheScreen();
});

it('vibrates once while the device stays aligned', async () => {
  const services = await renderAppInCity({ path });

  await emitReading(services, { magneticHeading: 131.5 });
  await emitReading(services, { magneticHeading: 135 });

  expect(services.haptics.vibrationCount).toBe(1);
});

it('turns the dial on sensor events without a render', async () => {
  const { heading } = await renderAppInCity({ path });

  const texts = await listRerenderedTexts(() => heading.setReading({ magneticHeading: 60 }));
  await advanceTime(200);

  expect(texts).toEqual([]);
  expect(getDialRotation()).toBeCloseTo(-65.2, 0);
});

it('re-renders only the turn hint when it changes', async () => {
  const { heading } = await renderAppInCity({ path });

  const texts = await listRerenderedTexts(() => heading.setReading({ magneticHeading: 115 }));

  expect(texts).toEqual(['Dreh dich etwas nach rechts']);
});

it('announces the turn hint to screen readers', async () => {
  const services = await renderAppInCity({ path });

  await emitReading(services, { magneticHeading: 270 });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Dreh dich nach links',
  );
});

it.each([
  [{ strengthMicrotesla: 90 }, /Der Kompass ist ungenau/],
  [{ isLevel: false }, 'Halte dein Handy waagerecht.'],
])('shows for readings with %j the hint %s', async (changes, expectedHint) => {
  const services = await renderAppInCity({ path });
  expect(screen.queryByText(expectedHint)).not.toBeOnTheScreen();

  await emitReading(services, changes);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

it('shows only the degrees without a sensor', async () => {
  const services = createFakeServices();
  services.heading.hasSensor = false;

  await renderAppInCity({ path, services });

  expect(screen.getByText('137°')).toBeOnTheScreen();
  expect(screen.getByText(/Dein Gerät hat keinen Kompass/)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: COMPASS_LABEL })).not.toBeOnTheScreen();
});

it.each([
  [['background'], 0],
  [['background', 'active'], 1],
])('has after the app states %j %i sensor subscriptions', async (appStates, expectedCount) => {
  const { heading } = await renderAppInCity({ path });

  for (const appState of appStates) await changeAppState(appState);

  expect(heading.listeners.size).toBe(expectedCount);
});

it('reads the sensors only between opening and leaving the screen', async () => {
  const { heading } = await renderAppInCity({ path: 'tools' });
  await pressButton('137° Südost');
  expect(heading.listeners.size).toBe(1);

  await pressButton('Zurück');

  expect(heading.listeners.size).toBe(0);
});
