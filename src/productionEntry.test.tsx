import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { DEFAULT_PRAYER_SETTINGS } from '@/domain/prayer/prayerSettings';
import { pressButton } from '@/testing/interactions';

import { StoreBilling } from '../modules/store-billing';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://api.invalid' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../modules/store-billing', () => ({
  StoreBilling: Object.assign(new (require('expo').EventEmitter)(), {
    getActiveSubscriptions: jest.fn(async () => []),
  }),
}));

const openRequest = jest.fn();
let App;
let executeBackgroundTask;

async function launchProductionApp() {
  render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeAll(() => {
  // On a phone, XMLHttpRequest is native too. This one never responds.
  globalThis.XMLHttpRequest = jest.fn(() => ({ open: openRequest, send: jest.fn() }));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');

  const [, getRootComponent] = registerComponent.mock.lastCall;
  App = getRootComponent();
  [, executeBackgroundTask] = defineTask.mock.lastCall;
});

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

it('opens Today on the launch after onboarding', async () => {
  await launchProductionApp();
  await pressButton('Weiter');
  await pressButton('Weiter');
  await pressButton('Ohne Standort weiter');
  screen.unmount();

  await launchProductionApp();

  expect(await screen.findByText('Vers des Tages')).toBeOnTheScreen();
});

it("requests the topics from the app config's API URL", async () => {
  await launchProductionApp();

  expect(openRequest).toHaveBeenCalledWith('GET', 'https://api.invalid/topics', true);
});

it('checks the entitlement with the billing module', async () => {
  await launchProductionApp();

  expect(StoreBilling.getActiveSubscriptions).toHaveBeenCalled();
});

it('schedules the stored reminder in a background launch, without rendering', async () => {
  const data = { ...DEFAULT_PRAYER_SETTINGS, reminderTime: '08:00' };
  await AsyncStorage.setItem('versweise.prayerSettings', JSON.stringify({ version: 1, data }));

  await executeBackgroundTask();

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Vers des Tages' }),
    expect.anything(),
  );
});
