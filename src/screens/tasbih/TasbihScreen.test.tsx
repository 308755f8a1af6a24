import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressHardwareBack } from '@/testing/deviceEvents';
import { enterText, pressButton, pressElement } from '@/testing/interactions';
import { renderApp, restartApp } from '@/testing/renderApp';

const path = 'tasbih';

function getCounter() {
  return screen.getByRole('button', { name: /^Zählen/ });
}

/** The taps share one batch, so neither a render nor a storage write completes between them. */
async function tapCounter(tapCount) {
  const counter = getCounter();
  await act(async () => {
    for (let index = 0; index < tapCount; index++) fireEvent.press(counter);
  });
}

async function submitCustomTarget(text) {
  await pressElement('tab', 'Eigenes');
  await enterText('Anzahl', text);
  await pressButton('Übernehmen');
}

it('acceptance check 9: 33 taps vibrate once, and the count survives a restart', async () => {
  const services = await renderApp({ path });
  await pressElement('tab', '33');
  await tapCounter(33);

  await restartApp(services, path);

  expect(services.haptics.vibrationCount).toBe(1);
  expect(getCounter()).toHaveAccessibleName('Zählen, 33 von 33');
});

it('counts 1,000 rapid taps as 1,000, with one vibration at the target', async () => {
  const { haptics } = await renderApp({ path });
  await pressElement('tab', '99');

  await tapCounter(1000);

  expect(getCounter()).toHaveAccessibleName('Zählen, 1000 von 99');
  expect(haptics.vibrationCount).toBe(1);
});

it('reaches a custom target', async () => {
  await renderApp({ path });
  await submitCustomTarget('7');

  await tapCounter(7);

  expect(screen.getByText('Ziel erreicht. Du kannst weiterzählen.')).toBeOnTheScreen();
});

it('rejects an invalid target at the field and keeps the previous one', async () => {
  await renderApp({ path });

  await submitCustomTarget('0');
  expect(screen.getByRole('alert')).toHaveTextContent('Gib eine ganze Zahl von 1 bis 10.000 ein.');
  await pressHardwareBack();

  expect(getCounter()).toHaveAccessibleName('Zählen, 0 von 33');
});

it.each([
  ['Zurücksetzen', 'Zählen, 0 von 33'],
  ['Abbrechen', 'Zählen, 5 von 33'],
])('answers the reset question with %s', async (answer, expectedLabel) => {
  await renderApp({ path });
  await tapCounter(5);

  await pressButton('Zähler zurücksetzen');
  await pressButton(answer);

  expect(getCounter()).toHaveAccessibleName(expectedLabel);
});

it.each([
  ['Nächster Dhikr', 'Alhamdulillah'],
  ['Vorheriger Dhikr', 'Allahumma salli ala Muhammad'],
])('moves with %s from the first dhikr to %s', async (buttonName, expectedDhikr) => {
  await renderApp({ path });

  await pressButton(buttonName);

  expect(screen.getByText(expectedDhikr)).toBeOnTheScreen();
});

it('shows the count on the Alltag tab', async () => {
  await renderApp({ path: 'tools' });
  await pressButton('Tasbih');
  await tapCounter(21);

  await pressButton('Zurück');

  expect(screen.getByRole('button', { name: '21 von 33' })).toBeOnTheScreen();
});
